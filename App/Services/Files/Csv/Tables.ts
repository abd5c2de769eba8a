import { Fault } from '../../../Models/Fault';
import type { ReadableFile } from '../../../Platform/Documents/DocumentsPort';
import { pacer, type WorkControl } from '../../../Signal/Work';
import { streamOf } from '../ByteStream';
import { MAX_TABLE_BYTES, MAX_TABLE_CELLS, MAX_TABLE_WIDTH, MAX_ZIPPED_TABLES, refuseAbove } from '../Limits';
import type { ZipEntry } from '../Zip/ZipReader';
import { readSheet, type Sheet, type TableSource } from './Sheet';

const TABLE = /\.(?:csv|tsv|txt)$/i;
/** What an exporter says about the device, and what macOS adds to a zip. */
const ABOUT_THE_DATA = /(?:^|\/)(?:meta\/|metadata\.|studymetadata\.|__MACOSX\/|\.[^/]+$)/i;
const WORKBOOK = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

function zippedTables(entries: readonly ZipEntry[]): TableSource[] {
  if (entries.some(entry => WORKBOOK.test(entry.path))) throw new Fault('fileFaults.workbook');
  const tables = entries.filter(({ path }) => TABLE.test(path) && !ABOUT_THE_DATA.test(path));
  if (tables.length === 0) throw new Fault('fileFaults.noTables');
  if (tables.length > MAX_ZIPPED_TABLES) throw new Fault('fileFaults.tooManyTables', { limit: MAX_ZIPPED_TABLES });
  return tables;
}

/** Reads a table of text, or every table among a zip's entries. */
export async function readTables(
  file: ReadableFile,
  entries: readonly ZipEntry[] | null,
  control?: WorkControl,
): Promise<Sheet[]> {
  if (file.size === 0) throw new Fault('fileFaults.empty');
  const sources = entries ? zippedTables(entries) : [{ path: file.name, size: file.size, stream: streamOf(file) }];
  const total = sources.reduce((bytes, source) => bytes + source.size, 0);
  refuseAbove(total, MAX_TABLE_BYTES, entries ? 'fileFaults.unpacksTooLarge' : 'fileFaults.tooLarge');

  const pause = pacer(control);
  const allowance = { cells: MAX_TABLE_CELLS, columns: MAX_TABLE_WIDTH };
  const sheets: Sheet[] = [];
  let done = 0;
  for (const source of sources) {
    const sheet = await readSheet(source, allowance, bytes => pause((done + bytes) / (total || 1)));
    if (sheet) sheets.push(sheet);
    done += source.size;
  }
  if (sheets.length === 0) throw new Fault('fileFaults.noNumbers');
  return sheets;
}
