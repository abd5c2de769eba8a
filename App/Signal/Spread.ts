import type { BlockValues } from '../Models/SampleBlock';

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

/** Leaves gaps out. */
export function spreadOf(values: BlockValues, from: number, to: number): Spread {
  let count = 0;
  let total = 0;
  for (let index = from; index < to; index++) {
    const value = values[index];
    // Only NaN differs from itself, and without a JIT this test costs far less than a call.
    if (value !== value) continue;
    total += value;
    count++;
  }
  const pivot = count > 0 ? total / count : 0;
  let sum = 0;
  let squares = 0;
  for (let index = from; index < to; index++) {
    const deviation = values[index] - pivot;
    if (deviation !== deviation) continue;
    sum += deviation;
    squares += deviation * deviation;
  }
  return { count, pivot, sum, squares };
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
