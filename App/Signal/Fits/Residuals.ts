import { pointsIn, type Range } from '../Points';
import type { Samples } from '../Samples';
import { Series } from '../Series';
import { inSteps, stage } from '../Stages';
import type { Work } from '../Work';

/** What a curve leaves unexplained at each point of a range: y less the curve. */
export function* residualsOf(
  yAt: (x: number) => number,
  xs: Samples,
  ys: Samples,
  range: Range,
): Work<{ x: Samples; y: Samples }> {
  const points = yield* stage(pointsIn(xs, ys, range), 0, 0.2);
  const x = new Series('float64');
  const y = new Series('float64');
  function subtract(start: number, end: number): void {
    const places = points.x.subarray(start, end);
    x.append(places);
    y.append(places.map((place, row) => points.y[start + row] - yAt(place)));
  }
  yield* stage(inSteps(0, points.x.length, subtract), 0.2, 1);
  return { x, y };
}
