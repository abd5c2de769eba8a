import { useAppDispatch, useAppSelector } from '../../../Stores/Hooks';
import { useRunColumns } from '../useRunColumns';

import type { Run } from '../../../Models/Run';
import type { ColumnData } from '../../../Signal/ColumnData';
import { convert } from '../../../Signal/Units';
import { workspaceActions } from '../../../Stores/Workspace/Slice';

export interface Rows {
  columns: ColumnData[];
  typedColumns: ColumnData[];
  count: number;
  /** `value` is in the unit shown. Null empties the cell. */
  type: (column: ColumnData, row: number, value: number | null) => void;
  remove: (row: number) => void;
}

/** The rows of a run of kept points or of a typed table. The caller renders again whenever they change. */
export function useRows(run: Run | undefined): Rows {
  const dispatch = useAppDispatch();
  const { columns } = useRunColumns(run ? [run] : []);
  useAppSelector(state => state.workspace.seriesEdits);

  return {
    columns,
    typedColumns: run?.state === 'imported' ? [] : columns.filter(column => column.origin === 'typed'),
    count: Math.max(0, ...columns.map(column => column.values.length)),
    type({ runId, id, unit }, row, value): void {
      const storedUnit = run?.columns.find(column => column.id === id)?.unit ?? unit;
      dispatch(
        workspaceActions.cellTyped({ runId, columnId: id, row, value: convert(value ?? NaN, unit, storedUnit) }),
      );
    },
    remove(row): void {
      if (run) dispatch(workspaceActions.rowDeleteRequested({ runId: run.id, row }));
    },
  };
}
