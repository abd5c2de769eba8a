import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../../contracts/limits';
import type { NamedColumn } from '../../../Models/DataImport';
import type { ColumnKind, ColumnReader, Example } from './ColumnReader';
import { DAY_MS, swapDayAndYear } from './DateCell';
import type { Findings } from './Findings';
import { fillOf, pick, rowsWithValues, without } from './RowSets';
import type { Sheet } from './Sheet';
import type { SheetColumn } from './SheetBuilder';
import { summariesAmong } from './SummaryRows';
import { timeClaimOf, type TimeClaim } from './TimeWords';

/** A column that holds values. */
export interface Field extends NamedColumn {
  run: string | number;
  kind: ColumnKind;
  timeClaim: TimeClaim;
  /** It has several values, all the same. */
  constant: boolean;
  /** Its values by row. What is doubtful in them is asked about only now, so a column that is not used asks nothing. */
  read(): Float64Array;
}

export function namedColumn(name: string, unit: string): NamedColumn {
  const shortName = name.slice(0, MAX_NAME_LENGTH);
  const shortUnit = unit.slice(0, MAX_UNIT_LENGTH);
  return { name: shortName, unit: shortUnit, key: `${shortName}\n${shortUnit}` };
}

/** A, B, … Z, AA: what a spreadsheet calls a column, in any language. */
function letters(index: number): string {
  return (index >= 26 ? letters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

/** What all the columns that show it agree on. */
function agreed<Value>(shown: readonly (Value | undefined)[]): Value | undefined {
  const distinct = [...new Set(shown)].filter(value => value !== undefined);
  return distinct.length === 1 ? distinct[0] : undefined;
}

function isConstant(values: Float64Array): boolean {
  const last = values[values.length - 1];
  return values.every(value => value === last || Number.isNaN(value)) && fillOf(values).count > 1;
}

/** Whether two successive dates are over half a year apart, as when days are read as years. */
function leaps(dates: Float64Array): boolean {
  return dates.some((date, index) => Math.abs(date - dates[index - 1]) > 183 * DAY_MS);
}

/** Whether "23/03/01, 24/03/01", read with the year first, are later dates that have passed, with other times between them. */
function mayBeRecentYears(dates: Float64Array): boolean {
  const now = Date.now();
  const shiftOf = (date: number): number => swapDayAndYear(date) - date;
  const firstShift = shiftOf(dates[0]);
  const isCredible = (date: number): boolean => shiftOf(date) > 0 && swapDayAndYear(date) <= now;
  return dates.every(isCredible) && dates.some(date => shiftOf(date) !== firstShift);
}

/** With slashes or points the year is nearly always last, so the dates have to give a reason to ask. */
function isYearOpen({ text }: Example, dates: Float64Array): boolean {
  const present = pick(dates, rowsWithValues([dates], 0, Infinity));
  return /\d-\d+-/.test(text) || leaps(present) || mayBeRecentYears(present);
}

export function fieldsOf({ columns, firstRow, commaSeparated, marked }: Sheet, findings: Findings): Field[] {
  const mark = agreed(columns.map(({ cells }) => cells.mark));
  const order = agreed(columns.map(({ cells }) => cells.order));
  const quoted = ({ row, text }: Example): { row: number; text: string } => ({ row: firstRow + row, text });

  function readDates(cells: ColumnReader): Float64Array {
    const { yearInDoubt } = cells;
    const open = yearInDoubt && isYearOpen(yearInDoubt, cells.read('dayFirst'));
    if (open && findings.ask('yearPlace', quoted(yearInDoubt)) !== 'yearLast')
      return cells.read('dayFirst').map(swapDayAndYear);
    const { dateOrder } = cells.examples;
    return cells.read(dateOrder && (cells.order ?? order ?? findings.ask('dateOrder', quoted(dateOrder))));
  }

  function read({ kind, cells, unit }: SheetColumn): Float64Array {
    const { decimalMark, shortClock } = cells.examples;
    if (kind === 'number') {
      const usual = commaSeparated && decimalMark?.text.includes('.') ? 'point' : undefined;
      return cells.read(
        decimalMark && (cells.mark ?? mark ?? usual ?? findings.ask('decimalMark', quoted(decimalMark))),
      );
    }
    if (kind === 'date' || kind === 'dateTime') return readDates(cells);
    // Beside "0:12.5", "0:26" can only be minutes and seconds.
    if (kind === 'stopwatch') return cells.read('minutesSeconds');
    const ofDay = /^h/i.test(unit) || columns.some(column => column.kind === 'date');
    if (!shortClock || ofDay) return cells.read('hoursMinutes');
    return cells.read(/^m/i.test(unit) ? 'minutesSeconds' : findings.ask('shortClock', quoted(shortClock)));
  }

  function summaryRows(): number[] {
    const summaries = summariesAmong(
      marked,
      columns.filter(({ kind, cells }) => kind === 'number' && !cells.holdsText).map(read),
      column => columns[column]?.cells.holdsText,
      doubtful => findings.ask('markedRow', quoted(doubtful)) === 'leaveOut',
    );
    for (const summary of summaries) findings.noteLast('importNotes.summaryRow', quoted(summary));
    return summaries.map(({ row }) => row);
  }

  const leftOut = marked.length > 0 ? summaryRows() : [];
  return columns.flatMap((column, index) => {
    const { holdsText, textCount, examples } = column.cells;
    const named = namedColumn(column.name || letters(index), column.unit);
    if (named.key.includes('\ufffd')) findings.note('importNotes.encoding');
    if (holdsText) {
      findings.note('importNotes.textColumn', { column: named.name });
      return [];
    }
    if (examples.text)
      findings.note('importNotes.textCells', { ...quoted(examples.text), column: named.name, cells: textCount });
    const { run, kind, cells } = column;
    const values = without(cells.read(undefined), leftOut);
    if (values.length === 0) return [];
    const constant = isConstant(values);
    return { run, kind, timeClaim: timeClaimOf(named), constant, read: () => without(read(column), leftOut), ...named };
  });
}
