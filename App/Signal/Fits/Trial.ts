import type { Points } from '../Points';
import { inSteps } from '../Stages';
import type { Work } from '../Work';
import type { Form } from './Forms';
import { foldRows, solveTriangle } from './Triangle';

const ROWS_PER_FOLD = 1024;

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

/** Gives the function that tries a shape, in one pass over the points. */
export function trialsOn({ x, y }: Points, form: Form, origin: number): Trials {
  const size = form.columns + 1;
  const u = new Float64Array(Math.min(x.length, ROWS_PER_FOLD));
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

  return function* (shape) {
    for (const column of columns) column.fill(0, 0, size);
    function fold(start: number, end: number): void {
      const rows = end - start;
      for (let row = 0; row < rows; row++) u[row] = x[start + row] - origin;
      form.fill(u.subarray(0, rows), belowTriangle, shape);
      target.set(y.subarray(start, end), size);
      foldRows(columns, size + rows);
    }
    yield* inSteps(0, x.length, fold, ROWS_PER_FOLD);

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
