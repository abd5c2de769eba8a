import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDates } from '../../Helpers/useDates';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';
import { styles } from './JournalScreenStyle';

import { mediaIdOf, sortOfEntry, type ListedEntry } from '../../Models/JournalEntry';
import { journalActions } from '../../Stores/Journal/Slice';

import { Button } from '../../Components/Button';
import { IconButton } from '../../Components/IconButton';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';
import { MediaView } from '../Shared/MediaView';

export type EntryDialog = { name: string } & ({ deleteId: string } | { enlargeId: string });

interface Props {
  entry: ListedEntry;
  index: number;
  last: boolean;
  onDialog: (dialog: EntryDialog) => void;
}

/** A tall picture is shown smaller, so that one entry does not fill the window. */
const NARROWEST_SHAPE = { stacked: 1.1, sideBySide: 1.6 };
const WIDEST_SHAPE = 3;

function EntryPicture({
  entry,
  name,
  sideBySide,
  onDialog,
}: Pick<Props, 'entry' | 'onDialog'> & { name: string; sideBySide: boolean }): ReactElement | null {
  const { t } = useWords();
  const mediaId = mediaIdOf(entry);
  if (!mediaId) return null;

  const shape = entry.item ? Math.min(WIDEST_SHAPE, entry.item.width / entry.item.height) : 0;
  const frame = [
    styles.picture,
    sideBySide && styles.halfPicture,
    { aspectRatio: Math.max(shape, NARROWEST_SHAPE[sideBySide ? 'sideBySide' : 'stacked']) },
  ];
  const view = <MediaView mediaId={mediaId} label={name} />;
  if (entry.item?.type !== 'photo') return <View style={frame}>{view}</View>;
  return (
    <Tappable
      aria-label={t('journal.enlarge', { name })}
      onPress={() => onDialog({ name, enlargeId: mediaId })}
      style={frame}
    >
      {view}
    </Tappable>
  );
}

export function EntryRow({ entry, index, last, onDialog }: Props): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { wide, short } = useLayout();
  const sideBySide = wide || short;
  const ids = { experimentId: entry.experimentId, entryId: entry.id };
  const name = t(`journal.entry.${sortOfEntry(entry)}`, { number: index + 1 });
  const write = (): unknown => dispatch(journalActions.writingBegan({ entryId: entry.id }));
  const move = (step: number): unknown => dispatch(journalActions.moveRequested({ ...ids, step }));

  const annotate: MenuItem = {
    label: t('annotate.title'),
    icon: 'draw',
    onSelect: () => routes.navigate('Annotate', ids),
  };
  const menu: MenuItem[] = [
    { label: t(entry.kind === 'note' ? 'common.edit' : 'journal.caption'), icon: 'pencil-outline', onSelect: write },
    ...(entry.item?.type === 'photo' ? [annotate] : []),
    {
      label: t('common.delete'),
      icon: 'delete-outline',
      danger: true,
      onSelect: () => onDialog({ name, deleteId: entry.id }),
    },
  ];

  return (
    <View style={styles.entry}>
      <View style={styles.entryHead}>
        <View style={layout.fill}>
          <Txt role="heading" aria-level={2} kind="strong">
            {name}
          </Txt>
          <Txt kind="small" tone="muted">
            {dates.dayAndTime(entry.createdAt)}
          </Txt>
        </View>
        <IconButton
          small
          icon="arrow-up"
          label={t('journal.moveUp', { name })}
          disabled={index === 0}
          onPress={() => move(-1)}
        />
        <IconButton
          small
          icon="arrow-down"
          label={t('journal.moveDown', { name })}
          disabled={last}
          onPress={() => move(1)}
        />
        <PopupMenu label={t('common.optionsFor', { name })} items={menu} />
      </View>
      <View style={sideBySide ? styles.sideBySide : layout.tightStack}>
        <EntryPicture entry={entry} name={name} sideBySide={sideBySide} onDialog={onDialog} />
        {entry.text ? (
          <Txt selectable style={styles.words}>
            {entry.text}
          </Txt>
        ) : (
          <Button kind="plain" label={t('journal.addCaption')} onPress={write} style={styles.addCaption} />
        )}
      </View>
    </View>
  );
}
