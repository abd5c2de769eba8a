import { createContext, useContext, type Dispatch, type SetStateAction } from 'react';

import type { Refusal } from '../../../Components/NumberField';

export interface RefusedCell {
  runId: string;
  columnId: string;
  row: number;
  refusal: Refusal;
}

interface RefusedCells {
  /** Of every run. The newest is last. */
  cells: RefusedCell[];
  setCells: Dispatch<SetStateAction<RefusedCell[]>>;
  /** Whether the screen already asks before it is left. */
  guarded: boolean;
}

export const RefusedCellsContext = createContext<RefusedCells | null>(null);

export function useRefusedCells(): RefusedCells {
  const kept = useContext(RefusedCellsContext);
  if (!kept) throw new Error('useRefusedCells needs a RefusalKeeper above it');
  return kept;
}

interface Refusals {
  /** The newest is last. */
  cells: RefusedCell[];
  at: (columnId: string, row: number) => Refusal | undefined;
  set: (columnId: string, row: number, refusal: Refusal | undefined) => void;
  removeRow: (row: number) => void;
}

/** A run's cells whose text is not a number. It is not saved, so it is kept here while rows scroll away or move up. */
export function useRefusals(runId: string): Refusals {
  const { cells: all, setCells } = useRefusedCells();
  const cells = all.filter(cell => cell.runId === runId);
  const isIn = (cell: RefusedCell, row: number): boolean => cell.runId === runId && cell.row === row;
  return {
    cells,
    at: (columnId, row) => cells.find(cell => cell.columnId === columnId && cell.row === row)?.refusal,
    set: (columnId, row, refusal) =>
      setCells(old => [
        ...old.filter(cell => cell.columnId !== columnId || !isIn(cell, row)),
        ...(refusal ? [{ runId, columnId, row, refusal }] : []),
      ]),
    removeRow: row =>
      setCells(old =>
        old
          .filter(cell => !isIn(cell, row))
          .map(cell => (cell.runId === runId && cell.row > row ? { ...cell, row: cell.row - 1 } : cell)),
      ),
  };
}
