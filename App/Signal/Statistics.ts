import { BLOCK_SIZE } from '../Models/SampleBlock';
import { trapezoid } from './Calculus';
import { type Range, withSlack } from './Points';
import type { Samples } from './Samples';
import { lowerBound } from './Search';
import { pooled } from './Spread';
import { evenTally, type Extreme, joinedTally, scannedTally, type Tally } from './Tally';
import { isEvenTime } from './Views';
import type { Work } from './Work';

/** A figure is null where the range has too few samples for it. */
export interface Statistics {
  count: number;
  min: number | null;
  max: number | null;
  mean: number | null;
  sd: number | null;
  area: number | null;
  /** The least x of the samples counted. */
  xMin: number | null;
  /** The x of the first minimum and of the first maximum. */
  minAt: number | null;
  maxAt: number | null;
  hasGap: boolean;
  hasOverload: boolean;
}

interface Memory {
  revision: number;
  /** By `from + to`, which differs for every aligned stretch. */
  tallies: Map<number, Tally>;
}

const memories = new WeakMap<Samples, WeakMap<Samples, Memory>>();

/** The tallies of stretches that lay wholly inside an earlier range, so that a drag reads only the range's ends. */
function rememberedTallies(xs: Samples, ys: Samples): Memory['tallies'] {
  const byX = memories.get(ys) ?? new WeakMap<Samples, Memory>();
  const revision = xs.revision + ys.revision;
  const old = byX.get(xs);
  const memory = old?.revision === revision ? old : { revision, tallies: new Map<number, Tally>() };
  memories.set(ys, byX.set(xs, memory));
  return memory.tallies;
}

/** The roundest row within a stretch. Cutting there gives every range the same inner stretches. */
function roundestRow(from: number, to: number): number {
  const bit = 31 - Math.clz32(from ^ (to - 1));
  return ((to - 1) >> bit) << bit;
}

function* tallyOf(xs: Samples, ys: Samples, range: Range): Work<Tally> {
  const rows = Math.min(xs.length, ys.length);
  const isEven = isEvenTime(xs);
  const remembered = rememberedTallies(xs, ys);
  const nothing = scannedTally(xs, ys, 0, 0, range);
  const seen = { min: 0, max: 0 };

  function areaInto(row: number): number {
    const x = xs.read(row - 1, row + 1);
    return x.every(place => place >= range.from && place <= range.to) ? trapezoid(x, ys.read(row - 1, row + 1), 1) : 0;
  }

  function* tally(from: number, to: number): Work<Tally> {
    const { min, max } = xs.extent(from, to, seen);
    if (min <= max && (min > range.to || max < range.from)) return nothing;
    const size = to - from;
    const isMemorable =
      min >= range.from && max <= range.to && size >= BLOCK_SIZE && ((from | size) & (size - 1)) === 0;
    let result = isMemorable ? remembered.get(from + to) : undefined;
    if (result) return result;
    if (isEven && ys.gapCount(from, to) === 0) return evenTally(xs, ys, from, to);
    if (size <= BLOCK_SIZE) {
      result = scannedTally(xs, ys, from, to, range);
      yield to / rows;
    } else {
      const middle = roundestRow(from, to);
      result = joinedTally(yield* tally(from, middle), yield* tally(middle, to), areaInto(middle));
    }
    if (isMemorable) remembered.set(from + to, result);
    return result;
  }

  const first = isEven ? lowerBound(xs, range.from, 0, rows) : 0;
  const last = isEven ? lowerBound(xs, range.to, 0, rows) : rows;
  const end = last < rows && xs.at(last) === range.to ? last + 1 : last;
  return first < end ? yield* tally(first, end) : nothing;
}

function firstRowOf(ys: Samples, { value, from, to }: Extreme): number {
  const seen = { min: 0, max: 0 };
  let [start, end] = [from, to];
  while (end - start > 1) {
    const middle = roundestRow(start, end);
    ys.extent(start, middle, seen);
    if (seen.min === value || seen.max === value) end = middle;
    else start = middle;
  }
  return start;
}

/** The statistics of the samples whose x is in a range. x may be uneven or unsorted. */
export function* statisticsOf(xs: Samples, ys: Samples, range: Range): Work<Statistics> {
  const { spread, lowest, highest, xMin, area, hasGap, hasOverload } = yield* tallyOf(xs, ys, withSlack(range));
  const { count, mean, m2 } = pooled([spread]);
  const given = (least: number, figure: number): number | null => (count >= least ? figure : null);
  return {
    count,
    min: given(1, lowest.value),
    max: given(1, highest.value),
    mean: given(1, lowest.value === highest.value ? lowest.value : mean),
    sd: given(2, lowest.value === highest.value ? 0 : Math.sqrt(m2 / (count - 1))),
    area: given(2, area),
    xMin: given(1, xMin),
    minAt: given(1, xs.at(firstRowOf(ys, lowest))),
    maxAt: given(1, xs.at(firstRowOf(ys, highest))),
    hasGap,
    hasOverload,
  };
}
