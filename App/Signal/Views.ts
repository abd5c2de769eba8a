import type { Precision } from '../Models/Run';
import type { Extent, Moments, Samples } from './Samples';
import { Series } from './Series';
import type { Conversion } from './Units';

export function seriesOf(values: ArrayLike<number>, precision: Precision = 'float64'): Series {
  const series = new Series(precision);
  series.append(values);
  return series;
}

class EvenTime implements Samples {
  readonly revision = 0;

  constructor(
    private readonly source: { readonly length: number },
    private readonly rateHz: number,
    private readonly first: number,
  ) {}

  get length(): number {
    return this.source.length;
  }

  at(index: number): number {
    return index >= 0 && index < this.source.length ? this.first + index / this.rateHz : NaN;
  }

  read(from: number, to: number, into?: Float64Array): Float64Array {
    const { first, rateHz, length } = this;
    const count = Math.max(0, to - from);
    const target = into ? into.subarray(0, count) : new Float64Array(count);
    for (let index = from; index < to; index++) {
      target[index - from] = index >= 0 && index < length ? first + index / rateHz : NaN;
    }
    return target;
  }

  extent(from: number, to: number, out: Extent): Extent {
    const start = Math.max(0, from);
    const end = Math.min(this.length, to);
    out.min = start < end ? this.at(start) : Infinity;
    out.max = start < end ? this.at(end - 1) : -Infinity;
    return out;
  }

  moments(from: number, to: number): Moments {
    const { min, max } = this.extent(from, to, { min: Infinity, max: -Infinity });
    const count = Math.max(0, Math.min(this.length, to) - Math.max(0, from));
    return { count, min, max, mean: (min + max) / 2, m2: (count ** 3 - count) / 12 / this.rateHz ** 2 };
  }

  gapCount(): number {
    return 0;
  }

  overloadCount(): number {
    return 0;
  }
}

/** first + index / rateHz for each value of `source`, growing with it. Row numbers are `evenTime(source, 1, 1)`. */
export function evenTime(source: { readonly length: number }, rateHz: number, first = 0): Samples {
  return new EvenTime(source, rateHz, first);
}

class Converted implements Samples {
  constructor(
    protected readonly source: Samples,
    private readonly scale: number,
    private readonly offset: number,
  ) {}

  get length(): number {
    return this.source.length;
  }

  get revision(): number {
    return this.source.revision;
  }

  get settled(): Samples['settled'] {
    return this.source.settled;
  }

  at(index: number): number {
    return this.source.at(index) * this.scale + this.offset;
  }

  read(from: number, to: number, into?: Float64Array): Float64Array {
    const { scale, offset } = this;
    const values = this.source.read(from, to, into);
    for (let index = 0, end = values.length; index < end; index++) values[index] = values[index] * scale + offset;
    return values;
  }

  extent(from: number, to: number, out: Extent): Extent {
    return this.convertEnds(this.source.extent(from, to, out));
  }

  moments(from: number, to: number): Moments {
    const { count, mean, m2, min, max } = this.source.moments(from, to);
    const ends = this.convertEnds({ min, max });
    return { ...ends, count, mean: mean * this.scale + this.offset, m2: m2 * this.scale ** 2 };
  }

  gapCount(from: number, to: number): number {
    return this.source.gapCount(from, to);
  }

  overloadCount(from: number, to: number): number {
    return this.source.overloadCount(from, to);
  }

  private convertEnds(extent: Extent): Extent {
    const { min, max } = extent;
    if (min > max) return extent;
    extent.min = (this.scale < 0 ? max : min) * this.scale + this.offset;
    extent.max = (this.scale < 0 ? min : max) * this.scale + this.offset;
    return extent;
  }
}

class HeldBack extends Converted {
  constructor(
    source: Samples,
    private readonly mostRows: number,
  ) {
    super(source, 1, 0);
  }

  override get length(): number {
    return (this.shown() ?? this.source).length;
  }

  override get revision(): number {
    // The two kinds of revision are counted apart, and must not pass for each other.
    return this.shown()?.revision ?? -1 - this.source.revision;
  }

  override at(index: number): number {
    return index < this.length ? super.at(index) : NaN;
  }

  private shown(): Samples['settled'] {
    const { length, settled } = this.source;
    return settled && length - settled.length <= this.mostRows ? settled : undefined;
  }
}

/** `source` without the last rows that will still change, unless there are more than `mostRows` of them. */
export function settledPart(source: Samples, mostRows: number): Samples {
  return mostRows >= 1 && source.settled ? new HeldBack(source, mostRows) : source;
}

/** `source` in another unit, with nothing copied. */
export function converted(source: Samples, { scale, offset }: Conversion): Samples {
  return scale === 1 && offset === 0 ? source : new Converted(source, scale, offset);
}

export function isEvenTime(samples: Samples): boolean {
  return samples instanceof EvenTime;
}
