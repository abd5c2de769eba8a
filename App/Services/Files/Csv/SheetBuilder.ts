import { MAX_COLUMNS } from '../../../../contracts/limits';
import { Fault } from '../../../Models/Fault';
import { standardUnit } from '../../../Signal/UnitSpelling';
import { MAX_MARKED_ROWS, MAX_TABLE_CELLS } from '../Limits';
import { excerpt, shapeOf } from './Cell';
import { ColumnReader, type ColumnKind } from './ColumnReader';
import { headingText, type Header } from './Header';
import { LowerTables } from './LowerTables';
import { PlainLines } from './PlainLines';
import type { Lines, Taken } from './Rows';
import { labelRuns, type LabelledHeading } from './RunLabels';
import type { MarkedRow } from './SummaryRows';
import { mayBeName, statisticNamed, type Statistic } from './SummaryWords';

export interface SheetColumn extends LabelledHeading {
  kind: ColumnKind;
  cells: ColumnReader;
}

/** What the tables of one import may still take. */
export interface Allowance {
  cells: number;
  columns: number;
}

const REMARK = /^\s*(?:#(?:\s|$)|```)/;
const FIRST_CAPACITY = 256;

/** Sorts the rows under a header into columns, passing over those that are not data. */
export class SheetBuilder {
  /** The share of the file before the rows being added, from which the number of rows is forecast. */
  shareRead = 0;
  private row = 0;
  private headings: LabelledHeading[] = [];
  private readonly readers: ColumnReader[] = [];
  readonly repeats: number[] = [];
  /** The rows above the values, by their first cell. They come again where one table stands under another. */
  private readonly preamble: Map<string, string>;
  readonly marked: MarkedRow[] = [];
  private readonly markCounts = new Map<Statistic, number>();
  private readonly lower: LowerTables;

  constructor(
    private readonly header: Header,
    above: readonly string[][],
    private readonly allowance: Allowance,
  ) {
    this.preamble = new Map(above.map(cells => [cells[0], String(cells)]));
    this.lower = new LowerTables(header, this.readers, this.marked);
    this.widen(header.names);
  }

  addRows(rows: readonly string[][]): void {
    const { readers } = this;
    for (const cells of rows) {
      const row = this.row++;
      const first = cells[0];
      const plain = first !== '' && readers[0]?.addPlain(first, row);
      if (!plain && !this.isData(cells, row)) continue;
      if (cells.length > readers.length) this.takeExtra(cells, row);
      const width = Math.min(cells.length, readers.length);
      for (let index = plain ? 1 : 0; index < width; index++) readers[index].add(cells[index], row);
    }
  }

  /** Takes lines for as long as they are plain, with the result that `addRows` would give. */
  addLines(lines: Lines, delimiter: string): Taken {
    const taken = new PlainLines(lines, delimiter, this.readers).readFrom(this.row);
    this.row += taken.rows;
    return taken;
  }

  columns(): SheetColumn[] {
    this.lower.settle();
    return this.readers.map((cells, index) => {
      const { name = '', run = '' } = this.headings[index] ?? {};
      return { name, run, unit: cells.unit, kind: cells.close(), cells };
    });
  }

  private isData(cells: string[], row: number): boolean {
    const label = cells.find(cell => cell !== '');
    if (label === undefined) this.lower.takeBlank(row);
    if (label === undefined || REMARK.test(label)) return false;
    // From the end, since a row mostly starts with a date, which is slow to read.
    const hasValue = cells.reduceRight((found, cell) => found || shapeOf(cell) === 'value', false);
    const texts = hasValue ? [] : cells.map(headingText);
    const { names } = this.header;
    if (!hasValue && names.length > 0 && names.every((name, index) => name === '' || texts[index] === name)) {
      this.lower.settle();
      // A logger that starts again writes its header again, with any columns that it has gained.
      this.repeats.push(row);
      if (cells.length > this.readers.length) this.widen(texts);
      return false;
    }
    if (this.preamble.has(cells[0]) && this.preamble.get(cells[0]) === String(cells)) return false;
    if (!hasValue) this.lower.takeTexts(texts, row, this.headings, this.repeats.at(-1) === row - 1);
    return this.mark(cells, cells.indexOf(label), row)?.skipped !== true;
  }

  /** "Mean" in the place of a number or a date settles the matter. Other marked rows are read, and judged later. */
  private mark(cells: string[], column: number, row: number): MarkedRow | undefined {
    const statistic = statisticNamed(cells[column]);
    if (!statistic) return undefined;
    const count = this.markCounts.get(statistic) ?? 0;
    if (count === MAX_MARKED_ROWS) return undefined;
    this.markCounts.set(statistic, count + 1);
    const text = excerpt(cells[column]);
    const amongValues = column < this.readers.length && this.readers[column].holdsValues;
    if (amongValues) cells[column] = '';
    const marked = { row, column, text, statistic, skipped: amongValues && !mayBeName(text) };
    this.marked.push(marked);
    return marked;
  }

  /** Values past the header's end mean that a separator is also inside the cells, so no cell can be trusted. */
  private takeExtra(cells: readonly string[], row: number): void {
    if (!cells.slice(this.readers.length).some(cell => shapeOf(cell) === 'value')) return;
    this.lower.refuseWider();
    if (this.header.names.length > 0) throw new Fault('fileFaults.ragged', { row: this.header.bodyStart + row + 1 });
    this.widen(cells.map(() => ''));
  }

  private widen(names: readonly string[]): void {
    this.allowance.columns -= names.length - this.readers.length;
    if (this.allowance.columns < 0) throw new Fault('fileFaults.tooWide', { limit: MAX_COLUMNS });
    if (names.some(Boolean)) this.headings = labelRuns(names, this.header.groups);
    for (let index = this.readers.length; index < names.length; index++) {
      const unit = this.headings[index]?.unit || standardUnit(this.header.units[index] ?? '');
      this.readers.push(new ColumnReader(unit, (row, length) => this.allocate(row, length)));
    }
  }

  /** Grows fast towards the forecast and slowly past it, so that a long column is neither copied often nor half empty. */
  private allocate(row: number, length: number): Float64Array {
    const forecast = Math.min(Math.max(FIRST_CAPACITY, length * 16), ((row + 1) / this.shareRead) * 1.02);
    const wanted = Math.ceil(Math.max(row + 1, forecast, length * 1.25));
    const granted = Math.min(wanted, length + this.allowance.cells);
    if (granted <= row) throw new Fault('fileFaults.tooManyValues', { millions: MAX_TABLE_CELLS / 1e6 });
    this.allowance.cells -= granted - length;
    return new Float64Array(granted);
  }
}
