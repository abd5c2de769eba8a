function dot(a: Float64Array, b: Float64Array, rows: number): number {
  let sum = 0;
  for (let row = 0; row < rows; row++) sum += a[row] * b[row];
  return sum;
}

/** Also gives the product of what is left with `next`, since without a JIT a second loop costs as much again. */
function subtract(target: Float64Array, source: Float64Array, share: number, next: Float64Array, rows: number): number {
  let sum = 0;
  for (let row = 0; row < rows; row++) sum += (target[row] -= share * source[row]) * next[row];
  return sum;
}

/**
 * Replaces the first rows of k columns with the k × k triangle R of their QR decomposition (modified Gram–Schmidt).
 * R's columns have the lengths and angles of the long ones, so least squares gives the same answer on them. New rows
 * can be written below R and folded in again, which takes any number of points in fixed memory, with pauses.
 */
export function foldRows(columns: readonly Float64Array[], rows: number): void {
  const size = columns.length;
  const triangle = columns.map(() => new Array<number>(size).fill(0));
  const overlaps = columns.map(column => dot(columns[0], column, rows));
  columns.forEach((column, index) => {
    const squaredLength = overlaps[index];
    const length = Math.sqrt(squaredLength);
    triangle[index][index] = length;
    const next = columns[index + 1];
    for (let later = index + 1; later < size; later++) {
      if (length !== 0) triangle[later][index] = overlaps[later] / length;
      const share = length === 0 ? 0 : overlaps[later] / squaredLength;
      overlaps[later] = subtract(columns[later], column, share, next, rows);
    }
  });
  columns.forEach((column, index) => column.set(triangle[index]));
}

/** The weights of a triangle's first `count` columns that come closest to `target`. */
export function solveTriangle(
  triangle: readonly ArrayLike<number>[],
  count: number,
  target: ArrayLike<number>,
): number[] {
  const weights = new Array<number>(count).fill(0);
  for (let row = count - 1; row >= 0; row--) {
    let rest = target[row];
    for (let column = row + 1; column < count; column++) rest -= triangle[column][row] * weights[column];
    weights[row] = rest / triangle[row][row];
  }
  return weights;
}
