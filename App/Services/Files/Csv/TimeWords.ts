import type { TimeUnit } from '../../../Models/DataImport';
import { quantityOfUnit } from '../../../Signal/Units';
import type { Heading } from './Heading';
import { isKnownUnit, timeUnitOf } from './UnitNames';

const TIME =
  'time|timestamp|zeit|zeitstempel|temps|tiempo|tempo|tijd|tid|aika|čas|czas|idő|timp|zaman|süre|waktu|thời gian|' +
  'время|уақыт|χρόνος|χρονος|זמן|الزمن|الوقت|زمن|وقت|เวลา|时间|時間|時刻|시간';
const DATE = 'date|datetime|datum|fecha|dato|päivämäärä|dátum|tarih|tanggal|ngày|дата|日期|日付|날짜';
const QUALIFIER = 'elapsed|relative|unix|epoch|stamp|utc|and|\\d+';

const TIME_WORD = new RegExp(`(?:^|[ _])(?:${TIME})(?=$|[ _])`, 'i');
const DATE_WORD = new RegExp(`(?:^| )(?:${DATE})(?:$| )`, 'i');
const QUALIFIERS = new RegExp(`(?:^| )(?:${QUALIFIER})(?=$| )`, 'gi');
const PLAIN_NAME = new RegExp(`^(?:(?:${DATE}) )?(?:${TIME}|${DATE})$`, 'i');
/** Newton seconds, siemens and henries, which are times only under a name that says so. */
const TIME_LOOKALIKE = /^(?:Ns|[nµ]?S|H)$/;

function inWords(name: string): string {
  return name
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[\s_./#-]+/g, ' ')
    .replace(/ of day$/i, '')
    .trim();
}

/** A lone letter is more often part of a name, as in "h max". */
function spellsUnit(word: string, index: number): boolean {
  return (word.length > 1 || (index > 0 && word === 's')) && timeUnitOf(word) !== undefined;
}

export function namesDate(name: string): boolean {
  return DATE_WORD.test(inWords(name));
}

/** The unit of a time column, from its heading: "Time (min)", "seconds_elapsed" or "millis". */
export function statedTimeUnit({ name, unit }: Heading): TimeUnit | undefined {
  // Science Journal counts milliseconds under this name, and does not say so.
  if (/^relative_time$/i.test(name) && !unit) return 'ms';
  return timeUnitOf(unit) ?? timeUnitOf(inWords(name).split(' ').find(spellsUnit) ?? '');
}

/**
 * How far a heading says that its column is the time: `plain` for "Time (s)",
 * `partly` for "Fall time (s)" or "t", and `unit` for "Period (s)".
 */
export type TimeClaim = 'plain' | 'partly' | 'unit' | null;

export function timeClaimOf({ name, unit }: Heading): TimeClaim {
  if (quantityOfUnit(unit) !== 'other') return null;
  const inTime = timeUnitOf(unit) !== undefined;
  if (!inTime && !unit.includes(':') && isKnownUnit(unit)) return null;
  const words = inWords(name);
  const parts = words
    .replace(/\(.*\)$/, '')
    .replace(QUALIFIERS, '')
    .trim()
    .split(' ');
  const core = parts.filter((word, index) => !spellsUnit(word, index)).join(' ');
  const hasUnit = inTime || parts.some(spellsUnit);
  const suggestsTime = core === 't' || (core === '' && /elapsed|epoch/i.test(words));
  if (PLAIN_NAME.test(core) || (suggestsTime && hasUnit)) return 'plain';
  // What stands before a colon is a label, as in "Time trial 2: Laps".
  if (TIME_WORD.test(words.replace(/^.*: /, '')) || suggestsTime) return 'partly';
  return (inTime && !TIME_LOOKALIKE.test(unit)) || (core === '' && hasUnit) ? 'unit' : null;
}

/** What is left of "Trial 2 time" without its word for time. Null if it has none. */
export function besideTimeWord(name: string): string | null {
  return TIME_WORD.test(name) ? name.replace(TIME_WORD, '').replace(/^[ _-]+|[ _-]+$/g, '') : null;
}
