import { clamp } from '../Models/Clamp';
import type { Samples } from './Samples';

const SEARCHED_ROWS = 4096;

/**
 * The row with the least `distance`, or null if every row is a gap.
 * A long column is sampled first and then searched around its best row, so that a drag stays smooth.
 */
export function nearestRow(xs: Samples, ys: Samples, distance: (x: number, y: number) => number): number | null {
  let best: number | null = null;
  let least = Infinity;
  let [from, to] = [0, Math.min(xs.length, ys.length)];
  for (;;) {
    const stride = Math.ceil((to - from) / SEARCHED_ROWS);
    for (let row = from; row < to; row += stride) {
      const y = ys.at(row);
      const away = distance(xs.at(row), y);
      if (away < least && !Number.isNaN(y)) [best, least] = [row, away];
    }
    if (best === null || stride <= 1) return best;
    [from, to] = [Math.max(from, best - stride), Math.min(to, best + stride)];
  }
}

/** The first row with a point, going `steps` rows on from `row` and then further the same way. At an end, it stays. */
export function steppedRow(xs: Samples, ys: Samples, row: number, steps: number): number {
  const rows = Math.min(xs.length, ys.length);
  const start = clamp(row + steps, 0, rows - 1);
  for (let next = start; next >= 0 && next < rows; next += steps < 0 ? -1 : 1) {
    if (!Number.isNaN(xs.at(next) + ys.at(next))) return next;
  }
  return row;
}
