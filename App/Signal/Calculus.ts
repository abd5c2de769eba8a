/**
 * The slope at each point: that of the parabola through it and its neighbours, or of the line to its one usable
 * neighbour at an end, a gap or a repeated x.
 */
export function slopes(x: Float64Array, y: Float64Array): Float64Array {
  const result = new Float64Array(x.length);
  let stepBefore = NaN;
  let slopeBefore = NaN;
  for (let row = 0; row < x.length; row++) {
    const isLast = row + 1 === x.length;
    const stepAfter = isLast ? NaN : Math.abs(x[row + 1] - x[row]);
    const slopeAfter = isLast ? NaN : (y[row + 1] - y[row]) / (x[row + 1] - x[row]);
    if (!Number.isFinite(slopeBefore)) result[row] = Number.isFinite(slopeAfter) ? slopeAfter : NaN;
    else if (!Number.isFinite(slopeAfter)) result[row] = slopeBefore;
    else result[row] = (slopeBefore * stepAfter + slopeAfter * stepBefore) / (stepBefore + stepAfter);
    stepBefore = stepAfter;
    slopeBefore = slopeAfter;
  }
  return result;
}

/** The signed trapezoid from the row before to this one. One that touches a gap counts for nothing. */
export function trapezoid(x: Float64Array, y: Float64Array, row: number): number {
  return ((x[row] - x[row - 1]) * (y[row] + y[row - 1])) / 2 || 0;
}

/** The area so far at each point, counted on from `start` at the first. */
export function runningAreas(x: Float64Array, y: Float64Array, start: number): Float64Array {
  const result = new Float64Array(x.length);
  let area = start;
  for (let row = 0; row < x.length; row++) {
    if (row > 0) area += trapezoid(x, y, row);
    result[row] = Number.isFinite(x[row] + y[row] + area) ? area : NaN;
  }
  return result;
}

/** The mean of each value and `reach` on either side. Near the ends both sides shrink alike, so that a trend holds. */
export function movingMeans(y: Float64Array, reach: number): Float64Array {
  // Summing from a level near the values keeps the small differences between large sums exact.
  const level = y.find(Number.isFinite) ?? 0;
  const sums = new Float64Array(y.length + 1);
  const counts = new Int32Array(y.length + 1);
  for (let row = 0; row < y.length; row++) {
    const isGap = Number.isNaN(y[row]);
    sums[row + 1] = sums[row] + (isGap ? 0 : y[row] - level);
    counts[row + 1] = counts[row] + (isGap ? 0 : 1);
  }
  return y.map((value, row) => {
    const side = Math.min(reach, row, y.length - 1 - row);
    const from = row - side;
    const to = row + side + 1;
    const mean = level + (sums[to] - sums[from]) / (counts[to] - counts[from]);
    return Number.isFinite(value + mean) ? mean : NaN;
  });
}
