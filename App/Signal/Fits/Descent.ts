import { levenbergMarquardt } from 'ml-levenberg-marquardt';

import { clamp } from '../../Models/Clamp';
import { stage } from '../Stages';
import type { Work } from '../Work';
import { sumOfSquares, type Trial, type Trials } from './Trial';

/** For a whole fit, over all of its starts. */
export const MAX_ITERATIONS = 200;
/** Held back from a start that wanders, for each start still to come. */
const RESERVED_ITERATIONS = 20;
const FIRST_DAMPING = 1e-4;
const MIN_DAMPING = 1e-12;
const DAMPING_FACTOR = 10;
const MAX_STRETCH = 10;
/** The search ends when a step promises less than this share of the squared error. */
const TOLERANCE = 1e-12;

export interface Limits {
  /** A shape that runs to one of these limits is not in the data. */
  lowest: number[];
  highest: number[];
  /** How far one step may move each part of a shape, so that it stays in the valley where it started. */
  reach(shape: readonly number[]): number[];
  /** The starts are so close that steps need no damping, and may be lengthened where they fall short. */
  startsClose?: boolean;
}

export interface Search extends Limits {
  /** Shapes to start from, likeliest first. */
  starts: (readonly number[])[];
  /** The iterations that finding them took. */
  iterations: number;
}

export interface Descent {
  trial: Trial;
  iterations: number;
  converged: boolean;
}

/** Leaves out each start that is next to an earlier one. */
export function distinctStarts(starts: Search['starts'], limits: Limits): Search['starts'] {
  const isAlike = (a: readonly number[], b: readonly number[]): boolean =>
    limits.reach(a).every((reach, part) => Math.abs(a[part] - b[part]) < reach / 100);
  return starts.filter((start, index) => !starts.slice(0, index).some(better => isAlike(better, start)));
}

/**
 * One Levenberg–Marquardt step, and the share of the squared error that it promises to remove. The library cannot
 * pause, keeps uphill steps and reports no convergence, so it is asked for one step at a time. It gets the trial's
 * few rows in place of the points, scaled to unit length because its damping is absolute.
 */
function dampedStep({ residual, shapeGradients, squaredError }: Trial, damping: number): [number[], number] {
  const error = Math.sqrt(squaredError);
  const lengths = shapeGradients.map(gradient => Math.sqrt(sumOfSquares(gradient)) || 1);
  const slopes = residual.map((_, row) => shapeGradients.map((gradient, part) => gradient[row] / lengths[part]));
  const { parameterValues, parameterError } = levenbergMarquardt(
    { x: residual.map((_, row) => row), y: residual.map(value => value / error) },
    moves => row => slopes[row].reduce((sum, slope, part) => sum + slope * moves[part], 0),
    {
      initialValues: lengths.map(() => 0),
      jacobianFunction: () => row => slopes[row],
      damping,
      maxIterations: 1,
      errorTolerance: 0,
    },
  );
  return [parameterValues.map((move, part) => (move * error) / lengths[part]), 1 - parameterError];
}

function moved(shape: readonly number[], step: readonly number[], limits: Limits): number[] {
  const reach = limits.reach(shape);
  const excess = Math.max(1, ...step.map((move, part) => Math.abs(move) / reach[part]));
  return shape.map((value, part) => clamp(value + step[part] / excess, limits.lowest[part], limits.highest[part]));
}

/**
 * Where the form does not suit the data, as with a sine through a dying swing, each step falls short by the same
 * factor. The share of its promise that a step `kept` shows the factor, by the parabola through its two ends.
 */
function stretchAfter(stretch: number, kept: number): number {
  return 1 / clamp((2 * stretch - kept) / stretch ** 2, 1 / MAX_STRETCH, 1);
}

/** Most descents take about five passes, so each pass is given a quarter of the progress that is left. */
function shareAfter(passes: number): number {
  return 1 - 0.75 ** passes;
}

export function* descend(
  trials: Trials,
  limits: Limits,
  start: readonly number[],
  allowed: number,
  roundingError: number,
): Work<Descent> {
  let trial = yield* stage(trials(start), 0, shareAfter(1));
  let damping = limits.startsClose ? MIN_DAMPING : FIRST_DAMPING;
  let stretch = 1;
  let iterations = 0;
  while (iterations < allowed && trial.squaredError < Infinity) {
    if (trial.squaredError <= roundingError) return { trial, iterations, converged: true };
    const [step, promised] = dampedStep(trial, damping);
    iterations++;
    const before = trial.shape;
    const shape = moved(
      before,
      step.map(move => move * stretch),
      limits,
    );
    const unnoticeable = Math.max(TOLERANCE, Math.sqrt(roundingError / trial.squaredError));
    if (promised <= unnoticeable || shape.every((value, part) => value === before[part])) {
      const isInside = before.every((value, part) => value > limits.lowest[part] && value < limits.highest[part]);
      return { trial, iterations, converged: isInside };
    }
    const next = yield* stage(trials(shape), shareAfter(iterations), shareAfter(iterations + 1));
    const kept = (1 - next.squaredError / trial.squaredError) / promised;
    if (kept > 0) trial = next;
    stretch = limits.startsClose && kept > 0 ? stretchAfter(stretch, kept) : 1;
    if (kept > 0.5) damping = Math.max(MIN_DAMPING, damping / DAMPING_FACTOR);
    else if (kept <= 0) damping = Math.max(FIRST_DAMPING, damping * DAMPING_FACTOR);
  }
  return { trial, iterations, converged: false };
}

/**
 * Descends from each start and gives the lowest, with the iterations of all. `roundingError` is the squared error
 * that floating point alone would leave.
 */
export function* bestDescent(trials: Trials, search: Search, roundingError: number): Work<Descent | null> {
  const { length } = search.starts;
  let best: Descent | null = null;
  let { iterations } = search;
  for (const [index, start] of search.starts.entries()) {
    const allowed = MAX_ITERATIONS - iterations - RESERVED_ITERATIONS * (length - index - 1);
    const work = descend(trials, search, start, allowed, roundingError);
    const descent = yield* stage(work, index / length, (index + 1) / length);
    iterations += descent.iterations;
    // On a tie, such as two curves through every point, the likelier start stands.
    const margin = best?.converged ? 1e-6 * best.trial.squaredError + 100 * roundingError : 0;
    if (!best || descent.trial.squaredError < best.trial.squaredError - margin) best = descent;
  }
  return best && { ...best, iterations };
}
