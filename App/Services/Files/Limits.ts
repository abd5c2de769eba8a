import { BYTES_PER_MB } from '../../../contracts/mediaLimits';
import { Fault } from '../../Models/Fault';

/** A table's text, or that of all the tables in a zip once unpacked. */
export const MAX_TABLE_BYTES = 500 * BYTES_PER_MB;
/** Tables are held in memory for the preview, at eight bytes a cell. */
export const MAX_TABLE_CELLS = 40e6;
/** A spreadsheet's full width, which also has room for a time column beside every column of every run. */
export const MAX_TABLE_WIDTH = 16_384;
export const MAX_ROW_LENGTH = BYTES_PER_MB;
/** Rows labelled with one statistic, such as Total or Max. Past so many, the word is a name. */
export const MAX_MARKED_ROWS = 10_000;
export const MAX_ZIPPED_TABLES = 500;

export function refuseAbove(
  bytes: number,
  limit: number,
  key: 'fileFaults.tooLarge' | 'fileFaults.unpacksTooLarge',
): void {
  if (bytes > limit) throw new Fault(key, { megabytes: Math.floor(limit / BYTES_PER_MB) });
}
