import type { TimeUnit } from '../../../Models/DataImport';
import { DAY_MS, HOUR_MS } from './DateCell';
import type { Field } from './Fields';
import type { Findings } from './Findings';
import { namesDate, statedTimeUnit } from './TimeWords';

/** A column read as time. */
export interface Clock {
  field: Field;
  /** Null for dates and clock times, which state their own. */
  unit: TimeUnit | null;
  /** By row, with NaN where a row has no time. */
  seconds: Float64Array;
  /** For a column of instants, the instant in seconds that `seconds` counts from. */
  origin?: number;
}

/** Seconds as a fraction, because dividing by 1000 is exact where multiplying by 0.001 is not. */
const SECONDS: Record<TimeUnit, readonly [times: number, over: number]> = {
  ns: [1, 1e9],
  µs: [1, 1e6],
  ms: [1, 1e3],
  s: [1, 1],
  min: [60, 1],
  h: [3600, 1],
  d: [86_400, 1],
};

/** Unix time from 1990 to 2100. */
const EPOCH_SECONDS = { from: 6.3e8, to: 4.1e9 };
/** The day number that spreadsheets give to 1 January 1970. */
const SPREADSHEET_EPOCH_DAY = 25_569;

export function isInstant(seconds: number): boolean {
  return seconds > EPOCH_SECONDS.from && seconds < EPOCH_SECONDS.to;
}

export function inSeconds(value: number, unit: TimeUnit): number {
  return (value * SECONDS[unit][0]) / SECONDS[unit][1];
}

export function firstOf(values: Float64Array): number {
  return values.find(value => !Number.isNaN(value)) ?? NaN;
}

function instantOf(value: number, unit: TimeUnit): number {
  return inSeconds(unit === 'd' ? value - SPREADSHEET_EPOCH_DAY : value, unit);
}

/** The unit of a column of numbers that are instants: Unix time, or a spreadsheet's day numbers. */
export function instantUnitOf(field: Field): TimeUnit | undefined {
  const first = firstOf(field.read());
  const stated = statedTimeUnit(field);
  const likely: TimeUnit[] = namesDate(field.name) ? ['d', 's', 'ms', 'µs', 'ns'] : ['s', 'ms', 'µs', 'ns'];
  return (stated ? [stated] : likely).find(unit => isInstant(instantOf(first, unit)));
}

/** The rows at which the values fall. */
export function fallsIn(values: Float64Array, limit: number): number[] {
  const rows: number[] = [];
  let last = -Infinity;
  for (let row = 0; row < values.length; row++) {
    const value = values[row];
    if (value < last && rows.push(row) >= limit) break;
    if (!Number.isNaN(value)) last = value;
  }
  return rows;
}

/** A clock that goes from late in its period to early in it has passed midnight, or the hour. */
function unwrapped(values: Float64Array, period: number): Float64Array {
  let turns = 0;
  let last = NaN;
  return values.map(value => {
    if (last < period && last - value > period * 0.75) turns++;
    if (!Number.isNaN(value)) last = value;
    return value + turns * period;
  });
}

function millisecondsOf(field: Field, day: Field | undefined): Float64Array {
  const values = field.read();
  if (field.kind === 'date' || field.kind === 'dateTime') return values;
  if (field.kind === 'stopwatch') return unwrapped(values, HOUR_MS);
  if (!day) return unwrapped(values, DAY_MS);
  const days = day.read();
  // People write the date only on the first row of each day.
  let today = firstOf(days);
  return values.map((value, row) => value + (today = days[row] || today));
}

function counted(values: Float64Array, from: number, unit: TimeUnit): Float64Array {
  if (from === 0 && unit === 's') return values;
  const [times, over] = SECONDS[unit];
  const seconds = new Float64Array(values.length);
  for (let row = 0; row < values.length; row++) seconds[row] = ((values[row] - from) * times) / over;
  return seconds;
}

/** An instant's fraction has few digits left: Unix seconds hold microseconds, and day numbers milliseconds. */
function sinceInstant(values: Float64Array, from: number, unit: TimeUnit): Float64Array {
  const seconds = counted(values, from, unit);
  if (unit !== 's' && unit !== 'd') return seconds;
  const perSecond = unit === 's' ? 1e6 : 1e3;
  for (let row = 0; row < seconds.length; row++) seconds[row] = Math.round(seconds[row] * perSecond) / perSecond;
  return seconds;
}

/** `day` is the run's column of dates, if it has one, which a time of day is added to. */
export function clockOf(field: Field, day: Field | undefined, findings: Findings): Clock {
  if (field.kind !== 'number') {
    const values = millisecondsOf(field, day);
    const first = firstOf(values);
    return { field, unit: null, seconds: counted(values, first, 'ms'), origin: first / 1000 };
  }
  const known = findings.choices.timeUnits?.[field.key] ?? instantUnitOf(field) ?? statedTimeUnit(field);
  if (!known) findings.note('importNotes.secondsAssumed', { column: field.name });
  const unit = known ?? 's';
  const values = field.read();
  const first = firstOf(values);
  const origin = instantOf(first, unit);
  return isInstant(origin)
    ? { field, unit, seconds: sinceInstant(values, first, unit), origin }
    : { field, unit, seconds: counted(values, 0, unit) };
}
