export interface Extent {
  min: number;
  max: number;
}

/** A summary of the values in a range, with gaps left out. */
export interface Moments extends Extent {
  count: number;
  mean: number;
  /** Σ(x − mean)² */
  m2: number;
}

/**
 * A column of numbers to read, in which NaN is a gap. Ranges are [from, to).
 * It may grow between two reads, so a reader keeps its own cursor and polls `length`.
 */
export interface Samples {
  readonly length: number;
  /** Changes when a value is corrected or removed, and not when values are appended. */
  readonly revision: number;
  /** Where the last rows change as more arrive, as a slope's do: the length and revision of the rows before those. */
  readonly settled?: Pick<Samples, 'length' | 'revision'>;
  /** NaN outside the series. */
  at(index: number): number;
  /** Copies a range to the start of `into`, or to a new array, and returns the filled part. */
  read(from: number, to: number, into?: Float64Array): Float64Array;
  /** Writes into `out`, so that a frame allocates nothing. A range with no value gives min > max. */
  extent(from: number, to: number, out: Extent): Extent;
  moments(from: number, to: number): Moments;
  gapCount(from: number, to: number): number;
  overloadCount(from: number, to: number): number;
}
