import type { Extent, Samples } from './Samples';
import { lowerBound, lowerBoundNear } from './Search';

/** The samples under one pixel column. With no value in it, min > max. */
export interface Bucket extends Extent {
  /** Its samples are [from, to). */
  from: number;
  to: number;
  entryX: number;
  entryY: number;
  hasGap: boolean;
}

/**
 * Sums up a series, whose x ascends, by pixel columns. Bucket k holds k ≤ x / width < k + 1 wherever the view is,
 * so a scrolling trace does not shimmer, and only the buckets that enter the view or grow are worked out.
 */
export class Decimator {
  private readonly buckets: Bucket[] = [];
  private firstKey = 0;
  private width = 0;
  private xRevision = 0;
  private yRevision = 0;
  private length = 0;

  constructor(
    private readonly x: Samples,
    private readonly y: Samples,
  ) {}

  /** The result holds until the next call. */
  summarise(width: number, firstKey: number, count: number): readonly Bucket[] {
    const { x, y } = this;
    const length = Math.min(x.length, y.length);
    const unchanged = width === this.width && x.revision === this.xRevision && y.revision === this.yRevision;
    const passed = firstKey - this.firstKey;
    const reusable = unchanged && length >= this.length && passed >= 0;
    const { buckets } = this;
    if (!reusable) buckets.length = 0;
    else if (passed > 0) buckets.splice(0, passed);
    if (buckets.length > count) buckets.length = count;
    while (buckets.length > 0 && buckets[buckets.length - 1].to >= this.length) buckets.pop();

    const kept = buckets.at(-1);
    let from = kept?.to ?? lowerBound(x, firstKey * width, 0, length);
    const end = lowerBoundNear(x, (firstKey + count) * width, length, from, length);
    const anyGap = y.gapCount(from, end) > 0;
    let usualSize = kept ? kept.to - kept.from : 0;
    for (let key = firstKey + buckets.length; key < firstKey + count && from < end; key++) {
      const to = lowerBoundNear(x, (key + 1) * width, from + usualSize, from, end);
      buckets.push(this.bucketOf(from, to, anyGap));
      usualSize = to - from;
      from = to;
    }

    this.firstKey = firstKey;
    this.width = width;
    this.xRevision = x.revision;
    this.yRevision = y.revision;
    this.length = length;
    return buckets;
  }

  private bucketOf(from: number, to: number, anyGap: boolean): Bucket {
    const { x, y } = this;
    const hasGap = anyGap && y.gapCount(from, to) > 0;
    const { min, max } = y.extent(from, to, scratch);
    return { min, max, from, to, entryX: x.at(from), entryY: y.at(from), hasGap };
  }
}

const scratch: Extent = { min: Infinity, max: -Infinity };
