import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { useJournal } from '../Shared/useJournal';

import { layout } from '../../Theme';
import { styles } from './JournalScreenStyle';

import type { ListedEntry } from '../../Models/JournalEntry';
import { journalActions } from '../../Stores/Journal/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { StateMessage } from '../../Components/StateMessage';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { JournalPending } from '../Shared/JournalPending';
import { MediaView } from '../Shared/MediaView';
import { Screen } from '../Shared/Screen';
import { EntryRow, type EntryDialog } from './EntryRow';
import { WritingDialog } from './WritingDialog';

const ENLARGED_SHARE_OF_WINDOW = 0.65;
const LAYOUT_MS = 200;

interface EntriesProps {
  entries: ListedEntry[];
  onDialog: (dialog: EntryDialog) => void;
}

const Entries = memo(function Entries({ entries, onDialog }: EntriesProps): ReactElement {
  const { t } = useWords();
  const list = useRef<FlatList<ListedEntry>>(null);
  const countBefore = useRef(entries.length);

  useEffect(() => {
    const added = entries.length > countBefore.current;
    countBefore.current = entries.length;
    const timer = setTimeout(() => added && list.current?.scrollToEnd(), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [entries.length]);

  return (
    <FlatList
      ref={list}
      data={entries}
      renderItem={({ item, index }) => (
        <EntryRow entry={item} index={index} last={index === entries.length - 1} onDialog={onDialog} />
      )}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<StateMessage icon="notebook-outline" text={t('journal.empty')} />}
    />
  );
});

function Journal({ experimentId }: { experimentId: string }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { height } = useLayout();
  const journal = useJournal(experimentId);
  const writing = useAppSelector(state => state.journal.writing);
  const [dialog, setDialog] = useState<EntryDialog | null>(null);
  const close = (): void => setDialog(null);

  useEffect(() => () => void dispatch(journalActions.writingEnded()), [dispatch]);

  function remove(entryId: string): void {
    dispatch(journalActions.removeRequested({ experimentId, entryId }));
    close();
  }

  const footer = (
    <View style={layout.wrappingRow}>
      <Button
        kind="secondary"
        icon="note-plus-outline"
        label={t('journal.addNote')}
        onPress={() => dispatch(journalActions.writingBegan({}))}
        style={styles.action}
      />
      <Button
        kind="secondary"
        icon="camera-outline"
        label={t('journal.addImage')}
        onPress={() => routes.navigate('Annotate', { experimentId })}
        style={styles.action}
      />
      <Button
        icon="export-variant"
        label={t('journal.export')}
        onPress={() => routes.navigate('JournalExport', { experimentId })}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen body="fill" footer={footer}>
      {journal.entries ? (
        <Entries entries={journal.entries} onDialog={setDialog} />
      ) : (
        <JournalPending journal={journal} />
      )}
      {writing && (
        <WritingDialog
          experimentId={experimentId}
          writing={writing}
          entry={journal.entries?.find(entry => entry.id === writing.entryId)}
        />
      )}
      {dialog && 'deleteId' in dialog && (
        <Dialog
          title={t('journal.deleteTitle')}
          message={t('journal.deleteMessage', { name: dialog.name })}
          confirm={{ kind: 'danger', label: t('common.delete'), onPress: () => remove(dialog.deleteId) }}
          onCancel={close}
        />
      )}
      {dialog && 'enlargeId' in dialog && (
        <Dialog wide title={dialog.name} onCancel={close}>
          <View style={{ height: height * ENLARGED_SHARE_OF_WINDOW }}>
            <MediaView mediaId={dialog.enlargeId} label={dialog.name} />
          </View>
        </Dialog>
      )}
    </Screen>
  );
}

export default function JournalScreen({ route: { params } }: ScreenProps<'Journal'>): ReactElement {
  return (
    <ExperimentGate experimentId={params.experimentId}>{({ id }) => <Journal experimentId={id} />}</ExperimentGate>
  );
}
