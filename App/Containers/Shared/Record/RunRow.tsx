import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDates } from '../../../Helpers/useDates';
import { useNames } from '../../../Helpers/useNames';
import { useNumbers } from '../../../Helpers/useNumbers';
import { useTicker } from '../../../Helpers/useTicker';
import { useWords } from '../../../Helpers/useWords';
import { useAppDispatch } from '../../../Stores/Hooks';

import { palette, size } from '../../../Theme';
import { styles } from '../RecordBarStyle';

import type { Marker, Run } from '../../../Models/Run';
import type { ColumnData } from '../../../Signal/ColumnData';
import { workspaceActions } from '../../../Stores/Workspace/Slice';
import { clockText, missingIn } from './RunFacts';

import { Icon } from '../../../Components/Icon';
import { PopupMenu } from '../../../Components/PopupMenu';
import { Row } from '../../../Components/Row';

export type RunQuestion = { kind: 'rename' | 'delete'; run: Run } | { kind: 'renameMarker'; run: Run; marker: Marker };

interface Props {
  run: Run;
  shown: boolean;
  /** None while the run is hidden, since it is then not loaded. */
  columns: readonly ColumnData[];
  onAsk: (question: RunQuestion) => void;
}

const COUNT_EVERY_MS = 500;

/** A run to switch on or off, with its markers below it. */
export function RunRow({ run, shown, columns, onAsk }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const numbers = useNumbers();
  const dates = useDates();
  const name = useNames().run(run);
  const length = useTicker(() => Math.max(0, ...columns.map(column => column.values.length)), COUNT_EVERY_MS);
  const missing = missingIn(columns);

  const facts = [
    columns.length > 0 ? t('live.samples', { count: length }) : dates.dayAndTime(run.startedAt),
    run.mode === 'continuous' && run.columns.every(column => !column.timeId) && `${numbers.format(run.rateHz)}\u00a0Hz`,
    missing > 0 && t('live.missing', { count: missing }),
    run.state === 'imported' && t('live.imported'),
  ];
  const menu = (owner: string, onRename: () => void, onDelete: () => void, busy = false): ReactElement => (
    <PopupMenu
      label={t('common.optionsFor', { name: owner })}
      items={[
        { label: t('common.rename'), icon: 'pencil-outline', onSelect: onRename },
        {
          label: t('common.delete'),
          icon: 'delete-outline',
          danger: true,
          disabled: busy,
          hint: busy ? t('home.recording') : undefined,
          onSelect: onDelete,
        },
      ]}
    />
  );

  return (
    <View>
      <Row
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        checked={shown}
        onPress={() => dispatch(workspaceActions.runToggled(run.id))}
        trailing={menu(
          name,
          () => onAsk({ kind: 'rename', run }),
          () => onAsk({ kind: 'delete', run }),
          run.state === 'recording',
        )}
      />
      {shown &&
        run.markers.map(marker => (
          <View key={marker.id} style={styles.marker}>
            <Row
              icon={<Icon name="flag-outline" size={size.inlineIcon} colour={palette.muted} />}
              title={marker.label}
              subtitle={clockText(marker.seconds, numbers)}
              trailing={menu(
                marker.label,
                () => onAsk({ kind: 'renameMarker', run, marker }),
                () => dispatch(workspaceActions.markerDeleteRequested({ runId: run.id, markerId: marker.id })),
              )}
            />
          </View>
        ))}
    </View>
  );
}
