import { levelError, type BoundedPoints } from '../Points';
import { peaksOf, periodogramOf } from '../Spectrum';
import { stage } from '../Stages';
import type { Work } from '../Work';
import { FORMS } from './Forms';
import { MANY_POINTS, pointsAt, scatterOf } from './Scatter';
import { lowestTrial, trialsOn, type Trial } from './Trial';

const THINNED_POINTS = 8192;
const TELLING_POINTS = 256;
/** A wave that leaves less than this share of the variation unexplained leaves too little for a better one. */
const DOMINANCE = 1 / 3;

/** The rates of the spectrum's highest peaks, highest first, and the usual step between points. */
function* peakRates(points: BoundedPoints): Work<{ rates: number[]; spacing: number }> {
  const periodogram = yield* stage(periodogramOf(points), 0, 0.95);
  const peaks = yield* stage(peaksOf(periodogram, 7), 0.95, 1);
  const high = peaks.filter(peak => peak.amplitude >= 0.5 * peaks[0].amplitude);
  return { rates: high.map(peak => 2 * Math.PI * peak.frequency), spacing: periodogram.spacing };
}

/** The rates up to `highest` that look like `rate` on points that are `spacing` apart. */
function aliasesOf(rate: number, spacing: number, highest: number, most: number): number[] {
  const turn = (2 * Math.PI) / spacing;
  const aliases = Array.from({ length: most }, (_, turns) => [turns * turn + rate, (turns + 1) * turn - rate]);
  return aliases.flat().filter(alias => alias > 0 && alias < highest);
}

/**
 * Takes the spectrum of every nth point, where a fast wave shows as an alias, and lets a scatter of the points tell
 * which rate each peak stands for. Null unless one of them is plainly the main wave.
 */
function* dominantRates(points: BoundedPoints, origin: number, highest: number): Work<number[] | null> {
  const stride = Math.ceil(points.x.length / THINNED_POINTS) | 1;
  const { x, y } = pointsAt(points, Math.ceil(points.x.length / stride), pick => pick * stride);
  const xExtent = { min: Math.min(...x), max: Math.max(...x) };
  if (xExtent.min === xExtent.max) return null;
  const { rates, spacing } = yield* peakRates({ x, y, xExtent, yExtent: points.yExtent });
  const scatter = scatterOf(points, TELLING_POINTS);
  const trials = trialsOn(scatter, FORMS.sine, origin);
  const waves: Trial[] = [];
  for (const rate of rates) {
    const shapes = aliasesOf(rate, spacing, highest, stride).map(alias => [alias]);
    if (shapes.length === 0) return null;
    waves.push(yield* stage(lowestTrial(trials, shapes), 1, 1));
    if (!(waves[0].squaredError < DOMINANCE * (yield* stage(levelError(scatter.y), 1, 1)))) return null;
  }
  return waves.length > 0 ? waves.map(wave => wave.shape[0]) : null;
}

/** The rates of the strongest waves in the points, strongest first. `highest` is the most that they can show. */
export function* waveRates(points: BoundedPoints, origin: number, highest: number): Work<number[]> {
  const dominant = points.x.length < MANY_POINTS ? null : yield* stage(dominantRates(points, origin, highest), 0, 0.1);
  return dominant ?? (yield* stage(peakRates(points), 0.1, 1)).rates;
}
