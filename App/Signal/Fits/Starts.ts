import type { FitType } from '../../Models/FitResult';
import type { BoundedPoints, Points } from '../Points';
import { gridOf } from '../Spectrum';
import { inSteps, stage } from '../Stages';
import type { Work } from '../Work';
import { descend, distinctStarts, type Descent, type Limits, type Search } from './Descent';
import { FORMS } from './Forms';
import { scatterOf } from './Scatter';
import { lowestTrial, type Trials, trialsOn } from './Trial';
import { waveRates } from './Waves';

const OUTLINE_POINTS = 64;
const OUTLINE_ITERATIONS = 6;
/** So few points leave rival valleys, and cost little to search from several starts. */
const FEW_POINTS = 200;
/** A rival start is tried unless its squared error is this many times the best start's. */
const RIVALRY = 1.5;

/** The mean point of each of a few even stretches of x: the course of the data, with most of its noise gone. */
function* outlineOf({ x, y, xExtent }: BoundedPoints): Work<Points> {
  if (x.length <= OUTLINE_POINTS) return { x, y };
  const perUnit = (OUTLINE_POINTS - 1) / (xExtent.max - xExtent.min);
  const [counts, xSums, ySums] = [0, 1, 2].map(() => new Float64Array(OUTLINE_POINTS));
  yield* inSteps(0, x.length, (start, end) => {
    for (let row = start; row < end; row++) {
      const stretch = Math.round((x[row] - xExtent.min) * perUnit);
      counts[stretch]++;
      xSums[stretch] += x[row];
      ySums[stretch] += y[row];
    }
  });
  function means(sums: Float64Array): Float64Array {
    return sums.map((sum, stretch) => sum / counts[stretch]).filter((_, stretch) => counts[stretch] > 0);
  }
  return { x: means(xSums), y: means(ySums) };
}

/** Takes each family's best shape a few steps downhill on the outline, and keeps those that stand a chance. */
function* shortlist(families: number[][][], outline: Trials, limits: Limits, points: Points): Work<Search> {
  const isFew = points.x.length <= FEW_POINTS;
  const descents: Descent[] = [];
  for (const shapes of families.filter(family => family.length > 0)) {
    const { shape } = yield* lowestTrial(outline, shapes);
    descents.push(yield* stage(descend(outline, limits, shape, isFew ? 0 : OUTLINE_ITERATIONS, 0), 1, 1));
  }
  const trials = descents.map(descent => descent.trial).sort((a, b) => a.squaredError - b.squaredError || 0);
  const starts = trials
    .filter(trial => isFew || trial.squaredError <= RIVALRY * trials[0].squaredError)
    .map(trial => trial.shape);
  return {
    ...limits,
    starts: distinctStarts(starts, limits),
    iterations: descents.reduce((sum, descent) => sum + descent.iterations, 0),
  };
}

/** A power is an exponential of ln x, so both are searched for in e-folds over a `width`. */
function* growthSearch(type: FitType, points: BoundedPoints, origin: number, width: number): Work<Search> {
  const outline = yield* outlineOf(points);
  const families = [-1, 1].map(sign => [0.4, 1.5, 4, 12, 40].map(folds => [(sign * folds) / width]));
  const limits: Limits = {
    lowest: [-Infinity],
    highest: [Infinity],
    reach: ([rate]) => [Math.max(2 / width, 0.75 * Math.abs(rate))],
  };
  return yield* shortlist(families, trialsOn(outline, FORMS[type], origin), limits, points);
}

function* sineSearch(points: BoundedPoints, origin: number): Work<Search> {
  const oneCycle = (2 * Math.PI) / (points.xExtent.max - points.xExtent.min);
  const nyquist = Math.PI / gridOf(points).step;
  const limits: Limits = { lowest: [oneCycle / 100], highest: [nyquist], reach: () => [oneCycle / 2] };
  const starts = (yield* waveRates(points, origin, nyquist)).map(rate => [Math.min(rate, nyquist - oneCycle / 4)]);
  const isFew = points.x.length <= FEW_POINTS;
  if (!isFew && starts.length === 1) return { ...limits, starts, iterations: 0 };

  // A long gap splits a peak into several, and a slow wave may leave no peak of its own.
  const slowWaves = Array.from({ length: 12 }, (_, index) => [(oneCycle * (index + 1)) / 4]).filter(
    ([rate]) => rate < nyquist,
  );
  const trials = trialsOn(isFew ? points : scatterOf(points, 2 * OUTLINE_POINTS), FORMS.sine, origin);
  const search = yield* shortlist([slowWaves, ...starts.map(start => [start])], trials, limits, points);
  return isFew ? search : { ...search, starts: [...starts.slice(0, 1), ...search.starts.slice(0, 3)] };
}

function* gaussianSearch(points: BoundedPoints): Work<Search> {
  const outline = yield* outlineOf(points);
  const { min, max } = points.xExtent;
  const span = max - min;
  const centres = [Math.max(...outline.y), Math.min(...outline.y)].map(top => outline.x[outline.y.indexOf(top)]);
  const families = centres.map(centre => [100, 30, 12, 5, 2].map(share => [centre, span / share]));
  const tenths = Array.from({ length: 11 }, (_, tenth) => min + (span * tenth) / 10);
  const shares = points.x.length <= FEW_POINTS ? [20, 8, 3] : [8];
  families.push(...shares.map(share => tenths.map(centre => [centre, span / share])));
  const limits: Limits = {
    lowest: [min - 20 * span, span * 1e-9],
    highest: [max + 20 * span, 20 * span],
    reach: ([, width]) => [width, width / 2],
  };
  return yield* shortlist(families, trialsOn(outline, FORMS.gaussian, 0), limits, points);
}

/** Where to look for a fit's shape, taken from the data. Null for the fits that are solved directly. */
export function searchFor(type: FitType, points: BoundedPoints, origin: number): Work<Search> | null {
  const { min, max } = points.xExtent;
  switch (type) {
    case 'exponential':
      return growthSearch(type, points, origin, max - min);
    case 'power':
      // Over a narrow range, even one e-fold would take an exponent that overflows.
      return growthSearch(type, points, origin, Math.max(1, Math.log(max / min)));
    case 'sine':
      return sineSearch(points, origin);
    case 'gaussian':
      return gaussianSearch(points);
    default:
      return null;
  }
}
