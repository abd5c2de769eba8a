import type { FitType } from '../../Models/FitResult';
import type { Points } from '../Points';
import { stage } from '../Stages';
import type { Work } from '../Work';
import { descend, distinctStarts, type Search } from './Descent';
import { FORMS } from './Forms';
import { MANY_POINTS, scatterOf } from './Scatter';
import { sensitivities, trialsOn, type Trial } from './Trial';

const ITERATIONS = 8;
/** One point in this many takes part. */
const THINNING = 64;
/** A shape is settled if its standard errors are within this share of a step's reach. */
const DOUBT = 0.05;
/** A wave runs through all the points, so one with this many times the best one's squared error has lost. */
const LOSING = 1.2;

/**
 * Moves each start to where it leads on a scatter of many points, which leaves about two passes over them all.
 * A start that the scatter cannot settle, such as a narrow spike's, stays where it is.
 */
export function* rehearsed(search: Search, type: FitType, points: Points, origin: number): Work<Search> {
  if (points.x.length < MANY_POINTS) return search;
  const count = Math.ceil(points.x.length / THINNING);
  const trials = trialsOn(scatterOf(points, count), FORMS[type], origin);
  const ends: Trial[] = [];
  let { iterations } = search;
  for (const start of search.starts) {
    const descent = yield* stage(descend(trials, search, start, ITERATIONS, 0), 1, 1);
    iterations += descent.iterations;
    ends.push(descent.trial);
  }

  const settled = ends.filter(({ shape, shapeGradients, squaredError }) =>
    sensitivities(shapeGradients).every(
      (sensitivity, part) => sensitivity * Math.sqrt(squaredError / count) < DOUBT * search.reach(shape)[part],
    ),
  );
  const least = Math.min(...settled.map(end => end.squaredError));
  const kept = ends.filter(end => type !== 'sine' || end.squaredError <= LOSING * least);
  const starts = kept.map(end => (settled.includes(end) ? end.shape : search.starts[ends.indexOf(end)]));
  const startsClose = kept.every(end => settled.includes(end));
  return { ...search, starts: distinctStarts(starts, search), iterations, startsClose };
}
