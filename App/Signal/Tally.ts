import { trapezoid } from './Calculus';
import type { Range } from './Points';
import type { Samples } from './Samples';
import { pooled, type Spread, spreadOf } from './Spread';

/** A value, and a stretch of rows that holds it. */
export interface Extreme {
  value: number;
  from: number;
  to: number;
}

/** What a stretch of rows adds to a range's statistics. */
export interface Tally {
  spread: Spread;
  lowest: Extreme;
  highest: Extreme;
  xMin: number;
  area: number;
  hasGap: boolean;
  hasOverload: boolean;
}

function asSpread({ count, mean, m2 }: ReturnType<typeof pooled>): Spread {
  return { count, pivot: count > 0 ? mean : 0, sum: 0, squares: m2 };
}

/** Reads every row, and counts those whose x is in the range. */
export function scannedTally(xs: Samples, ys: Samples, from: number, to: number, range: Range): Tally {
  const x = xs.read(from, to);
  const y = ys.read(from, to);
  const isOverloaded = (start: number, end: number): boolean =>
    xs.overloadCount(start, end) + ys.overloadCount(start, end) > 0;
  const mayOverload = isOverloaded(from, to);
  let [lowestRow, highestRow, min, max, xMin, area] = [0, 0, Infinity, -Infinity, Infinity, 0];
  let [hasGap, hasOverload] = [false, false];
  let isInside = xs.at(from - 1) >= range.from && xs.at(from - 1) <= range.to;
  for (let row = 0; row < x.length; row++) {
    const place = x[row];
    // A row with no x is taken to lie where the row before it did.
    if (!Number.isNaN(place)) isInside = place >= range.from && place <= range.to;
    const value = y[row];
    if (!isInside || Number.isNaN(place + value)) {
      hasGap ||= isInside;
      y[row] = NaN;
      continue;
    }
    if (value < min) {
      min = value;
      lowestRow = from + row;
    }
    if (value > max) {
      max = value;
      highestRow = from + row;
    }
    if (place < xMin) xMin = place;
    if (row > 0) area += trapezoid(x, y, row);
    if (mayOverload) hasOverload ||= isOverloaded(from + row, from + row + 1);
  }
  return {
    spread: spreadOf(y, 0, y.length),
    lowest: { value: min, from: lowestRow, to: lowestRow + 1 },
    highest: { value: max, from: highestRow, to: highestRow + 1 },
    xMin,
    area,
    hasGap,
    hasOverload,
  };
}

/** For evenly spaced x and no gap, where the trapezoids add up to the sum of y less half of each end. */
export function evenTally(xs: Samples, ys: Samples, from: number, to: number): Tally {
  const moments = ys.moments(from, to);
  const { count, mean, min, max } = moments;
  const step = (xs.at(to - 1) - xs.at(from)) / Math.max(1, count - 1);
  return {
    spread: asSpread(moments),
    lowest: { value: min, from, to },
    highest: { value: max, from, to },
    xMin: xs.at(from),
    area: step * (mean * count - (ys.at(from) + ys.at(to - 1)) / 2),
    hasGap: false,
    hasOverload: ys.overloadCount(from, to) > 0,
  };
}

/** `areaBetween` is the trapezoid from the first stretch's last row to the second's first. */
export function joinedTally(first: Tally, second: Tally, areaBetween: number): Tally {
  return {
    spread: asSpread(pooled([first.spread, second.spread])),
    lowest: second.lowest.value < first.lowest.value ? second.lowest : first.lowest,
    highest: second.highest.value > first.highest.value ? second.highest : first.highest,
    xMin: Math.min(first.xMin, second.xMin),
    area: first.area + areaBetween + second.area,
    hasGap: first.hasGap || second.hasGap,
    hasOverload: first.hasOverload || second.hasOverload,
  };
}
