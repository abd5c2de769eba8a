import { MAX_TABLE_WIDTH } from '../Limits';
import { CellCutter } from './CellCutter';
import type { ColumnReader } from './ColumnReader';
import type { Lines, Taken } from './Rows';

/** A float64 holds every whole number of this many digits, so one division rounds it just as `Number` would. */
const EXACT_DIGITS = 15;

/** A character's byte with the bits of "0" flipped, which turns a digit into its value and all else into more than 9. */
function codeOf(character: string): number {
  return character.charCodeAt(0) ^ 0x30;
}

/** The lines being read, column after column. Nothing stays in it between calls. */
const grid = new Float64Array(MAX_TABLE_WIDTH);

/** A cell that is no plain number, and is left to its column's reader. */
interface OddCell {
  row: number;
  column: number;
  text: string;
}

/**
 * Reads lines that have no quotes, a cell for each column and a number first, as most of a long log does.
 * A short decimal is read from its bytes, since making a string of each cell is most of the cost of parsing CSV.
 */
export class PlainLines {
  private lineStart = 0;
  private cutter?: CellCutter;

  constructor(
    private readonly lines: Lines,
    private readonly delimiter: string,
    private readonly readers: readonly ColumnReader[],
  ) {}

  /** Gives the readers every line up to the first that is not plain. */
  readFrom(firstRow: number): Taken {
    const height = Math.floor(grid.length / this.readers.length);
    for (let row = firstRow; ;) {
      const odd: OddCell[] = [];
      const gapped = this.readers.map(() => false);
      const rows = this.fillGrid(height, odd, gapped);
      for (const [column, reader] of this.readers.entries())
        reader.addAll(grid.subarray(column * height, column * height + rows), row, gapped[column]);
      for (const cell of odd) if (cell.row < rows) this.readers[cell.column].add(cell.text, row + cell.row);
      row += rows;
      if (rows < height) return { rows: row - firstRow, bytes: this.lineStart };
    }
  }

  /** Gives the number of whole rows read. A short decimal costs no call, since calls are slow without a JIT. */
  private fillGrid(height: number, odd: OddCell[], gapped: boolean[]): number {
    const { readers } = this;
    const { bytes } = this.lines;
    const [delimiter, minus, lineFeed, carriageReturn] = [this.delimiter, '-', '\n', '\r'].map(codeOf);
    const markCodes = { point: codeOf('.'), comma: this.delimiter === ',' ? -1 : codeOf(',') };
    const marks = readers.map(({ mark }) => (mark ? markCodes[mark] : -1));
    // A column with one cell that needs its text mostly has more.
    const byText = readers.map(reader => reader.valueCount === 0);
    const width = readers.length;
    let at = this.lineStart;
    let row = 0;
    for (const end = bytes.length; row < height && at < end; row++) {
      let code = delimiter;
      for (let column = 0, slot = row; column < width; column++, slot += height, at++) {
        if (code !== delimiter) return row;
        const start = at;
        const lead = (code = bytes[at] ^ 0x30);
        if (!byText[column]) {
          if (lead === minus) code = bytes[++at] ^ 0x30;
          if (code < 10) {
            let whole = code;
            let scale = 1;
            while ((code = bytes[++at] ^ 0x30) < 10) whole = whole * 10 + code;
            if (code === marks[column]) {
              for (; (code = bytes[++at] ^ 0x30) < 10; scale *= 10) whole = whole * 10 + code;
            }
            if ((code === delimiter || code === carriageReturn || code === lineFeed) && at - start <= EXACT_DIGITS) {
              grid[slot] = whole / (lead === minus ? -scale : scale);
              continue;
            }
          }
        }
        let value = NaN;
        if (lead !== delimiter && lead !== carriageReturn && lead !== lineFeed) {
          const cutter = (this.cutter ??= new CellCutter(bytes, this.lines.text, this.delimiter));
          const text = cutter.cut(start);
          at = cutter.end;
          code = bytes[at] ^ 0x30;
          byText[column] = true;
          value = readers[column].plainValue(text);
          if (value !== value) {
            // A row that does not start with a number may be a remark or a total.
            if (column === 0 || Number.isNaN(grid[row])) return row;
            odd.push({ row, column, text });
          }
        }
        if (value !== value) gapped[column] = true;
        grid[slot] = value;
      }
      if (code !== lineFeed && code !== carriageReturn) return row;
      if (code === carriageReturn && (bytes[at] ^ 0x30) === lineFeed) at++;
      this.lineStart = at;
    }
    return row;
  }
}
