import type { Extent } from '../../../Signal/Samples';

/** An axis as drawn: `min` lies at the pixel `from`, and `max` at the pixel `to`. */
export interface Scale extends Extent {
  from: number;
  to: number;
}

export function toPixel({ min, max, from, to }: Scale, value: number): number {
  return from + ((value - min) / (max - min)) * (to - from);
}

export function toValue({ min, max, from, to }: Scale, pixel: number): number {
  return min + ((pixel - from) / (to - from)) * (max - min);
}

export function keyOf({ min, max, from, to }: Scale): string {
  return `${min} ${max} ${from} ${to}`;
}
