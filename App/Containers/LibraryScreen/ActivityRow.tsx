import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout, palette } from '../../Theme';
import { styles } from './LibraryScreenStyle';

import { needsOnlyPhone, type Activity, type Subject } from '../../Models/LabActivity';
import { exportActions } from '../../Stores/Export/Slice';
import { libraryActions } from '../../Stores/Library/Slice';

import { Button } from '../../Components/Button';
import { Icon, type IconName } from '../../Components/Icon';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

interface Props {
  activity: Activity;
  /** Given only for one's own activities. */
  onDelete?: (activity: Activity) => void;
}

const EMBLEMS: Record<Subject, IconName> = {
  physics: 'atom',
  chemistry: 'flask-outline',
  biology: 'leaf',
  engineering: 'bridge',
  other: 'earth',
};

export const ActivityRow = memo(function ActivityRow({ activity, onDelete }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { isPhone, wide } = useLayout();
  const { id: activityId, title, question, subject, level, minutes, needs } = activity;

  const experimentId = useAppSelector(
    state => state.experiments.recent?.find(({ labActivityId }) => labActivityId === activityId)?.id,
  );

  const menu: MenuItem[] = [
    {
      label: t('library.handOut'),
      icon: 'export-variant',
      onSelect: () => dispatch(exportActions.activityRequested(activity)),
    },
  ];
  if (!isPhone) {
    menu.unshift({
      label: t(onDelete ? 'common.edit' : 'library.editCopy'),
      icon: 'pencil-outline',
      onSelect: () => routes.navigate('ActivityEditor', { activityId }),
    });
  }
  if (onDelete)
    menu.push({ label: t('common.delete'), icon: 'delete-outline', danger: true, onSelect: () => onDelete(activity) });

  const sensors = new Set(
    needs.map(({ quantity, name }) => (quantity === 'other' ? names.measurement(name) : t(`quantities.${quantity}`))),
  );
  const facts = [
    t(`library.subjects.${subject}`),
    t(`library.levels.${level}`),
    t('library.minutes', { minutes }).replace(' ', '\u00a0'),
    needsOnlyPhone(activity) ? t('library.builtInOnly') : [...sensors].join(', '),
  ];

  return (
    <View style={[layout.ruled, wide && styles.halfRow]}>
      <View style={styles.row}>
        <Tappable onPress={() => dispatch(libraryActions.openRequested(activity))} style={styles.opener}>
          <View style={styles.emblem}>
            <Icon name={EMBLEMS[subject]} colour={palette.deepAccent} />
          </View>
          <View style={layout.fill}>
            <Txt kind="strong">{title}</Txt>
            {!!question && (
              <Txt kind="small" tone="muted">
                {question}
              </Txt>
            )}
            <Txt kind="small" tone="accent" style={styles.facts}>
              {facts.join('\u00a0· ')}
            </Txt>
          </View>
        </Tappable>
        <PopupMenu label={t('common.optionsFor', { name: title })} items={menu} />
      </View>
      {experimentId && (
        <Button
          kind="plain"
          icon="history"
          label={t('library.resume')}
          onPress={() => routes.navigate('Player', { experimentId })}
          style={styles.resume}
        />
      )}
    </View>
  );
});
