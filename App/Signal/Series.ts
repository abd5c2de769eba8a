import { type Measurement, NO_LIMIT } from '../Models/Measurement';
import type { Precision } from '../Models/Run';
import {
  BLOCK_BITS,
  type BlockValues,
  eachBlockIn,
  newValues,
  type SampleBlock,
  typedValues,
} from '../Models/SampleBlock';
import { OverloadFlags } from './OverloadFlags';
import type { Extent, Moments, Samples } from './Samples';
import { pooled, type Spread, spreadOf } from './Spread';
import { Tiers } from './Tiers';
import type { Conversion } from './Units';

// Local copies, because a bundler may turn each use of an import into a property look-up.
const BITS = BLOCK_BITS;
const SIZE = 1 << BITS;
const MASK = SIZE - 1;
/** `summarize` spells out a group of this size. */
const GROUP_BITS = 4;
const GROUP_SIZE = 1 << GROUP_BITS;

const LARGEST_FLOAT32 = NO_LIMIT;
const LOWEST_FLOAT32 = -NO_LIMIT;

type Limits = Pick<Measurement, 'minValid' | 'maxValid'>;
type Block = Pick<SampleBlock, 'startIndex' | 'values' | 'overloadFlags'>;

/**
 * A growing column of finite numbers and gaps, in blocks of 1024. Min/max tiers and each full
 * block's sums are built as values arrive, so a range's summary never reads the whole range.
 */
export class Series implements Samples {
  length = 0;
  revision = 0;
  private readonly blocks: BlockValues[] = [];
  private readonly spreads: Spread[] = [];
  private readonly flags = new OverloadFlags();
  private readonly tiers: Tiers;
  /** No complete group has a gap at or after this index. */
  private gapsEnd = 0;

  constructor(readonly precision: Precision) {
    this.tiers = new Tiers(precision);
  }

  push(value: number): void {
    this.openBlock()[this.length++ & MASK] = value;
    this.summarize();
  }

  /** Appends the corrected values, flagged by the sensor's own. The limits themselves are in range, and so is a gap. */
  record(ownValues: ArrayLike<number>, { scale, offset }: Conversion, { minValid, maxValid }: Limits): void {
    const start = this.length;
    const end = start + ownValues.length;
    for (let index = start; index < end;) {
      const values = this.openBlock();
      do {
        const ownValue = ownValues[index - start];
        const value = ownValue * scale + offset;
        values[index & MASK] = value > LARGEST_FLOAT32 || value < LOWEST_FLOAT32 ? NaN : value;
        if (ownValue < minValid || ownValue > maxValid) this.flags.add(index);
      } while (++index < end && index & MASK);
      this.length = index;
      if (index >> GROUP_BITS > this.tiers.groupCount) this.summarize();
    }
  }

  /** `overloadFlags` has one bit for each of `values`. */
  append(values: ArrayLike<number>, overloadFlags?: Uint8Array | null): void {
    const start = this.length;
    const source = typedValues(values);
    for (let done = 0; done < source.length; done = this.length - start) {
      const offset = this.length & MASK;
      const part = source.subarray(done, done + SIZE - offset);
      this.openBlock().set(part, offset);
      this.length += part.length;
      this.summarize();
    }
    this.flags.addAll(start, source.length, overloadFlags);
  }

  /** Puts a stored block in place of all from its start on. A full one is taken over, not copied. */
  adopt({ startIndex, values, overloadFlags }: Block): void {
    this.truncate(startIndex);
    const fits = values.length === SIZE && values instanceof Float32Array === (this.precision === 'float32');
    if (!fits || this.length !== this.blocks.length << BITS) return this.append(values, overloadFlags);
    this.flags.addAll(this.length, SIZE, overloadFlags);
    this.blocks.push(values);
    this.length += SIZE;
    this.summarize();
  }

  /** Appends a gap that ends at `length`. A series already that long stays as it is. */
  skipTo(length: number): void {
    while (this.length < length) this.append(new Float32Array(Math.min(SIZE, length - this.length)).fill(NaN));
  }

  flagOverload(index: number): void {
    this.flags.add(index);
  }

  isOverloaded(index: number): boolean {
    return this.flags.has(index);
  }

  truncate(length: number): void {
    if (length >= this.length) return;
    this.flags.truncate(length);
    this.length = length;
    this.blocks.length = (length + MASK) >> BITS;
    this.spreads.length = length >> BITS;
    this.tiers.groupCount = length >> GROUP_BITS;
    this.revision++;
  }

  /** Corrects one value. Like `remove`, it rebuilds all that follows, so it suits typed tables only. */
  set(index: number, value: number): void {
    this.skipTo(index + 1);
    this.splice(index, [value]);
  }

  remove(index: number): void {
    this.splice(index, []);
  }

  at(index: number): number {
    return index >= 0 && index < this.length ? this.blocks[index >> BITS][index & MASK] : NaN;
  }

  /** What lies outside the series reads as a gap. */
  read(from: number, to: number, into?: Float64Array): Float64Array {
    const count = Math.max(0, to - from);
    const target = into ? into.subarray(0, count) : new Float64Array(count);
    if (from < 0 || to > this.length) target.fill(NaN);
    eachBlockIn(from, Math.min(to, this.length), (block, start, end) => {
      target.set(this.blocks[block].subarray(start, end), (block << BITS) + start - from);
    });
    return target;
  }

  /** A copy of the block that holds `index`. */
  blockAt(index: number): Block {
    const startIndex = index & ~MASK;
    const values = this.blocks[index >> BITS].slice(0, this.length - startIndex);
    return { startIndex, values, overloadFlags: this.flags.copyOfBlock(index >> BITS) };
  }

  extent(from: number, to: number, bounds: Extent): Extent {
    const start = from > 0 ? from : 0;
    const end = to < this.length ? to : this.length;
    bounds.min = Infinity;
    bounds.max = -Infinity;
    if (start >= end) return bounds;
    const firstGroup = (start + GROUP_SIZE - 1) >> GROUP_BITS;
    const lastGroup = end >> GROUP_BITS;
    if (firstGroup >= lastGroup && start >> BITS === (end - 1) >> BITS) return this.scan(start, end, bounds);
    this.tiers.widen(firstGroup, lastGroup, bounds);
    this.scan(start, firstGroup << GROUP_BITS, bounds);
    return this.scan(lastGroup << GROUP_BITS, end, bounds);
  }

  moments(from: number, to: number): Moments {
    const { min, max } = this.extent(from, to, { min: Infinity, max: -Infinity });
    const { count, mean, m2 } = pooled(this.spreadsOf(Math.max(0, from), Math.min(this.length, to)));
    return min === max ? { count, mean: min, m2: 0, min, max } : { count, mean, m2, min, max };
  }

  gapCount(from: number, to: number): number {
    const end = to < this.length ? to : this.length;
    const earliest = from < this.gapsEnd ? 0 : this.length & -GROUP_SIZE;
    let gaps = 0;
    for (let index = from > earliest ? from : earliest; index < end;) {
      const block = index >> BITS;
      const stop = Math.min(end, (block + 1) << BITS);
      const valid = block < this.spreads.length ? this.spreads[block].count : 0;
      if (stop - index === SIZE) gaps += SIZE - valid;
      else if (valid < SIZE) {
        const values = this.blocks[block];
        for (let at = index & MASK, last = at + stop - index; at < last; at++) {
          const value = values[at];
          if (value !== value) gaps++;
        }
      }
      index = stop;
    }
    return gaps;
  }

  overloadCount(from: number, to: number): number {
    return this.flags.count(from, Math.min(to, this.length));
  }

  overloadedIndices(from: number, to: number): number[] {
    return this.flags.indices(from, Math.min(to, this.length));
  }

  private spreadsOf(from: number, to: number): Spread[] {
    if (from >= to) return [];
    const headEnd = Math.min(to, (from + MASK) & ~MASK);
    const tailStart = Math.max(headEnd, to & ~MASK);
    const parts = this.spreads.slice(headEnd >> BITS, tailStart >> BITS);
    const addPart = (block: number, start: number, end: number): void => {
      parts.push(spreadOf(this.blocks[block], start, end));
    };
    eachBlockIn(from, headEnd, addPart);
    eachBlockIn(tailStart, to, addPart);
    return parts;
  }

  /** Widens `bounds` by a range that lies within one block. */
  private scan(from: number, to: number, bounds: Extent): Extent {
    if (from === to) return bounds;
    const values = this.blocks[from >> BITS];
    let { min, max } = bounds;
    for (let index = from & MASK, end = index + to - from; index < end; index++) {
      const value = values[index];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    bounds.min = min;
    bounds.max = max;
    return bounds;
  }

  private openBlock(): BlockValues {
    if (this.length >> BITS === this.blocks.length) this.blocks.push(newValues(this.precision, SIZE));
    return this.blocks[this.length >> BITS];
  }

  private summarize(): void {
    const { tiers, length } = this;
    const values = this.blocks[(length - 1) >> BITS];
    for (let start = tiers.groupCount << GROUP_BITS; start + GROUP_SIZE <= length; start += GROUP_SIZE) {
      const at = start & MASK;
      // prettier-ignore
      const a = values[at], b = values[at + 1], c = values[at + 2], d = values[at + 3],
        e = values[at + 4], f = values[at + 5], g = values[at + 6], h = values[at + 7],
        i = values[at + 8], j = values[at + 9], k = values[at + 10], l = values[at + 11],
        m = values[at + 12], n = values[at + 13], o = values[at + 14], p = values[at + 15];
      let min = Math.min(a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p);
      let max = Math.max(a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p);
      // On noise, those two are faster than comparisons, but a gap makes them NaN.
      if (min !== min) {
        this.gapsEnd = start + GROUP_SIZE;
        ({ min, max } = this.scan(start, this.gapsEnd, { min: Infinity, max: -Infinity }));
      }
      tiers.add(min, max);
    }
    const block = this.spreads.length;
    if (block < this.length >> BITS) this.spreads.push(spreadOf(this.blocks[block], 0, SIZE));
  }

  private splice(index: number, inserted: number[]): void {
    const rest = this.read(index + 1, this.length);
    const flagged = this.overloadedIndices(index + 1, this.length);
    this.truncate(index);
    this.append(inserted);
    this.append(rest);
    flagged.forEach(old => this.flagOverload(old + inserted.length - 1));
  }
}
