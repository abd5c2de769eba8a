import { useEffect, useMemo, useState } from 'react';

import { useNames } from '../../../Helpers/useNames';
import { useWords } from '../../../Helpers/useWords';
import { useAppSelector } from '../../../Stores/Hooks';
import { useLateSelector } from '../useLateSelector';
import { useRunColumns } from '../useRunColumns';

import { knownColumns } from '../../../Models/Display';
import type { Experiment } from '../../../Models/Experiment';
import { NO_LIMIT, type Measurement } from '../../../Models/Measurement';
import type { Column } from '../../../Models/Run';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { Extent } from '../../../Signal/Samples';
import { noExtent } from '../../../Signal/Ticks';
import { conversionBetween, shownUnit } from '../../../Signal/Units';
import { selectBoundInputs } from '../../../Stores/Sensors/Selectors';
import { selectUnits } from '../../../Stores/Settings/Selectors';
import { selectVisibleRuns } from '../../../Stores/Workspace/Selectors';
import type { DisplayData } from './DisplayData';

const LEAST_SHARE_OF_RANGE = 0.02;
const WATCH_EVERY_MS = 250;
/** Longer than the wait for the next sample at the slowest rate. */
const QUIET_MS = 2000;

/** The run that is growing from outside. A session's participant is not told when the host records. */
function useFedRunId(columns: readonly ColumnData[], fed: boolean): string | null {
  const [runId, setRunId] = useState<string | null>(null);
  useEffect(() => {
    if (!fed) return undefined;
    let lengths = columns.map(column => column.values.length);
    let quietMs = 0;
    const timer = setInterval(() => {
      const grown = columns.filter((column, index) => column.values.length > lengths[index]).at(-1);
      lengths = columns.map(column => column.values.length);
      quietMs = grown ? 0 : quietMs + WATCH_EVERY_MS;
      if (grown || quietMs === QUIET_MS) setRunId(grown?.runId ?? null);
    }, WATCH_EVERY_MS);
    return () => clearInterval(timer);
  }, [columns, fed]);
  return runId;
}

function leastReach(limits?: Pick<Measurement, 'unit' | 'maxValid'>, shown?: Column): Extent {
  const conversion = limits && shown && conversionBetween(limits.unit, shown.unit);
  if (!conversion || !(limits.maxValid > 0 && limits.maxValid < NO_LIMIT)) return noExtent();
  return { min: 0, max: limits.maxValid * conversion.scale * LEAST_SHARE_OF_RANGE };
}

type Hint = 'start' | 'keep' | 'type' | 'host' | 'armed' | 'waiting' | 'hidden' | 'connect';

function useHint({ id, setup, inputs, hiddenRunIds, sourceSessionCode }: Experiment): Hint {
  const phase = useLateSelector(({ recording }) => (recording.experimentId === id ? recording.phase : 'idle'));
  if (phase === 'armed') return 'armed';
  if (phase === 'idle' && hiddenRunIds.length > 0) return 'hidden';
  if (sourceSessionCode) return 'host';
  if (setup.mode === 'table') return 'type';
  if (inputs.length === 0) return 'connect';
  if (setup.mode === 'keep') return 'keep';
  return phase === 'idle' ? 'start' : 'waiting';
}

export function useDisplayData(experiment: Experiment): DisplayData {
  const { t } = useWords();
  const names = useNames();
  const units = useAppSelector(selectUnits);
  const visible = useAppSelector(selectVisibleRuns);
  const bound = useAppSelector(selectBoundInputs);
  const { columns, loading } = useRunColumns(visible);
  const fedRunId = useFedRunId(columns, experiment.sourceSessionCode !== undefined);
  const hint = useHint(experiment);
  // A new title, page or answer must not draw the displays again.
  const { inputs, formulas, setup } = experiment;

  return useMemo(() => {
    const runs = visible.map(run => ({
      run,
      columns: columns.filter(column => column.runId === run.id),
      growing: run.mode === 'continuous' && (run.state === 'recording' || run.id === fedRunId),
    }));
    const known = knownColumns({ inputs, formulas, setup }, visible).map(column => ({
      ...column,
      unit: shownUnit(column, units),
    }));
    const limits = [
      ...bound.map(({ input, measurement }) => ({ ...measurement, id: input.id })),
      ...(visible.at(-1)?.columns ?? []).flatMap(({ id, unit, sensor }) => (sensor ? { ...sensor, id, unit } : [])),
    ];
    return {
      names,
      known,
      leastReachOf: columnId =>
        leastReach(
          limits.find(({ id }) => id === columnId),
          known.find(({ id }) => id === columnId),
        ),
      setup,
      runs: runs.filter(shown => shown.columns.length > 0).reverse(),
      hint: loading ? t('common.loading') : t(`displays.hints.${hint}`),
      clockOf: mode => names.clock({ mode }),
    };
  }, [t, names, inputs, formulas, setup, units, visible, bound, columns, loading, fedRunId, hint]);
}
