import { Fault } from '../../Models/Fault';
import { FIT_PARAMETERS, type FittedCurve, type FitType } from '../../Models/FitResult';
import { distinctCount, levelError, pointsIn, type BoundedPoints, type Points, type Range } from '../Points';
import type { Samples } from '../Samples';
import { inSteps, stage } from '../Stages';
import type { Work } from '../Work';
import { curveOf } from './Curves';
import { bestDescent } from './Descent';
import { FORMS } from './Forms';
import { rehearsed } from './Rehearsal';
import { obstacleTo, originFor } from './Rules';
import { searchFor } from './Starts';
import { sensitivities, type Trial, trialsOn } from './Trial';

/** Past this, other parameters stand in for one so well that rounding errors decide its value. */
const MAX_ENTANGLEMENT = 1e9;

/** The share of a step's reach by which rounding errors in y may move the shape. A one-point spike fits any width. */
const MAX_LOOSENESS = 1e-5;
/** In rounding errors: a term that adds less to the curve is not there. */
const NEGLIGIBLE_TERM = 1e4;
/** Below this, a term's squares underflow. A search stalls there when a bell runs away from the data. */
const MIN_TERM = 1e-140;

/** How far R² may be from that of the parameters as they are stored. */
const R2_TOLERANCE = 5e-5;

function isSettled({ gradients, shapeGradients }: Trial, reach: readonly number[], roundingError: number): boolean {
  return (
    gradients.every(gradient => Math.hypot(...gradient) > MIN_TERM) &&
    sensitivities(gradients).every(
      (sensitivity, index) => sensitivity * Math.hypot(...gradients[index]) < MAX_ENTANGLEMENT,
    ) &&
    sensitivities(shapeGradients).every(
      (sensitivity, part) => sensitivity * Math.sqrt(roundingError) < MAX_LOOSENESS * reach[part],
    )
  );
}

function* bestTrial(type: FitType, points: BoundedPoints, origin: number, roundingError: number): Work<Trial | null> {
  const trials = trialsOn(points, FORMS[type], origin);
  const searching = searchFor(type, points, origin);
  if (!searching) return yield* trials([]);
  if (points.yExtent.min === points.yExtent.max) throw new Fault('fit.constant');
  const rough = yield* stage(searching, 0, 0.2);
  const search = yield* stage(rehearsed(rough, type, points, origin), 0.2, 0.2);
  const descent = yield* stage(bestDescent(trials, search, roundingError), 0.2, 1);
  return descent?.converged && isSettled(descent.trial, search.reach(descent.trial.shape), roundingError)
    ? descent.trial
    : null;
}

/** Over a huge spread of x, terms cancel so nearly that rounding can leave the curve far from the one solved for. */
function* bearsRounding(yAt: (x: number) => number, trial: Trial, { x, y }: Points, level: number): Work<boolean> {
  const termSizes = trial.params.map((value, index) => value * Math.hypot(...trial.gradients[index]));
  if (100 * Number.EPSILON * Math.hypot(...termSizes) <= R2_TOLERANCE * Math.sqrt(level)) return true;
  let squaredError = 0;
  yield* inSteps(0, x.length, (start, end) => {
    for (let row = start; row < end; row++) squaredError += (y[row] - yAt(x[row])) ** 2;
  });
  return Math.abs(squaredError - trial.squaredError) <= R2_TOLERANCE * level;
}

/** The least-squares curve through a range. It throws a Fault that says why when there is none. */
export function* fitCurve(type: FitType, xs: Samples, ys: Samples, range: Range): Work<FittedCurve> {
  const points = yield* stage(pointsIn(xs, ys, range), 0, 0.1);
  const { xExtent, yExtent } = points;
  const size = FIT_PARAMETERS[type].length;
  const distinct = yield* stage(distinctCount(points.x, size), 0.1, 0.1);
  const obstacle = obstacleTo(type, { count: distinct, xMin: xExtent.min, yMin: yExtent.min });
  if (obstacle) throw new Fault(obstacle.key, obstacle.values);

  const count = points.x.length;
  const origin = originFor(type, xExtent);
  const roundingError = count * (2 * Number.EPSILON * Math.max(yExtent.max, -yExtent.min)) ** 2;
  const trial = yield* stage(bestTrial(type, points, origin, roundingError), 0.1, 0.95);
  const spreads = trial ? sensitivities(trial.gradients) : [];
  if (!trial || ![trial.squaredError, roundingError, ...spreads].every(Number.isFinite))
    throw new Fault('fit.notConverged');

  const level = yield* stage(levelError(points.y), 0.95, 1);
  const checking = bearsRounding(curveOf({ type, origin, params: trial.params }), trial, points, level);
  const varies = level * R2_TOLERANCE ** 2 > roundingError;
  if (varies && !(yield* stage(checking, 1, 1))) throw new Fault('fit.notConverged');
  // Through exact points, an intercept of 1e-16 ± 2e-16 is rounding and not a finding.
  const exactness = 100 * roundingError;
  const isExact = trial.squaredError <= exactness;
  const isRounding = (magnitude: number, index: number): boolean =>
    magnitude <=
    Math.sqrt(exactness) * Math.min(spreads[index], NEGLIGIBLE_TERM / Math.hypot(...trial.gradients[index]));
  const squaredError = isExact ? 0 : trial.squaredError;
  return {
    type,
    origin,
    count,
    params: trial.params.map((value, index) => (isExact && isRounding(Math.abs(value), index) ? 0 : value)),
    errors: spreads.map(spread => (count > size ? spread * Math.sqrt(squaredError / (count - size)) : null)),
    r2: yExtent.min < yExtent.max ? 1 - squaredError / level : null,
  };
}
