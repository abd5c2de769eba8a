import Papa from 'papaparse';

import { joined } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import { inPieces, type ByteStream } from '../ByteStream';
import { MAX_ROW_LENGTH } from '../Limits';
import { findDelimiter, refuseSpacedColumns } from './Delimiter';
import { HEAD_ROWS, USUAL_HEAD_ROWS } from './Header';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

/** Small enough that a piece's cells are collected young. */
const PIECE_BYTES = 1 << 16;
/** The delimiter is told from this much, if the head's rows take more. */
const HEAD_BYTES = 3 * MAX_ROW_LENGTH;

const decoder = new TextDecoder();

/** Whole lines of UTF-8, which are decoded only if their text is needed. */
export class Lines {
  private decoded?: string;

  constructor(readonly bytes: Uint8Array) {}

  get text(): string {
    if (this.decoded !== undefined) return this.decoded;
    this.decoded = decoder.decode(this.bytes);
    if (this.decoded.includes('\0')) throw new Fault('fileFaults.notText');
    return this.decoded;
  }
}

export interface Taken {
  rows: number;
  bytes: number;
}

export interface RowSink {
  takeRows(rows: string[][]): void;
  /** Is offered lines, each with its line break, before they are parsed. It may take any number from their start. */
  takeLines(lines: Lines, delimiter: string): Taken | undefined;
}

/** A carriage return at the very end is left, since it may be half of a line break. */
function wholeLines(bytes: Uint8Array): Lines {
  const fed = bytes.lastIndexOf(LINE_FEED) + 1;
  return new Lines(bytes.subarray(0, fed + bytes.subarray(fed, -1).lastIndexOf(CARRIAGE_RETURN) + 1));
}

/** Cuts text into rows as it arrives. Blank lines are rows too, so that rows keep their numbers. */
class RowParser {
  delimiter?: string;
  private waiting: Uint8Array = new Uint8Array(0);
  private rowCount = 0;

  constructor(private readonly sink: RowSink) {}

  push(piece: Uint8Array): void {
    this.waiting = this.waiting.length > 0 ? joined([this.waiting, piece]) : piece;
    if (this.waiting.length > HEAD_BYTES + MAX_ROW_LENGTH) throw new Fault('fileFaults.notText');
    if (!piece.includes(LINE_FEED) && !piece.includes(CARRIAGE_RETURN)) return;
    this.delimiter ??= this.readHead(wholeLines(this.waiting), false);
    if (this.delimiter) this.read(wholeLines(this.waiting), this.delimiter);
  }

  end(): void {
    this.delimiter ??= this.readHead(new Lines(this.waiting), true);
    if (this.delimiter) this.parse(new Lines(this.waiting), this.delimiter, true);
  }

  /** Gives the delimiter, once there are lines enough to tell it. */
  private readHead({ text }: Lines, last: boolean): string | undefined {
    const head = text.split(/\r\n?|\n/, HEAD_ROWS + 1);
    if (!last && head.length <= HEAD_ROWS && this.waiting.length < HEAD_BYTES) return undefined;
    if (head.some(line => line.length > MAX_ROW_LENGTH)) throw new Fault('fileFaults.notText');
    if (!last) head.pop();
    refuseSpacedColumns(head);
    const delimiter = findDelimiter(head);
    // The sink takes no lines until it knows the header, so the rows that should show it go ahead.
    const { length } = head.slice(0, USUAL_HEAD_ROWS).join('\r\n');
    this.parse(wholeLines(this.waiting.subarray(0, length)), delimiter, false);
    return delimiter;
  }

  private read(lines: Lines, delimiter: string): void {
    const taken = this.sink.takeLines(lines, delimiter);
    if (taken) this.pass(taken);
    this.parse(taken?.bytes ? new Lines(lines.bytes.subarray(taken.bytes)) : lines, delimiter, false);
  }

  private parse(lines: Lines, delimiter: string, last: boolean): void {
    const bytes = lines.bytes.length;
    if (bytes === 0) return;
    const text = lines.text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    // A misplaced quote swallows the rows after it, so it cannot be passed over.
    const broken = errors.find(error => last || error.code !== 'MissingQuotes' || bytes > HEAD_BYTES);
    if (broken) throw new Fault('fileFaults.quote', { row: this.rowCount + (broken.row ?? 0) + 1 });
    // A quoted cell with a line break in it goes on in the next piece.
    if (errors.length > 0) return;
    if (text.endsWith('\n')) data.pop();
    this.pass({ rows: data.length, bytes });
    this.sink.takeRows(data);
  }

  private pass({ rows, bytes }: Taken): void {
    this.waiting = this.waiting.subarray(bytes);
    this.rowCount += rows;
  }
}

/** Parses UTF-8 text into `sink`, and gives its delimiter. `pause` hears the bytes read so far, before they are parsed. */
export async function readRows(
  stream: ByteStream,
  sink: RowSink,
  pause: (bytesRead: number) => Promise<void>,
): Promise<string | undefined> {
  const parser = new RowParser(sink);
  const pieces = inPieces(stream, PIECE_BYTES);
  let bytesRead = 0;
  await pieces(async piece => {
    await pause((bytesRead += piece.length));
    parser.push(piece);
  });
  parser.end();
  return parser.delimiter;
}
