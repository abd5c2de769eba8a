import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { useTicker } from '../../Helpers/useTicker';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useLiveValue } from './Display/useLiveValue';
import { useRows } from './Rows/useRows';
import { useObserving } from './useObserving';

import { styles } from './Rows/RowsStyle';

import type { SensorInput } from '../../Models/Experiment';
import { steadyStyle } from '../../Signal/Ticks';
import { shownUnit } from '../../Signal/Units';
import { selectRecording } from '../../Stores/Recording/Selectors';
import { recordingActions } from '../../Stores/Recording/Slice';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { Button } from '../../Components/Button';
import { IconButton } from '../../Components/IconButton';
import { Txt } from '../../Components/Txt';
import { KeptPointDialog } from './Rows/KeptPointDialog';
import { RowsEditor } from './Rows/RowsEditor';

function Reading({ input }: { input: SensorInput }): ReactElement {
  const numbers = useNumbers();
  const column = { ...input, unit: shownUnit(input, useAppSelector(selectUnits)) };
  const names = useNames();
  const { wide, short } = useLayout();
  const live = useLiveValue([input]);
  const text = useTicker(() => {
    const value = live(column);
    return numbers.format(value, steadyStyle({ min: value, max: value }, 4));
  });
  return (
    <View accessible role="group" aria-label={`${names.column(column)}: ${text}`} style={styles.reading}>
      <Txt kind="small" tone="muted" inBar>
        {names.measurement(column.name)}
      </Txt>
      <Txt figures kind={wide && !short ? 'large' : 'heading'} inBar>
        {text}{' '}
        <Txt kind="small" tone="muted" inBar style={styles.unit}>
          {column.unit}
        </Txt>
      </Txt>
    </View>
  );
}

interface Props {
  /** Where room is short, the points fold away behind a button. */
  fold?: { folded: boolean; toggle: () => void };
}

/** The live readings, the Keep button and the points kept so far. Unless folded, it fills its parent. */
export function KeepPanel({ fold }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const inputs = useAppSelector(state => state.workspace.experiment?.inputs) ?? [];
  const recording = useAppSelector(selectRecording);
  const run = useAppSelector(state =>
    selectVisibleRuns(state)
      .filter(({ mode, state: made }) => mode === 'keep' && made !== 'imported')
      .at(-1),
  );
  const rows = useRows(run);
  const isOpen = run !== undefined && run.id === recording.runId;
  const [awaitedRow, setAwaitedRow] = useState<number | null>(null);
  const [finishedRunId, setFinishedRunId] = useState<string>();
  useObserving();

  function keep(): void {
    // After Stop, Keep begins a new run, whose first row is the one to ask about.
    setFinishedRunId(isOpen ? undefined : run?.id);
    setAwaitedRow(isOpen ? rows.count : 0);
    dispatch(recordingActions.keepRequested());
  }

  const isAsking =
    awaitedRow !== null && run?.id !== finishedRunId && awaitedRow < rows.count && rows.typedColumns.length > 0;
  const points =
    run && rows.count > 0 ? (
      <RowsEditor key={run.id} runId={run.id} mode="keep" rows={rows} />
    ) : (
      <Txt tone="muted" style={styles.hint}>
        {t('keep.hint')}
      </Txt>
    );
  return (
    <View style={fold?.folded ? styles.folded : styles.panel}>
      <View style={styles.bar}>
        <View style={styles.readings}>
          {inputs.map(input => (
            <Reading key={input.id} input={input} />
          ))}
        </View>
        {fold && (
          <IconButton
            small
            icon={fold.folded ? 'table' : 'chevron-down'}
            label={t(fold.folded ? 'tileKinds.table' : 'common.close')}
            onPress={fold.toggle}
          />
        )}
        <Button
          icon="check"
          label={t('keep.button')}
          busy={recording.phase === 'starting'}
          disabled={inputs.length === 0}
          onPress={keep}
          inBar
          style={styles.keep}
        />
      </View>
      {!fold?.folded && points}
      {isAsking && <KeptPointDialog rows={rows} row={awaitedRow} onClose={() => setAwaitedRow(null)} />}
    </View>
  );
}
