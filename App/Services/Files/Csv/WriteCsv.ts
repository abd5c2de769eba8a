import Papa from 'papaparse';

import { clamp } from '../../../Models/Clamp';
import type { Append } from '../../../Platform/Documents/DocumentsPort';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { Samples } from '../../../Signal/Samples';
import { pacer, type WorkControl } from '../../../Signal/Work';
import type { CsvLocale, RunColumns } from '../Files';
import { shapeOf } from './Cell';
import { groupBy } from './GroupBy';
import { readHeading } from './Heading';
import { readNumber } from './NumberCell';
import { labelRuns } from './RunLabels';
import { timeClaimOf } from './TimeWords';

interface CsvColumn {
  heading: string;
  values: Pick<Samples, 'read'>;
  length: number;
  tidy: (value: number) => number;
}

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const BATCH_CELLS = 1 << 13;
const APPEND_LENGTH = 1 << 19;
/** The powers of ten that a float64 holds exactly. */
const POWERS_OF_TEN = Array.from({ length: 23 }, (_unused, power) => Number(`1e${power}`));
const EMPTY_COLUMN: CsvColumn = { heading: '', values: { read: () => new Float64Array(0) }, length: 0, tidy: exactly };

function rounded(value: number, digits: number): number {
  const scale = POWERS_OF_TEN[digits - 1 - Math.floor(Math.log10(Math.abs(value || 1)))];
  return scale ? Math.round(value * scale) / scale : Number(value.toPrecision(digits));
}

/** A reading of 9.81 is kept as the float32 9.8100004196…, and should be written as it was read. */
function asRead(value: number): number {
  const short = rounded(value, 7);
  // A value that was converted to another unit is no float32, and has no more digits worth keeping.
  if (Math.fround(short) === value || Math.fround(value) !== value) return short;
  const longer = rounded(value, 8);
  return Math.fround(longer) === value ? longer : rounded(value, 9);
}

function exactly(value: number): number {
  return value;
}

/** "1,234" may be thousands to a reader that has not seen the file's decimal mark yet. "1,2340" cannot. */
function beyondDoubt(number: string): string {
  return readNumber(number)?.doubtful ? `${number}0` : number;
}

function headingOf(name: string, unit: string): string {
  // Empty brackets keep a name such as "Ratio (left)" or "20" from being read back as a unit or a value.
  const clear = readHeading(name).name === name && shapeOf(name) === 'text';
  return clear && (unit === '' || unit === name) ? name : `${name} (${unit})`;
}

function prefixesOf(runs: readonly RunColumns[], locale: CsvLocale): string[] {
  const names = runs.map(({ run }) =>
    locale
      .run(run)
      .replace(/\s*(?::\s|：|:$)\s*/g, ' ')
      .trim(),
  );
  return names.map((name, index) => {
    const unique = names.indexOf(name) === names.lastIndexOf(name);
    return `${name}${unique ? '' : ` #${runs[index].run.number}`}: `;
  });
}

/** Further along the row, "Fall time (s)" would pass for the time of the columns after it. */
function timeLikeFirst(columns: readonly ColumnData[], locale: CsvLocale): ColumnData[] {
  const claims = columns.map(({ name, unit }) => timeClaimOf({ name: locale.measurement(name), unit }));
  const plain = columns.filter((_column, index) => claims[index] === 'plain');
  const partly = columns.slice(0, -1).filter((_column, index) => claims[index] === 'partly');
  return [...new Set([...plain, ...partly, ...columns])];
}

function columnsOf({ run, columns }: RunColumns, locale: CsvLocale): CsvColumn[] {
  return [...groupBy(columns, column => column.clock).values()].flatMap(together => {
    const ordered = run.mode === 'table' ? together : timeLikeFirst(together, locale);
    const own = ordered.map(({ name, unit, values, origin }) => ({
      heading: headingOf(locale.measurement(name), unit),
      values,
      length: values.length,
      tidy: origin === 'sensor' ? asRead : exactly,
    }));
    const { time, values } = together.reduce((longest, column) =>
      column.values.length > longest.values.length ? column : longest,
    );
    const heading = headingOf(locale.time, 's');
    return run.mode === 'table' ? own : [{ heading, values: time, length: values.length, tidy: exactly }, ...own];
  });
}

/** "Left: Force" beside "Right: Force" would be read back as two runs, unless both bear the name of one. */
function passesForRuns(columns: readonly CsvColumn[]): boolean {
  const headings = columns.map(({ heading }) => heading);
  return labelRuns(headings, []).some(({ run }) => run !== '');
}

function layOut(given: readonly RunColumns[], locale: CsvLocale): CsvColumn[] {
  // Runs without time go first, where no reader can take another run's time column for theirs.
  const typed = given.filter(({ run }) => run.mode === 'table');
  const runs = [...typed, ...given.filter(({ run }) => run.mode !== 'table')];
  const tables = runs.map(run => columnsOf(run, locale));
  if (tables.length === 1 && !passesForRuns(tables[0])) return tables[0];
  const prefixes = prefixesOf(runs, locale);
  // A typed table has no time column to show where it starts, so empty columns part the runs.
  const between = typed.length > 0 ? [EMPTY_COLUMN] : [];
  return tables.flatMap((columns, index) => [
    ...(index > 0 ? between : []),
    ...columns.map(column => ({ ...column, heading: prefixes[index] + column.heading })),
  ]);
}

/** Lines of commas and points. Numbers need no quoting, and JSON writes them natively, far faster than a cell at a time. */
function rowsText(columns: readonly CsvColumn[], from: number, to: number): string {
  const rows = Array.from({ length: to - from }, (): number[] => []);
  for (const { values, length, tidy } of columns) {
    const part = values.read(from, clamp(length, from, to));
    for (let row = 0; row < rows.length; row++) rows[row].push(row < part.length ? tidy(part[row]) : NaN);
  }
  return JSON.stringify(rows).slice(2, -2).replaceAll('],[', LINE_END).replaceAll('null', '') + LINE_END;
}

/** Writes runs side by side, with the separator that spreadsheets expect beside the locale's decimal mark. */
export async function writeCsv(
  runs: readonly RunColumns[],
  locale: CsvLocale,
  append: Append,
  control?: WorkControl,
): Promise<void> {
  const columns = layOut(runs, locale);
  const commas = locale.decimalMark === ',';
  const delimiter = commas ? ';' : ',';
  const headings = columns.map(({ heading }) => heading.replace(/[\s\0]+/g, ' ').trim());
  let text = BYTE_ORDER_MARK + Papa.unparse([headings], { delimiter, quotes: true, escapeFormulae: true }) + LINE_END;

  const rows = columns.reduce((most, { length }) => Math.max(most, length), 0);
  const batch = Math.ceil(BATCH_CELLS / columns.length);
  const pause = pacer(control);
  let markUnseen = commas;
  for (let from = 0; from < rows; from += batch) {
    let lines = rowsText(columns, from, Math.min(from + batch, rows));
    if (markUnseen && lines.includes('.')) {
      lines = lines.replace(/\d+\.[\de+-]+/, beyondDoubt);
      markUnseen = false;
    }
    text += commas ? lines.replaceAll(',', delimiter).replaceAll('.', ',') : lines;
    if (text.length >= APPEND_LENGTH) {
      await append(text);
      text = '';
    }
    await pause(from / rows);
  }
  await append(text);
}
