import { parse } from 'date-fns/parse';

import type { Answer } from '../../../Models/DataImport';
import { inAscii } from '../../../Signal/NumberText';

export type DateOrder = Answer<'dateOrder'>;

/** `stopwatch` is "12:30.5". `shortClock` is "12:30", read as hours and minutes though it may be minutes and seconds. */
export type DateKind = 'date' | 'dateTime' | 'clock' | 'shortClock' | 'stopwatch';

export interface DateCell {
  kind: DateKind;
  /** Milliseconds since 1970, or since midnight. A time with no zone is taken as UTC, so that it reads the same anywhere. */
  value: number;
  /** The order that the cell can only be in. */
  order?: DateOrder;
  /** True of "1/2/2024", which `value` holds with the month first. */
  doubtful?: boolean;
  /** True of "25-03-01", which `value` holds with the year last. */
  yearMayLead?: boolean;
}

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE =
  /^(?:[a-z]{3,9},? )??(\d{1,4}|[a-z]{3,9})([-/. 年]) ?(\d\d?|[a-z]{3,9})[-/., 月] ?(\d{4}|\d\d?)[.日]?(?:$|[T_ ,]+)/i;
const CLOCK =
  /^(\d{1,4})[:.]([0-5]\d)(?::([0-5]\d))?(?:([.,:])(\d{1,9}))? ?(?:([ap])\.? ?m\.?)? ?(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;

function dayFrom(text: string, format: string): number {
  const day = parse(text, format, new Date());
  return Date.UTC(day.getFullYear(), day.getMonth(), day.getDate());
}

function readDay([, first = '', separator, second = '', third = '']: RegExpExecArray): DateCell {
  const text = `${first} ${second} ${third}`;
  const year = third.length === 4 ? 'yyyy' : 'yy';
  const kind = 'date';
  if (/\D/.test(first)) return { kind, value: dayFrom(text, `MMMM d ${year}`) };
  const month = /\D/.test(second) ? 'MMMM' : 'M';
  if (first.length === 4) return { kind, value: dayFrom(text, `yyyy ${month} d`) };
  if (separator === '年') return { kind, value: dayFrom(text, 'yy M d') };
  const yearMayLead = /^\d\d \d+ \d\d?$/.test(text) && !Number.isNaN(dayFrom(text, 'yy M d'));
  const dayFirst = dayFrom(text, `d ${month} ${year}`);
  if (month === 'MMMM' || separator === '.') return { kind, value: dayFirst, yearMayLead };
  const monthFirst = dayFrom(text, `M d ${year}`);
  if (Number.isNaN(monthFirst)) return { kind, value: dayFirst, order: 'dayFirst', yearMayLead };
  if (Number.isNaN(dayFirst)) return { kind, value: monthFirst, order: 'monthFirst' };
  return { kind, value: monthFirst, doubtful: dayFirst !== monthFirst, yearMayLead };
}

const KNOWN_DAYS_LIMIT = 1000;
/** A log repeats its date on every row, and parsing one is slow. */
const knownDays = new Map<string, DateCell>();

function rememberedDay(match: RegExpExecArray): DateCell {
  const day = knownDays.get(match[0]) ?? readDay(match);
  if (knownDays.size >= KNOWN_DAYS_LIMIT) knownDays.clear();
  knownDays.set(match[0], day);
  return day;
}

function readClock(text: string): DateCell | null {
  const [, first, second, third, separator, digits, half, sign, zoneHours = 0, zoneMinutes = 0] =
    CLOCK.exec(text) ?? [];
  if (first === undefined) return null;
  // After a third colon comes a count of milliseconds, not a decimal fraction.
  const fraction = digits ? Number(`0.${separator === ':' ? digits.padStart(3, '0') : digits}e3`) : 0;
  if (digits && !third)
    return { kind: 'stopwatch', value: Number(first) * MINUTE_MS + Number(second) * 1000 + fraction };
  const hours = half ? (Number(first) % 12) + (/p/i.test(half) ? 12 : 0) : Number(first);
  const zone = (Number(zoneHours) * HOUR_MS + Number(zoneMinutes) * MINUTE_MS) * (sign === '-' ? -1 : 1);
  return {
    kind: third || half ? 'clock' : 'shortClock',
    value: hours * HOUR_MS + Number(second) * MINUTE_MS + Number(third ?? 0) * 1000 + fraction - zone,
  };
}

/** Reads a trimmed cell as a date, a clock time or both. */
export function readDate(typed: string): DateCell | null {
  const text = inAscii(typed);
  const match = DATE.exec(text);
  if (!match) return text.includes(':') ? readClock(text) : null;
  const day = rememberedDay(match);
  if (Number.isNaN(day.value)) return null;
  if (match[0].length === text.length) return day;
  // Finnish, Danish and Indonesian clocks are written 12.30.45.
  const clock = readClock(text.slice(match[0].length).replace(/^(\d+)\.(\d\d)\./, '$1:$2:'));
  const { order, doubtful, yearMayLead } = day;
  return clock && { kind: 'dateTime', value: day.value + clock.value, order, doubtful, yearMayLead };
}

export function swapDayAndMonth(value: number): number {
  const read = new Date(value);
  const swapped = new Date(value);
  return swapped.setUTCMonth(read.getUTCDate() - 1, read.getUTCMonth() + 1);
}

export function swapDayAndYear(value: number): number {
  const read = new Date(value);
  return read.setUTCFullYear(2000 + read.getUTCDate(), read.getUTCMonth(), read.getUTCFullYear() % 100);
}
