import { BLOCK_SIZE } from '../Models/SampleBlock';
import type { Extent, Samples } from './Samples';
import { pooled, spreadOf, type Spread } from './Spread';
import { inSteps, ROWS_PER_STEP, stage } from './Stages';
import { convert } from './Units';
import type { Work } from './Work';

/** Limits on the x-axis, both included. */
export interface Range {
  from: number;
  to: number;
}

export const RANGE_ENDS = ['from', 'to'] as const;

export const WHOLE_RANGE: Range = { from: -Infinity, to: Infinity };

/** From the least value to the greatest. Null if there is none. */
export function rangeOf(samples: Samples): Range | null {
  const { min, max } = samples.extent(0, samples.length, { min: 0, max: 0 });
  return min <= max ? { from: min, to: max } : null;
}

/** A range in another unit. Null if the two units do not measure the same thing. */
export function rangeIn(range: Range & { unit: string }, unit: string): Range | null {
  const [from, to] = [range.from, range.to].map(limit => convert(limit, range.unit, unit));
  return from <= to ? { from, to } : null;
}

/** Pairs with no gap, in the order that they were recorded. */
export interface Points {
  x: Float64Array;
  y: Float64Array;
}

export interface BoundedPoints extends Points {
  xExtent: Extent;
  yExtent: Extent;
}

/** Widened by a rounding error, so that a limit converted to another unit still takes in the sample that it was on. */
export function withSlack({ from, to }: Range): Range {
  const slack = 1e-14 * Math.max(Math.abs(from), Math.abs(to)) + 1e-11 * (to - from);
  return { from: from - slack, to: to + slack };
}

/** Copies out the pairs whose x is in a range. Stretches that lie outside it are not read. */
export function* pointsIn(xs: Samples, ys: Samples, range: Range): Work<BoundedPoints> {
  const { from, to } = withSlack(range);
  const seen = { min: 0, max: 0 };
  let firstRow = Math.min(xs.length, ys.length);
  let endRow = 0;
  const locate = inSteps(0, firstRow, (start, end) => {
    xs.extent(start, end, seen);
    if (seen.min > to || seen.max < from) return;
    firstRow = Math.min(firstRow, start);
    endRow = end;
  });
  yield* stage(locate, 0, 0);

  const rows = Math.max(0, endRow - firstRow);
  const x = new Float64Array(rows);
  const y = new Float64Array(rows);
  const xBuffer = new Float64Array(Math.min(rows, ROWS_PER_STEP));
  const yBuffer = new Float64Array(xBuffer.length);
  const xExtent = { min: Infinity, max: -Infinity };
  const yExtent = { min: Infinity, max: -Infinity };
  let count = 0;
  yield* inSteps(firstRow, endRow, (start, end) => {
    const xRead = xs.read(start, end, xBuffer);
    const yRead = ys.read(start, end, yBuffer);
    for (let row = 0; row < end - start; row++) {
      const xValue = xRead[row];
      const yValue = yRead[row];
      if (!(xValue >= from && xValue <= to) || yValue !== yValue) continue;
      x[count] = xValue;
      y[count++] = yValue;
      if (xValue < xExtent.min) xExtent.min = xValue;
      if (xValue > xExtent.max) xExtent.max = xValue;
      if (yValue < yExtent.min) yExtent.min = yValue;
      if (yValue > yExtent.max) yExtent.max = yValue;
    }
  });
  return { x: x.subarray(0, count), y: y.subarray(0, count), xExtent, yExtent };
}

/** The squared error that the mean alone leaves, which R² is measured against. */
export function* levelError(y: Float64Array): Work<number> {
  const spreads: Spread[] = [];
  yield* inSteps(0, y.length, (start, end) => spreads.push(spreadOf(y, start, end)), BLOCK_SIZE);
  return pooled(spreads).m2;
}

/** How many different numbers there are, counting no further than `enough`. */
export function* distinctCount(values: Float64Array, enough: number): Work<number> {
  const seen = new Set<number>();
  yield* inSteps(0, values.length, (start, end) => {
    for (let row = start; row < end && seen.size < enough; row++) seen.add(values[row]);
  });
  return seen.size;
}
