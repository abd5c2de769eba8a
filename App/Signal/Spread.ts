import { BLOCK_SIZE, type BlockValues } from '../Models/SampleBlock';

/**
 * Some values, as their sums about a pivot near their mean. Sums about zero would lose
 * every digit of a small spread on a large offset, such as 10000000.1 ± 0.1.
 */
export interface Spread {
  count: number;
  pivot: number;
  /** Σ(x − pivot) */
  sum: number;
  /** Σ(x − pivot)² */
  squares: number;
}

/** Sums of float32 values have digits to spare, so the mean of a few is near enough for their pivot. */
const PIVOT_SAMPLES = 32;

function gaplessSpread(values: BlockValues, from: number, to: number): Spread {
  const count = to - from;
  const stride = values instanceof Float32Array ? Math.ceil(count / PIVOT_SAMPLES) : 1;
  let total = 0;
  for (let index = from; index < to; index += stride) total += values[index];
  const pivot = count > 0 ? total / Math.ceil(count / stride) : 0;
  let sum = 0;
  let squares = 0;
  // Two at a time, which halves the chain of additions that each wait for the one before.
  for (let index = from; index < to; index += 2) {
    const first = values[index] - pivot;
    const second = index + 1 < to ? values[index + 1] - pivot : 0;
    sum += first + second;
    squares += first * first + second * second;
  }
  return { count, pivot, sum, squares };
}

const present = new Float64Array(BLOCK_SIZE);

/** For part of one block, with gaps left out. Gaps are rare, so it looks for them only when a sum shows one. */
export function spreadOf(values: BlockValues, from: number, to: number): Spread {
  const spread = gaplessSpread(values, from, to);
  if (!Number.isNaN(spread.sum)) return spread;
  let count = 0;
  for (let index = from; index < to; index++) {
    const value = values[index];
    // Only NaN differs from itself, and without a JIT this test costs far less than a call.
    if (value === value) present[count++] = value;
  }
  return gaplessSpread(present, 0, count);
}

/** The count, mean and Σ(x − mean)² of all the parts together. With no value, the mean is NaN. */
export function pooled(parts: readonly Spread[]): { count: number; mean: number; m2: number } {
  let count = 0;
  let total = 0;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    count += part.count;
    total += part.count * part.pivot;
  }
  if (count === 0) return { count, mean: NaN, m2: 0 };
  const pivot = total / count;
  let sum = 0;
  let squares = 0;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    const shift = part.pivot - pivot;
    const shiftedSum = part.sum + part.count * shift;
    sum += shiftedSum;
    squares += part.squares + shift * (part.sum + shiftedSum);
  }
  return { count, mean: pivot + sum / count, m2: Math.max(0, squares - (sum * sum) / count) };
}
