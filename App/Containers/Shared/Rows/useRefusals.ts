import { useState } from 'react';

import type { Refusal } from '../../../Components/NumberField';

interface RefusedCell {
  columnId: string;
  row: number;
  refusal: Refusal;
}

interface Refusals {
  /** The newest is last. */
  cells: RefusedCell[];
  at: (columnId: string, row: number) => Refusal | undefined;
  set: (columnId: string, row: number, refusal: Refusal | undefined) => void;
  removeRow: (row: number) => void;
}

/** The cells whose text is not a number. It is not saved, so it is kept here while rows scroll away or move up. */
export function useRefusals(): Refusals {
  const [cells, setCells] = useState<RefusedCell[]>([]);
  return {
    cells,
    at: (columnId, row) => cells.find(cell => cell.columnId === columnId && cell.row === row)?.refusal,
    set: (columnId, row, refusal) =>
      setCells(old => [
        ...old.filter(cell => cell.columnId !== columnId || cell.row !== row),
        ...(refusal ? [{ columnId, row, refusal }] : []),
      ]),
    removeRow: row =>
      setCells(old =>
        old.filter(cell => cell.row !== row).map(cell => (cell.row > row ? { ...cell, row: cell.row - 1 } : cell)),
      ),
  };
}
