import type { NumberStyle } from './NumberText';
import type { Extent, Samples } from './Samples';

export interface Ticks {
  values: number[];
  step: number;
  /** Writes every value with just the digits that tell them apart. */
  style: NumberStyle;
}

const ROUNDING_SLACK = 1e-9;

/** The least of `factors` times a power of ten that is not below `value`. */
export function roundUp(value: number, factors: readonly number[] = [1, 2, 5]): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * (factors.find(factor => factor * power >= value * (1 - ROUNDING_SLACK)) ?? 10);
}

/** Round values that cut a range into at most `mostSteps` steps. */
export function ticksOf({ min, max }: Extent, mostSteps: number): Ticks {
  const step = roundUp((max - min) / Math.max(1, mostSteps));
  const first = Math.ceil(min / step - ROUNDING_SLACK);
  const count = Math.floor(max / step + ROUNDING_SLACK) - first + 1;
  const values = Array.from({ length: count }, (_, index) => (first + index) * step + 0);

  const place = Math.floor(Math.log10(step) + ROUNDING_SLACK);
  const highestPlace = Math.floor(Math.log10(Math.max(Math.abs(min), Math.abs(max), step)) + ROUNDING_SLACK);
  const plain = highestPlace >= -4 && highestPlace < 9;
  return { values, step, style: plain ? { decimals: Math.max(0, -place) } : { digits: highestPlace - place + 1 } };
}

export function isEmpty({ min, max }: Extent): boolean {
  return !(min <= max);
}

export function noExtent(): Extent {
  return { min: Infinity, max: -Infinity };
}

export function reachOf(values: Samples): Extent {
  return values.extent(0, values.length, noExtent());
}

export function unionOf(extents: readonly Extent[]): Extent {
  return extents.reduce(
    (all, { min, max }) => ({ min: Math.min(all.min, min), max: Math.max(all.max, max) }),
    noExtent(),
  );
}

/** Whether float64 can still tell a range's pixels apart. */
export function isDrawable({ min, max }: Extent): boolean {
  const span = max - min;
  return span > Math.max(Math.abs(min), Math.abs(max), 1e-200) * 1e-12 && span < 1e200;
}

/** A range with round ends that holds the data, with `margin` of its span to spare. It does not cross zero just for that. */
export function rangeAround(data: Extent, margin: number, steps = 12): Extent {
  if (isEmpty(data)) return { min: 0, max: 10 };
  const spare = isDrawable(data) ? (data.max - data.min) * margin : Math.abs(data.max) / 10 || 1;
  const min = data.min > 0 ? Math.max(0, data.min - spare) : data.min - spare;
  const max = data.max < 0 ? Math.min(0, data.max + spare) : data.max + spare;
  const step = roundUp((max - min) / steps);
  const range = {
    min: Math.floor(min / step + ROUNDING_SLACK) * step,
    max: Math.ceil(max / step - ROUNDING_SLACK) * step + 0,
  };
  return isDrawable(range) ? range : { min: -1e199, max: 1e199 };
}

/** About `digits` significant digits of the largest value, so that the decimal mark of a reading holds still. */
export function steadyStyle(seen: Extent, digits: number): NumberStyle {
  const largest = isEmpty(seen) ? 1 : Math.max(Math.abs(seen.min), Math.abs(seen.max)) || 1;
  const place = Math.floor(Math.log10(largest));
  return place < -4 || place >= 9 ? { digits } : { decimals: Math.max(0, digits - 1 - place) };
}
