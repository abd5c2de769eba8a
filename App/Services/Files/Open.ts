import { MANIFEST_PATH, MAX_KYMO_BYTES } from '../../../contracts/kymoFile';
import { Fault } from '../../Models/Fault';
import type { ReadableFile } from '../../Platform/Documents/DocumentsPort';
import { finishInSlices, type WorkControl } from '../../Signal/Work';
import { interpret } from './Csv/Interpret';
import { storeRuns } from './Csv/StoreRuns';
import { readTables } from './Csv/Tables';
import type { Opened, Stores } from './Files';
import { readKymo } from './Kymo/ReadKymo';
import { refuseAbove } from './Limits';
import { entriesOf } from './Zip/ZipReader';

export async function openFile(stores: Stores, file: ReadableFile, now: Date, control?: WorkControl): Promise<Opened> {
  refuseAbove(file.size, MAX_KYMO_BYTES, 'fileFaults.tooLarge');
  const entries = await entriesOf(file);
  if (entries?.some(entry => entry.path === MANIFEST_PATH)) return readKymo(stores, entries, control);
  if (/\.kymo$/i.test(file.name)) throw new Fault('fileFaults.damaged');

  const sheets = await readTables(file, entries, control);
  return {
    kind: 'table',
    async interpret(choices, pace) {
      const { runs, preview } = await finishInSlices(interpret(sheets, choices), pace);
      return { preview, store: (details, progress) => storeRuns(stores.vault, runs, { ...details, now }, progress) };
    },
  };
}
