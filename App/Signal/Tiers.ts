import type { Precision } from '../Models/Run';
import { type BlockValues, newValues } from '../Models/SampleBlock';
import type { Extent } from './Samples';

const FAN_BITS = 2;
const FAN_MASK = (1 << FAN_BITS) - 1;
const GROWTH = 1.25;

/**
 * The minimum and maximum of each group of samples, then of each four groups, and so on upwards.
 * A tier holds only complete entries, as (min, max) pairs, so cutting it back needs no repair.
 */
export class Tiers {
  groupCount = 0;
  private readonly tiers: BlockValues[] = [];

  constructor(private readonly precision: Precision) {}

  /** Adds the next group. One with no value has min > max. */
  add(groupMin: number, groupMax: number): void {
    let min = groupMin;
    let max = groupMax;
    for (let level = 0, entry = this.groupCount++; ; level++, entry >>= FAN_BITS) {
      const slot = entry * 2;
      let pairs = this.tiers[level];
      if (level === this.tiers.length || slot >= pairs.length) pairs = this.grow(level, entry);
      pairs[slot] = min;
      pairs[slot + 1] = max;
      if ((entry & FAN_MASK) !== FAN_MASK) return;
      for (let sibling = slot - FAN_MASK * 2; sibling < slot; sibling += 2) {
        if (pairs[sibling] < min) min = pairs[sibling];
        if (pairs[sibling + 1] > max) max = pairs[sibling + 1];
      }
    }
  }

  /** Widens `out` to hold the groups [fromGroup, toGroup), reading at most six entries of each tier. */
  widen(fromGroup: number, toGroup: number, out: Extent): void {
    let { min, max } = out;
    for (let level = 0, from = fromGroup, to = toGroup; from < to; level++, from >>= FAN_BITS, to >>= FAN_BITS) {
      const pairs = this.tiers[level];
      while (from < to && (from | to) & FAN_MASK) {
        const slot = (from & FAN_MASK ? from++ : --to) * 2;
        if (pairs[slot] < min) min = pairs[slot];
        if (pairs[slot + 1] > max) max = pairs[slot + 1];
      }
    }
    out.min = min;
    out.max = max;
  }

  private grow(level: number, entries: number): BlockValues {
    const larger = newValues(this.precision, 2 * Math.ceil(entries * GROWTH + FAN_MASK + 1));
    if (level < this.tiers.length) larger.set(this.tiers[level]);
    this.tiers[level] = larger;
    return larger;
  }
}
