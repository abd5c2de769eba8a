import type { Answer } from '../../../Models/DataImport';
import { standardUnit } from '../../../Signal/UnitSpelling';
import { excerpt, readCell } from './Cell';
import { swapDayAndMonth, type DateCell, type DateKind, type DateOrder } from './DateCell';
import { otherMark, type DecimalMark, type NumberCell } from './NumberCell';
import { fillOf } from './RowSets';

export type ColumnKind = 'number' | DateKind;
type Convention = DecimalMark | DateOrder | Answer<'shortClock'>;

export interface Example {
  row: number;
  text: string;
}

/** Gives a longer array for a column that has reached `row`. */
export type Allocate = (row: number, length: number) => Float64Array;

function reread(value: number, convention: Convention): number {
  if (convention === 'minutesSeconds') return value / 60;
  return convention === 'dayFirst' ? swapDayAndMonth(value) : Math.round(value * 1000);
}

/** Collects one column's cells as numbers, with NaN wherever there is none. */
export class ColumnReader {
  /** What the column's own cells have shown of how it is written. */
  mark?: DecimalMark;
  order?: DateOrder;
  /** Its first date, if every date may also be read with the year first. */
  yearInDoubt?: Example;
  /** The first cell of each sort that a message may have to quote. */
  readonly examples: Partial<Record<'text' | 'decimalMark' | 'dateOrder' | 'shortClock', Example>> = {};
  valueCount = 0;
  textCount = 0;

  private values: Float64Array = new Float64Array(0);
  private length = 0;
  /** Dates and clock times are kept apart, so that a stray one never passes for a number. */
  private dates?: ColumnReader;
  private readonly dateKinds = new Set<DateKind>();
  /** The rows that read differently if the column turns out to follow a convention. */
  private readonly doubts: Record<Convention, number[]> = {
    point: [],
    comma: [],
    dayFirst: [],
    monthFirst: [],
    minutesSeconds: [],
    hoursMinutes: [],
  };
  private firstValue?: Example;
  private lastText?: string;

  constructor(
    public unit: string,
    private readonly allocate: Allocate,
  ) {}

  get holdsText(): boolean {
    return this.textCount > this.valueCount;
  }

  get holdsValues(): boolean {
    return Math.max(this.valueCount, this.dates?.valueCount ?? 0) > this.textCount;
  }

  /** Its numbers or its dates, whichever it has more of, while rows are still being added. */
  get soFar(): Float64Array {
    return (this.dates && this.dates.valueCount > this.valueCount ? this.dates : this).read(undefined);
  }

  /** The value of a plain number, written as those before it were. NaN for any other cell. */
  plainValue(cell: string): number {
    if (this.valueCount === 0 || (this.mark !== 'point' && cell.includes('.'))) return NaN;
    const value = Number(this.mark === 'comma' ? cell.replace(',', '.') : cell);
    return Number.isFinite(value) && (value !== 0 || cell.trim() !== '') ? value : NaN;
  }

  /** Takes a cell if it is empty or a plain number, as nearly all are. */
  addPlain(cell: string, row: number): boolean {
    if (cell === '') return true;
    const value = this.plainValue(cell);
    if (Number.isNaN(value)) return false;
    this.put(row, value);
    return true;
  }

  add(cell: string, row: number): void {
    if (this.addPlain(cell, row)) return;
    // A column of labels mostly repeats itself.
    const read = cell === this.lastText ? 'text' : readCell(cell);
    if (read === 'text') this.lastText = cell;
    if (read === 'gap') return;
    if (read !== 'text' && 'kind' in read) this.addDate(read, cell, row);
    else if (read !== 'text' && this.takesUnit(read.unit)) this.addNumber(read, cell, row);
    else {
      this.textCount++;
      this.examples.text ??= { row, text: excerpt(cell) };
    }
  }

  /** Takes plain values from `row` on. If they are `gapped`, some may be NaN. */
  addAll(values: Float64Array, row: number, gapped: boolean): void {
    const { count, end } = gapped ? fillOf(values) : { count: values.length, end: values.length };
    if (count === 0) return;
    this.extend(row, end);
    this.values.set(values.subarray(0, end), row);
    this.valueCount += count;
  }

  /** Settles whether the column holds numbers or dates. Cells of the rarer sort count as text. */
  close(): ColumnKind {
    const { dates } = this;
    if (!dates) return 'number';
    const strays = dates.valueCount < this.valueCount ? dates : this;
    this.textCount += strays.valueCount;
    this.examples.text ??= strays.firstValue;
    if (strays === dates) return 'number';
    this.values = dates.values;
    this.length = dates.length;
    this.valueCount = dates.valueCount;
    return (['dateTime', 'date', 'clock', 'stopwatch'] as const).find(kind => this.dateKinds.has(kind)) ?? 'shortClock';
  }

  /** The column up to its last value, with doubtful cells read by a convention. */
  read(convention: Convention | undefined): Float64Array {
    if (!convention || this.doubts[convention].length === 0) return this.values.subarray(0, this.length);
    const values = this.values.slice(0, this.length);
    for (const row of this.doubts[convention]) values[row] = reread(values[row], convention);
    return values;
  }

  private takesUnit(typed: string | undefined): boolean {
    if (typed === undefined) return true;
    this.unit ||= standardUnit(typed);
    return this.unit === standardUnit(typed);
  }

  private addNumber({ value, mark, doubtful }: NumberCell, cell: string, row: number): void {
    if (mark && doubtful) {
      this.doubts[otherMark(mark)].push(row);
      this.examples.decimalMark ??= { row, text: excerpt(cell) };
    } else this.mark ??= mark;
    this.firstValue ??= { row, text: excerpt(cell) };
    this.put(row, value);
  }

  private addDate({ kind, value, order, doubtful, yearMayLead }: DateCell, cell: string, row: number): void {
    if (!yearMayLead) this.yearInDoubt = undefined;
    else if (!this.dates) this.yearInDoubt = { row, text: excerpt(cell) };
    if (doubtful) {
      this.doubts.dayFirst.push(row);
      this.examples.dateOrder ??= { row, text: excerpt(cell) };
    }
    if (kind === 'shortClock') {
      this.doubts.minutesSeconds.push(row);
      this.examples.shortClock ??= { row, text: excerpt(cell) };
    }
    this.order ??= order;
    this.dateKinds.add(kind);
    this.dates ??= new ColumnReader('', this.allocate);
    this.dates.firstValue ??= { row, text: excerpt(cell) };
    this.dates.put(row, value);
  }

  private put(row: number, value: number): void {
    this.extend(row, 1);
    this.values[row] = value;
    this.valueCount++;
  }

  /** Makes room for `count` values from `row` on, with gaps up to there. */
  private extend(row: number, count: number): void {
    if (row + count > this.values.length) {
      const longer = this.allocate(row + count - 1, this.values.length);
      longer.set(this.values);
      this.values = longer;
    }
    if (row > this.length) this.values.fill(NaN, this.length, row);
    if (row + count > this.length) this.length = row + count;
  }
}
