import { MAX_TABLE_WIDTH } from '../Limits';
import type { ColumnReader } from './ColumnReader';
import { POWERS_OF_TEN } from './NumberCell';
import { CARRIAGE_RETURN, LINE_FEED, type Lines, type Taken } from './Rows';

const [ZERO, MINUS, POINT, COMMA] = [...'0-.,'].map(character => character.charCodeAt(0));
/** A float64 holds every whole number of this many digits, so one division rounds it just as `Number` would. */
const EXACT_DIGITS = 15;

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
  private readonly delimiter: number;
  private readonly cellPattern: RegExp;
  private lineStart = 0;
  private cellEnd = 0;
  /** How many more bytes than characters have passed. */
  private surplus = 0;

  constructor(
    private readonly lines: Lines,
    delimiter: string,
    private readonly readers: readonly ColumnReader[],
  ) {
    this.delimiter = delimiter.charCodeAt(0);
    this.cellPattern = new RegExp(`[^${delimiter}"\\r\\n]*`, 'y');
  }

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

  /** Gives the number of whole rows read. It is one function because a call for each cell is slow without a JIT. */
  private fillGrid(height: number, odd: OddCell[], gapped: boolean[]): number {
    const { delimiter, readers } = this;
    const { bytes } = this.lines;
    const lastColumn = readers.length - 1;
    const marks = readers.map(({ mark }) => (mark === 'point' ? POINT : mark && delimiter !== COMMA ? COMMA : -1));
    // A column with one cell that needs its text mostly has more.
    const byText = readers.map(reader => reader.valueCount === 0);
    let at = this.lineStart;
    let row = 0;
    for (; row < height && at < bytes.length; row++) {
      let byte = 0;
      for (let column = 0; column <= lastColumn; column++) {
        if (column > 0 && byte !== delimiter) return row;
        const start = at;
        let value = 0;
        let digits = 0;
        byte = bytes[at];
        if (!byText[column]) {
          const negative = byte === MINUS;
          if (negative) byte = bytes[++at];
          const first = at;
          for (; (byte ^ ZERO) < 10; byte = bytes[++at]) value = value * 10 + (byte ^ ZERO);
          digits = at - first;
          if (byte === marks[column]) {
            const fraction = ++at;
            for (byte = bytes[at]; (byte ^ ZERO) < 10; byte = bytes[++at]) value = value * 10 + (byte ^ ZERO);
            digits += at - fraction;
            value /= POWERS_OF_TEN[at - fraction];
          }
          if (negative) value = -value;
        }
        const ended = byte === delimiter || byte === LINE_FEED || byte === CARRIAGE_RETURN;
        if (ended && at === start) {
          value = NaN;
          gapped[column] = true;
        } else if (!ended || digits === 0 || digits > EXACT_DIGITS) {
          const text = this.cutCell(start);
          at = this.cellEnd;
          byte = bytes[at];
          byText[column] = true;
          value = readers[column].plainValue(text);
          if (Number.isNaN(value)) {
            // A row that does not start with a number may be a remark or a total.
            if (column === 0 || Number.isNaN(grid[row])) return row;
            odd.push({ row, column, text });
            gapped[column] = true;
          }
        }
        grid[column * height + row] = value;
        at++;
      }
      if (byte !== LINE_FEED && byte !== CARRIAGE_RETURN) return row;
      if (byte === CARRIAGE_RETURN && bytes[at] === LINE_FEED) at++;
      this.lineStart = at;
    }
    return row;
  }

  /** The text of the cell at a byte, up to any quote in it. Sets `cellEnd`. */
  private cutCell(start: number): string {
    const { bytes, text } = this.lines;
    const from = start - this.surplus;
    this.cellPattern.lastIndex = from;
    this.cellPattern.test(text);
    const to = this.cellPattern.lastIndex;
    this.cellEnd = text.length === bytes.length ? to : bytes.indexOf(text.charCodeAt(to), start);
    this.surplus = this.cellEnd - to;
    return text.slice(from, to);
  }
}
