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

/** The part of a level axis between two pixels. */
export function sliceOf(scale: Scale, left: number, right: number): Scale {
  const [from, to] = [Math.max(scale.from, left), Math.min(scale.to, right)];
  return { min: toValue(scale, from), max: toValue(scale, to), from, to };
}

/** Moves a level axis on to a whole device pixel, so that its traces, rules and labels slide in step. */
export function onWholePixels({ min, from, to }: Scale, span: number, density: number): Scale {
  const step = span / ((to - from) * density);
  const start = Math.ceil(min / step) * step;
  return { min: start, max: start + span, from, to };
}

export function isSameScale(one: Scale, other: Scale): boolean {
  return one.min === other.min && one.max === other.max && one.from === other.from && one.to === other.to;
}

export function keyOf({ min, max, from, to }: Scale): string {
  return `${min} ${max} ${from} ${to}`;
}
