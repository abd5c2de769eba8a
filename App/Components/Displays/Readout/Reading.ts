import type { NumberText } from '../../../Signal/NumberText';
import type { Extent } from '../../../Signal/Samples';
import { isDrawable, isEmpty, rangeAround, steadyStyle } from '../../../Signal/Ticks';
import type { Box, Size } from '../Canvas/Scene';

/** One value on a digits, meter or bar display. */
export interface Reading {
  name: string;
  unit: string;
  /** Which run or row it is from. Empty for a live reading. */
  source: string;
  color: string;
  /** NaN while there is none. */
  value: number;
  /** The reach of the values so far, which sets the scale and the decimal places. */
  seen: Extent;
  range?: Extent;
}

const READING_DIGITS = 4;
const HEADROOM = 1.1;
const NOISE_SHARE = 0.015;

export function readingText({ value, seen }: Reading, numbers: NumberText): string {
  return numbers.format(value, steadyStyle(seen, READING_DIGITS));
}

/** Changes when the readings would look otherwise. On a narrow range, a needle moves by less than the last digit. */
export function stampOf(readings: readonly Reading[], numbers: NumberText): string {
  return readings
    .map(reading => `${reading.source} ${readingText(reading, numbers)} ${reading.range && reading.value}`)
    .join();
}

export function captionOf({ name, source }: Pick<Reading, 'name' | 'source'>): string {
  return source && name ? `${source} · ${name}` : source || name;
}

/** A dial or a bar starts from zero, unless its range is fixed. */
export function scaleOf({ range, seen }: Reading): Extent {
  if (range && isDrawable(range)) return range;
  if (isEmpty(seen)) return rangeAround(seen, 0);
  // Noise about zero does not earn the scale a negative part.
  const min = seen.min > -seen.max * NOISE_SHARE ? 0 : seen.min * HEADROOM;
  return rangeAround({ min, max: Math.max(0, seen.max * HEADROOM) }, 0, 7);
}

/** Where a bar or an arc grows from. Decibels below full scale are negative, yet louder must look larger. */
export function restOf(reading: Reading): number {
  return reading.unit === 'dB' ? scaleOf(reading).min : 0;
}

/** Where a bar or an arc ends. */
export function shownValue(reading: Reading): number {
  return Number.isNaN(reading.value) ? restOf(reading) : reading.value;
}

/** Cuts a display into the grid that gives each of `count` faces, of the given width to height, the most room. */
export function cellsFor(count: number, { width, height }: Size, aspect: number): Box[] {
  const roomWith = (columns: number): number => Math.min(width / columns / aspect, height / Math.ceil(count / columns));
  let columns = 1;
  for (let more = 2; more <= count; more++) if (roomWith(more) > roomWith(columns)) columns = more;

  const cell = { width: width / columns, height: height / Math.ceil(count / columns) };
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns);
    const indent = (columns - Math.min(columns, count - row * columns)) / 2;
    return { ...cell, x: ((index % columns) + indent) * cell.width, y: row * cell.height };
  });
}
