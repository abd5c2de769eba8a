import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useAppSelector } from '../../../Stores/Hooks';
import { RefusedCellsContext, type RefusedCell } from './useRefusals';

import { LeaveGuard } from '../LeaveGuard';

/** Keeps the refused text of a screen's tables while they are out of sight, and asks before the screen is left. */
export function RefusalKeeper({ children }: { children: ReactNode }): ReactElement {
  const [cells, setCells] = useState<RefusedCell[]>([]);
  const guarded = useAppSelector(({ workspace }) =>
    cells.some(cell => workspace.runs.some(run => run.id === cell.runId)),
  );
  const kept = useMemo(() => ({ cells, setCells, guarded }), [cells, guarded]);
  return (
    <RefusedCellsContext value={kept}>
      {children}
      <LeaveGuard unsaved={guarded} />
    </RefusedCellsContext>
  );
}
