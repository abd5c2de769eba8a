import Papa from 'papaparse';

import { Fault } from '../../../Models/Fault';
import { inPieces, type ByteStream } from '../ByteStream';
import { MAX_ROW_LENGTH } from '../Limits';
import { findDelimiter } from './Delimiter';

/** Small enough that a piece's cells are collected young. */
const PIECE_BYTES = 1 << 16;
/** The first batch has this many lines, or this much text, so that the table's layout can be told from it. */
const HEAD_LINES = 200;
const HEAD_LENGTH = 3 * MAX_ROW_LENGTH;

export interface RowSink {
  takeRows(rows: string[][]): void;
  /** Is offered whole lines before they are parsed, and gives the number of rows that it took: all of them, or 0. */
  takeLines(lines: string, delimiter: string): number;
}

/** Cuts text into rows as it arrives. Blank lines are rows too, so that rows keep their numbers. */
class RowParser {
  delimiter?: string;
  private waiting = '';
  private rowCount = 0;

  constructor(private readonly sink: RowSink) {}

  push(text: string, last: boolean): void {
    this.waiting += text;
    if (text.includes('\0') || this.waiting.length > HEAD_LENGTH + MAX_ROW_LENGTH)
      throw new Fault('fileFaults.notText');
    if (!last && !text.includes('\n')) return;
    if (this.delimiter === undefined) {
      const head = this.waiting.split('\n', HEAD_LINES + 1);
      if (!last && head.length <= HEAD_LINES && this.waiting.length < HEAD_LENGTH) return;
      if (head.some(line => line.length > MAX_ROW_LENGTH)) throw new Fault('fileFaults.notText');
      if (!last) head.pop();
      this.delimiter = findDelimiter(head);
      if (!last) this.parse(head.join('\n').length + 1, this.delimiter, false);
    }
    this.parse(last ? this.waiting.length : this.waiting.lastIndexOf('\n') + 1, this.delimiter, last);
  }

  private parse(end: number, delimiter: string, last: boolean): void {
    if (end === 0) return;
    const lines = this.waiting.slice(0, end);
    let taken = this.sink.takeLines(lines, delimiter);
    if (taken === 0) {
      const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
      // A misplaced quote swallows the rows after it, so it cannot be passed over.
      const broken = errors.find(error => last || error.code !== 'MissingQuotes' || end > HEAD_LENGTH);
      if (broken) throw new Fault('fileFaults.quote', { row: this.rowCount + (broken.row ?? 0) + 1 });
      // A quoted cell with a line break in it goes on in the next piece.
      if (errors.length > 0) return;
      if (lines.endsWith('\n')) data.pop();
      taken = data.length;
      this.sink.takeRows(data);
    }
    this.waiting = this.waiting.slice(end);
    this.rowCount += taken;
  }
}

/** Parses UTF-8 text into `sink`, and gives its delimiter. `pause` hears the bytes read so far, before they are parsed. */
export async function readRows(
  stream: ByteStream,
  sink: RowSink,
  pause: (bytesRead: number) => Promise<void>,
): Promise<string | undefined> {
  const decoder = new TextDecoder();
  const parser = new RowParser(sink);
  const pieces = inPieces(stream, PIECE_BYTES);
  let bytesRead = 0;
  let afterReturn = false;
  await pieces(async piece => {
    await pause((bytesRead += piece.length));
    const raw = decoder.decode(piece, { stream: true });
    // A piece can end between the two characters of a line break.
    const text = afterReturn && raw.startsWith('\n') ? raw.slice(1) : raw;
    afterReturn = raw.endsWith('\r');
    parser.push(text.includes('\r') ? text.replaceAll('\r\n', '\n').replaceAll('\r', '\n') : text, false);
  });
  parser.push(decoder.decode(), true);
  return parser.delimiter;
}
