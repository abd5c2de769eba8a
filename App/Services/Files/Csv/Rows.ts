import Papa from 'papaparse';

import { Fault } from '../../../Models/Fault';
import { inPieces, type ByteStream } from '../ByteStream';
import { MAX_ROW_LENGTH } from '../Limits';
import { findDelimiter } from './Delimiter';

/** Small enough that a piece's cells are collected young, which is most of the speed. */
const PIECE_BYTES = 1 << 16;
/** The first batch has this many lines, or this much text, so that the table's layout can be told from it. */
const HEAD_LINES = 200;
const HEAD_LENGTH = 3 * MAX_ROW_LENGTH;

/** Hears the next rows, and how many of the stream's bytes have been used. */
type TakeRows = (rows: string[][], bytesRead: number) => Promise<void>;

/**
 * Parses UTF-8 text into rows, a batch at a time, and returns the delimiter.
 * Blank lines are rows too, so that rows keep their numbers.
 */
export async function readRows(stream: ByteStream, take: TakeRows): Promise<string | undefined> {
  const decoder = new TextDecoder();
  let waiting = '';
  let delimiter: string | undefined;
  let bytesRead = 0;
  let rowCount = 0;

  async function parseUpTo(end: number, last: boolean): Promise<void> {
    const raw = waiting.slice(0, end);
    const text = raw.includes('\r') ? raw.replace(/\r\n?/g, '\n') : raw;
    if (delimiter === undefined) {
      const head = text.split('\n', HEAD_LINES);
      if (!last && head.length < HEAD_LINES && waiting.length < HEAD_LENGTH) return;
      if (head.some(line => line.length > MAX_ROW_LENGTH)) throw new Fault('fileFaults.notText');
      delimiter = findDelimiter(head);
    }
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    // A misplaced quote swallows the rows after it, so it cannot be passed over.
    const broken = errors.find(error => last || error.code !== 'MissingQuotes' || text.length > HEAD_LENGTH);
    if (broken) throw new Fault('fileFaults.quote', { row: rowCount + (broken.row ?? 0) + 1 });
    // A quoted cell with a line break in it goes on in the next piece.
    if (errors.length > 0) return;
    if (text.endsWith('\n')) data.pop();
    waiting = waiting.slice(end);
    rowCount += data.length;
    await take(data, bytesRead);
  }

  const pieces = inPieces(stream, PIECE_BYTES);
  await pieces(async piece => {
    const text = decoder.decode(piece, { stream: true });
    if (text.includes('\0')) throw new Fault('fileFaults.notText');
    bytesRead += piece.length;
    // A carriage return at the very end may be half of a line break.
    const lineEnd = text.lastIndexOf('\n') + 1 || text.slice(0, -1).lastIndexOf('\r') + 1;
    waiting += text;
    if (lineEnd > 0) await parseUpTo(waiting.length - text.length + lineEnd, false);
    if (waiting.length > HEAD_LENGTH + MAX_ROW_LENGTH) throw new Fault('fileFaults.notText');
  });
  waiting += decoder.decode();
  await parseUpTo(waiting.length, true);
  return delimiter;
}
