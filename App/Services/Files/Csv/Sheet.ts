import { MAX_COLUMNS, MAX_RUNS } from '../../../../contracts/limits';
import { Fault } from '../../../Models/Fault';
import type { ByteStream } from '../ByteStream';
import { MAX_TABLE_CELLS } from '../Limits';
import { excerpt, shapeOf } from './Cell';
import { ColumnReader, type ColumnKind, type Example } from './ColumnReader';
import { groupBy } from './GroupBy';
import { findHeader, headingText, type Header } from './Header';
import { readRows } from './Rows';
import { labelRuns, type LabelledHeading } from './RunLabels';
import { timeClaimOf } from './TimeWords';
import { standardUnit } from './UnitNames';

export interface SheetColumn extends LabelledHeading {
  kind: ColumnKind;
  cells: ColumnReader;
}

/** One table, read but not yet understood. Rows are counted from 0 at the first one under the header. */
export interface Sheet {
  path: string;
  /** The number that a spreadsheet gives to row 0. */
  firstRow: number;
  columns: SheetColumn[];
  /** Whether commas separate the cells, which leaves the point as the usual decimal mark. */
  commaSeparated: boolean;
  /** The rows at which the header comes again. */
  repeats: number[];
  /** The first row of totals or averages, which is not data. */
  summary?: Example;
}

export interface TableSource {
  path: string;
  size: number;
  stream: ByteStream;
}

/** What the tables of one import may still take. */
export interface Allowance {
  cells: number;
  columns: number;
}

const REMARK = /^\s*(?:#(?:\s|$)|```)/;
const SUMMARY =
  /^\s*(?:(?:grand |sub)?totale?s?|sum|summe|suma|somme|gesamt|mean|average|avg|mittelwert|moyenne|promedio|m[eé]dia|median|st\.? ?dev|итого|среднее|合[计計]|平均):?\s*$/i;
const FIRST_CAPACITY = 256;

/** Refuses at once what no choice of time columns could bring within the limits. */
function refuseSprawl(columns: readonly SheetColumn[]): void {
  const runs = [
    ...groupBy(
      columns.filter(({ cells }) => cells.valueCount > 0),
      ({ run }) => run,
    ).values(),
  ];
  if (runs.filter(run => run.some(column => timeClaimOf(column) !== 'plain')).length > MAX_RUNS) {
    throw new Fault('fileFaults.tooManyRuns', { limit: MAX_RUNS });
  }
  if (runs.some(run => run.length > 3 * MAX_COLUMNS)) throw new Fault('fileFaults.tooWide', { limit: MAX_COLUMNS });
}

class SheetBuilder {
  /** A forecast from the share of the file that has been read. */
  expectedRows = 0;
  row = 0;
  private headings: LabelledHeading[] = [];
  private readonly readers: ColumnReader[] = [];
  private readonly repeats: number[] = [];
  /** The rows above the values, by their first cell. They come again where one table stands under another. */
  private readonly preamble: Map<string, string>;
  private summary?: Example;

  constructor(
    private readonly header: Header,
    above: readonly string[][],
    private readonly allowance: Allowance,
  ) {
    this.preamble = new Map(above.map(cells => [cells[0], String(cells)]));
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

  finish(path: string, commaSeparated: boolean): Sheet {
    const columns = this.readers.map((cells, index) => {
      const { name = '', run = '' } = this.headings[index] ?? {};
      return { name, run, unit: cells.unit, kind: cells.close(), cells };
    });
    refuseSprawl(columns);
    const { header, repeats, summary } = this;
    return { path, firstRow: header.bodyStart + 1, columns, commaSeparated, repeats, summary };
  }

  private isData(cells: readonly string[], row: number): boolean {
    const label = cells.find(cell => cell !== '');
    if (label === undefined || REMARK.test(label)) return false;
    if (SUMMARY.test(label)) {
      this.summary ??= { row, text: excerpt(label) };
      return false;
    }
    const { names } = this.header;
    const again = names.length > 0 && names.every((name, index) => cells[index]?.includes(name));
    if (!again) return !this.preamble.has(cells[0]) || this.preamble.get(cells[0]) !== String(cells);
    if (cells.some(cell => shapeOf(cell) === 'value')) return true;
    // A logger that starts again writes its header again, with any columns that it has gained.
    this.repeats.push(row);
    if (cells.length > this.readers.length) this.widen(cells.map(headingText));
    return false;
  }

  /** Values past the header's end mean that a separator is also inside the cells, so no cell can be trusted. */
  private takeExtra(cells: readonly string[], row: number): void {
    if (!cells.slice(this.readers.length).some(cell => shapeOf(cell) === 'value')) return;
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
    const forecast = Math.min(Math.max(FIRST_CAPACITY, length * 16), this.expectedRows * 1.02);
    const wanted = Math.ceil(Math.max(row + 1, forecast, length * 1.25));
    const granted = Math.min(wanted, length + this.allowance.cells);
    if (granted <= row) throw new Fault('fileFaults.tooManyValues', { millions: MAX_TABLE_CELLS / 1e6 });
    this.allowance.cells -= granted - length;
    return new Float64Array(granted);
  }
}

/** Reads one table. Null if it holds no values. `pause` hears how many of its bytes have been read. */
export async function readSheet(
  { path, size, stream }: TableSource,
  allowance: Allowance,
  pause: (bytesRead: number) => Promise<void>,
): Promise<Sheet | null> {
  let builder: SheetBuilder | null | undefined;
  const delimiter = await readRows(stream, async (rows, bytesRead) => {
    if (builder === undefined) {
      const header = findHeader(rows);
      builder = header && new SheetBuilder(header, rows.splice(0, header.bodyStart), allowance);
    }
    if (builder) {
      builder.expectedRows = ((builder.row + rows.length) * size) / bytesRead;
      builder.addRows(rows);
    }
    await pause(bytesRead);
  });
  return builder?.finish(path, delimiter === ',') ?? null;
}
