import { Fault } from '../../Models/Fault';
import type { StorageChange, StoragePort, StorageReader } from '../../Platform/Storage/StoragePort';
import { getRecord, putRecord } from './Records';

/** Lists the changes that take every record and block to the next format. */
export type Migration = (reader: StorageReader, changes: StorageChange[]) => Promise<void>;

/** Step n takes format n to n + 1, and an empty store has format 0. Only ever add to the end. */
export const MIGRATIONS: readonly Migration[] = [() => Promise.resolve()];

/** Each step commits together with its format number, so a kill at any moment leaves a store that opens. */
export async function migrate(storage: StoragePort, steps: readonly Migration[]): Promise<void> {
  for (let current = false; !current;) {
    current = await storage.write(async (reader, changes) => {
      const version = (await getRecord<{ version: number }>(reader, 'format', 'format'))?.version ?? 0;
      if (version > steps.length) throw new Fault('storage.newer');
      if (version === steps.length) return true;
      await steps[version](reader, changes);
      changes.push(putRecord('format', { id: 'format', version: version + 1 }));
      return version + 1 === steps.length;
    });
  }
}
