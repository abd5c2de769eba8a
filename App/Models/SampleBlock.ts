import type { Precision } from './Run';

export const BLOCK_BITS = 10;
export const BLOCK_SIZE = 1 << BLOCK_BITS;

export type BlockValues = Float32Array | Float64Array;

/** Up to 1024 consecutive values of one series. Only a series' last block is shorter. */
export interface SampleBlock {
  runId: string;
  /** A column's id, or that of a series of times. */
  measurementId: string;
  startIndex: number;
  values: BlockValues;
  /** One bit a value, the lowest first. Null when no value is flagged. */
  overloadFlags: Uint8Array | null;
}

export function newValues(precision: Precision, length: number): BlockValues {
  return precision === 'float32' ? new Float32Array(length) : new Float64Array(length);
}

/** `values` itself, or a copy if it is not an array of floats. */
export function typedValues(values: ArrayLike<number>): BlockValues {
  return values instanceof Float32Array || values instanceof Float64Array ? values : new Float64Array(values);
}

/** Visits the part [start, end) of each block that a range of a series covers. */
export function eachBlockIn(
  from: number,
  to: number,
  visit: (block: number, start: number, end: number) => void,
): void {
  for (let block = Math.max(0, from) >> BLOCK_BITS; from < to && block * BLOCK_SIZE < to; block++) {
    visit(block, Math.max(0, from - block * BLOCK_SIZE), Math.min(BLOCK_SIZE, to - block * BLOCK_SIZE));
  }
}

export function isFlagged(flags: Uint8Array | null | undefined, index: number): boolean {
  return !!flags && (flags[index >> 3] & (1 << (index & 7))) !== 0;
}

/** Sets one bit, in a new bitset if the block had none. */
export function withFlag(flags: Uint8Array | null | undefined, index: number): Uint8Array {
  const bitset = flags ?? new Uint8Array(BLOCK_SIZE / 8);
  bitset[index >> 3] |= 1 << (index & 7);
  return bitset;
}
