import { clamp } from '../Models/Clamp';
import { FORMS } from './Fits/Forms';
import { trialsOn } from './Fits/Trial';
import type { Samples } from './Samples';
import { finishNow } from './Work';

const SEARCHED_ROWS = 4096;
const MAX_TANGENT_REACH = 2000;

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

export interface Tangent {
  slope: number;
  /** How many points it was taken from. */
  count: number;
}

/**
 * The slope at a row of the parabola fitted to its neighbours: those within `reach` along x, and at least one on
 * either side. On dense, noisy data two neighbours alone would give the slope of the noise.
 */
export function tangentAt(xs: Samples, ys: Samples, row: number, reach: number): Tangent | null {
  const centre = xs.at(row);
  function lastNeighbour(direction: number): number {
    let taken = 0;
    for (; taken < MAX_TANGENT_REACH; taken++) {
      const next = row + direction * (taken + 1);
      if (Number.isNaN(xs.at(next) + ys.at(next)) || (taken > 0 && Math.abs(xs.at(next) - centre) > reach)) break;
    }
    return row + direction * taken;
  }
  const [from, to] = [lastNeighbour(-1), lastNeighbour(1) + 1];
  const points = { x: xs.read(from, to), y: ys.read(from, to) };
  const distinct = new Set(points.x).size;
  if (distinct < 2) return null;
  const { params } = finishNow(trialsOn(points, distinct > 2 ? FORMS.quadratic : FORMS.linear, centre)([]));
  const isLevel = points.y.every(value => value === points.y[0]);
  return { slope: isLevel ? 0 : params[params.length - 2], count: to - from };
}
