import { FORMS } from './Fits/Forms';
import { sensitivities, sumOfSquares, trialsOn } from './Fits/Trial';
import type { Points } from './Points';
import type { Samples } from './Samples';
import { finishNow } from './Work';

const MAX_NEIGHBOURS = 1024;
const NOISE_NEIGHBOURS = 100;
/** In standard errors: how far apart two estimates of one slope may each lie from it. */
const AGREEMENT = 2.5;
/** A slope known to this share of itself needs no more points. */
const ENOUGH = 0.02;

export interface Tangent {
  slope: number;
  /** How many points it was taken from. */
  count: number;
}

/** The standard deviation of the noise around a row. Third differences are blind to a parabola, and have 20 times its variance. */
function noiseAround(ys: Samples, row: number): number {
  const y = Array.from(ys.read(row - NOISE_NEIGHBOURS, row + NOISE_NEIGHBOURS));
  const differences = y
    .slice(3)
    .map((last, at) => last - 3 * y[at + 2] + 3 * y[at + 1] - y[at])
    .filter(Number.isFinite);
  return Math.sqrt(sumOfSquares(differences) / (20 * differences.length)) || 0;
}

/** The slope at `centre` of the parabola nearest the points, and its error for one unit of noise. */
function estimate(points: Points, centre: number): { slope: number; sensitivity: number } | null {
  const distinct = new Set(points.x).size;
  if (distinct < 2) return null;
  const { params, gradients } = finishNow(trialsOn(points, distinct > 2 ? FORMS.quadratic : FORMS.linear, centre)([]));
  const index = params.length - 2;
  const isLevel = points.y.every(value => value === points.y[0]);
  return { slope: isLevel ? 0 : params[index], sensitivity: sensitivities(gradients)[index] };
}

/**
 * The slope at a row. Two neighbours alone would give the slope of the noise, and too many would flatten a wave, so
 * their number doubles for as long as all the estimates agree (the intersection of confidence intervals, after
 * Goldenshluger and Nemirovski). Past the first on each side, only those within `reach` along x are taken.
 */
export function tangentAt(xs: Samples, ys: Samples, row: number, reach: number): Tangent | null {
  const centre = xs.at(row);
  function neighbours(direction: number): number {
    let taken = 0;
    for (; taken < MAX_NEIGHBOURS; taken++) {
      const next = row + direction * (taken + 1);
      if (Number.isNaN(xs.at(next) + ys.at(next)) || (taken > 0 && Math.abs(xs.at(next) - centre) > reach)) break;
    }
    return taken;
  }
  const [before, after] = [neighbours(-1), neighbours(1)];
  const noise = noiseAround(ys, row);

  let tangent: Tangent | null = null;
  let [low, high] = [-Infinity, Infinity];
  for (let side = 1; side < 2 * Math.max(before, after); side *= 2) {
    const [from, to] = [row - Math.min(side, before), row + Math.min(side, after) + 1];
    const found = estimate({ x: xs.read(from, to), y: ys.read(from, to) }, centre);
    if (!found) continue;
    const error = noise * found.sensitivity;
    low = Math.max(low, found.slope - AGREEMENT * error);
    high = Math.min(high, found.slope + AGREEMENT * error);
    if (low > high) break;
    tangent = { slope: found.slope, count: to - from };
    if (error <= ENOUGH * Math.abs(found.slope)) break;
  }
  return tangent;
}
