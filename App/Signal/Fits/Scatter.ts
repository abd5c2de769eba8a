import type { Points } from '../Points';

/** From this many points on, a few of them are looked at first, to save passes over them all. */
export const MANY_POINTS = 30_000;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function pointsAt({ x, y }: Points, count: number, rowOf: (pick: number) => number): Points {
  const picked = { x: new Float64Array(count), y: new Float64Array(count) };
  for (let pick = 0; pick < count; pick++) {
    const row = rowOf(pick);
    picked.x[pick] = x[row];
    picked.y[pick] = y[row];
  }
  return picked;
}

/** A few of the points, picked by the golden ratio so that no frequency aliases on them. */
export function scatterOf(points: Points, count: number): Points {
  return pointsAt(points, count, pick => Math.floor(((pick * GOLDEN_RATIO) % 1) * points.x.length));
}
