import { useMemo, useState } from 'react';

import { nearestRow } from '../../Signal/Cursor';
import { type Tangent, tangentAt } from '../../Signal/Tangent';
import type { Subject } from './Subject';

import { leftOf, topOf } from '../../Components/Analysis/PlotPlaces';
import type { Plot } from '../../Components/Displays/Graph/GraphModel';

interface Cursor {
  label: string;
  row: number;
  x: number;
  y: number;
}

export interface CursorTool {
  cursors: Cursor[];
  /** At the first cursor. */
  tangent: Tangent | null;
  setCount: (count: 0 | 1 | 2) => void;
  moveToRow: (index: number, row: number) => void;
  /** To the point nearest a place in the graph. */
  moveNear: (index: number, left: number, top: number) => void;
  /** Brings over whichever cursor is nearer. */
  tap: (x: number, y: number) => void;
}

const LABELS = ['A', 'B'];
const FIRST_PLACES = [0.4, 0.7];
/** The tangent looks no further than this share of the plot's width to either side. */
const TANGENT_REACH = 0.03;

export function useCursors({ plotted, x: { values: xs }, y: { values: ys } }: Subject, plot: Plot | null): CursorTool {
  const [rows, setRows] = useState<number[]>([]);
  const cursors = useMemo(
    () => rows.map((row, index) => ({ label: LABELS[index], row, x: xs.at(row), y: ys.at(row) })),
    [rows, xs, ys],
  );
  const reach = plot ? TANGENT_REACH * (plot.x.max - plot.x.min) : 0;
  const tangent = useMemo(() => (rows.length > 0 ? tangentAt(xs, ys, rows[0], reach) : null), [rows, xs, ys, reach]);

  function rowNear(shown: Plot, left: number, top?: number): number | null {
    // Against time each x has one point, so height is left out and the cursor follows the finger.
    const height = plotted.xId === null ? undefined : top;
    return nearestRow(
      xs,
      ys,
      (x, y) => (leftOf(shown, x) - left) ** 2 + (height === undefined ? 0 : (topOf(shown, y) - height) ** 2),
    );
  }

  function moveToRow(index: number, row: number): void {
    setRows(rows.map((old, which) => (which === index ? row : old)));
  }

  function moveNear(index: number, left: number, top: number): void {
    if (plot) moveToRow(index, rowNear(plot, left, top) ?? rows[index]);
  }

  function tap(x: number, y: number): void {
    const isSecond = cursors.length > 1 && Math.abs(cursors[1].x - x) < Math.abs(cursors[0].x - x);
    if (plot) moveNear(Number(isSecond), leftOf(plot, x), topOf(plot, y));
  }

  function setCount(count: number): void {
    const { min, max } = plot?.x ?? xs.extent(0, xs.length, { min: 0, max: 0 });
    const firstRow = (share: number): number | null => nearestRow(xs, ys, x => Math.abs(x - min - share * (max - min)));
    setRows(FIRST_PLACES.slice(0, count).flatMap((share, index) => rows.at(index) ?? firstRow(share) ?? []));
  }

  return { cursors, tangent, setCount, moveToRow, moveNear, tap };
}
