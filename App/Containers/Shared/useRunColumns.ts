import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { phraseOf, type Phrase } from '../../Models/Fault';
import type { Run } from '../../Models/Run';
import type { ColumnData } from '../../Signal/ColumnData';
import { selectUnits } from '../../Stores/Settings/Selectors';

interface RunColumns {
  /** The same array until a column changes. The values grow in place. */
  columns: ColumnData[];
  loading: boolean;
  /** Why the calculated columns are missing. */
  failure: Phrase | null;
  retry: () => void;
}

/** The columns of runs that are switched on, in the units shown, calculated ones included. */
export function useRunColumns(runs: readonly Run[]): RunColumns {
  const service = useServices().columns;
  const units = useAppSelector(selectUnits);
  const formulas = useAppSelector(state => state.workspace.experiment?.formulas);
  const loaded = useAppSelector(
    ({ workspace }) => runs.filter(run => workspace.loadedRunIds.includes(run.id)),
    shallowEqual,
  );
  const [failure, setFailure] = useState<Phrase | null>(null);

  useSyncExternalStore(service.listen, service.version);
  const columns = useAppSelector(() => loaded.flatMap(run => service.peek(run, units)), shallowEqual);

  const derive = useCallback(() => {
    Promise.all(loaded.map(run => service.of(run, formulas ?? [], units))).then(
      () => setFailure(null),
      (error: unknown) => setFailure(phraseOf(error)),
    );
  }, [service, loaded, formulas, units]);
  useEffect(derive, [derive]);

  return { columns, loading: loaded.length < runs.length, failure, retry: derive };
}
