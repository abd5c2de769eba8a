import type { Points } from '../Points';
import { inSteps, stage } from '../Stages';
import type { Work } from '../Work';
import type { Form } from './Forms';
import { areUnlike, productsOf, triangleOf } from './Products';
import { MANY_POINTS, scatterOf } from './Scatter';
import { foldRows, solveTriangle } from './Triangle';

const ROWS_PER_FOLD = 1024;
/** A guess that leaves this many times the least squared error would cost that error too many digits. */
const WORST_GUESS = 100;

/** The best curve of one shape. Its vectors have a few rows that stand for all the points. */
export interface Trial {
  shape: readonly number[];
  params: number[];
  /** The curve's derivative by each parameter. */
  gradients: number[][];
  /** What the curve leaves unexplained. */
  residual: number[];
  /** The part of the shape's gradients that other weights could not make up for, row by row with `residual`. */
  shapeGradients: number[][];
  /** Infinity where the shape cannot be worked out. */
  squaredError: number;
}

export type Trials = (shape: readonly number[]) => Work<Trial>;

export function sumOfSquares(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value * value, 0);
}

function takeAway(target: Float64Array, terms: readonly Float64Array[], weights: readonly number[]): void {
  weights.forEach((weight, index) => {
    const term = terms[index];
    for (let row = 0, rows = target.length; row < rows; row++) target[row] -= weight * term[row];
  });
}

/** The best of one or more shapes. On a tie, the first stands. */
export function* lowestTrial(trials: Trials, [first, ...others]: readonly number[][]): Work<Trial> {
  let lowest = yield* stage(trials(first), 1, 1);
  for (const shape of others) {
    const trial = yield* stage(trials(shape), 1, 1);
    if (trial.squaredError < lowest.squaredError) lowest = trial;
  }
  return lowest;
}

/** Gives the function that tries a shape, in one pass over the points. */
export function trialsOn(points: Points, form: Form, origin: number): Trials {
  const count = points.x.length;
  const scatter = count < MANY_POINTS ? null : scatterOf(points, ROWS_PER_FOLD);
  const size = form.columns + 1;
  const u = new Float64Array(Math.min(count, ROWS_PER_FOLD));
  const columns = Array.from({ length: size }, () => new Float64Array(size + u.length));
  const belowTriangle = columns.map(column => column.subarray(size));
  const target = columns[form.columns];

  function combine(weights: readonly number[]): number[] {
    const sum = new Array<number>(size).fill(0);
    weights.forEach((weight, column) => {
      for (let row = 0; row <= column; row++) sum[row] += weight * columns[column][row];
    });
    return sum;
  }

  function fill({ x, y }: Points, shape: readonly number[], start: number, end: number): void {
    const rows = end - start;
    if (origin !== 0) for (let row = 0; row < rows; row++) u[row] = x[start + row] - origin;
    form.fill(origin === 0 ? x.subarray(start, end) : u.subarray(0, rows), belowTriangle, shape);
    target.set(y.subarray(start, end), size);
  }

  function foldAll(source: Points, shape: readonly number[]): Work<void> {
    for (const column of columns) column.fill(0, 0, size);
    function fold(start: number, end: number): void {
      fill(source, shape, start, end);
      foldRows(columns, size + end - start);
    }
    return inSteps(0, source.x.length, fold, ROWS_PER_FOLD);
  }

  /**
   * Gets the same triangle from the columns' products, with a third of the arithmetic. To keep its digits, y goes in
   * less the curve through a `sample`. Where that is not enough, the points are folded after all.
   */
  function* multiplyAll(sample: Points, shape: readonly number[]): Work<void> {
    yield* stage(foldAll(sample, shape), 0, 0);
    if (!areUnlike(columns, form.columns)) return yield* foldAll(points, shape);
    const guess = solveTriangle(columns, form.terms, target);
    let sums = productsOf(belowTriangle, 0);
    function multiply(start: number, end: number): void {
      fill(points, shape, start, end);
      takeAway(belowTriangle[form.columns], belowTriangle, guess);
      const products = productsOf(belowTriangle, end - start);
      sums = sums.map((column, index) => column.map((sum, row) => sum + products[index][row]));
    }
    yield* inSteps(0, count, multiply, ROWS_PER_FOLD);

    const triangle = triangleOf(sums);
    const left = triangle[form.columns];
    columns.forEach((column, index) => column.set(triangle[index]));
    target.set(combine(guess).map((guessed, row) => guessed + left[row]));
    const isExact =
      areUnlike(triangle, form.columns) && sumOfSquares(left) <= WORST_GUESS * sumOfSquares(left.slice(form.terms));
    if (!isExact) yield* stage(foldAll(points, shape), 1, 1);
  }

  return function* (shape) {
    yield* scatter ? multiplyAll(scatter, shape) : foldAll(points, shape);
    const parameters = form.parameters(solveTriangle(columns, form.terms, target), shape);
    const params = parameters.map(parameter => parameter.value);
    const gradients = parameters.map(parameter => combine(parameter.gradient));
    const residual = Array.from(target.subarray(form.terms, size));
    const isUsable = [params, residual, ...gradients].every(values => values.every(Number.isFinite));
    return {
      shape,
      params,
      gradients,
      residual,
      shapeGradients: form.shapeAt.map(index => gradients[index].slice(form.terms)),
      squaredError: isUsable ? sumOfSquares(residual) : Infinity,
    };
  };
}

/**
 * How far each parameter moves for one unit of noise in y: the root of the diagonal of (JᵀJ)⁻¹.
 * It is not finite where the points do not settle the parameter.
 */
export function sensitivities(gradients: readonly number[][]): number[] {
  const columns = gradients.map(gradient => Float64Array.from(gradient));
  foldRows(columns, columns[0].length);
  const inverse = columns.map((_, unit) =>
    solveTriangle(
      columns,
      columns.length,
      columns.map((__, row) => Number(row === unit)),
    ),
  );
  return columns.map((_, parameter) => Math.hypot(...inverse.map(column => column[parameter])));
}
