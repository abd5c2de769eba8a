import { Fault } from '../../Models/Fault';
import type { Ledger } from './Ledger';
import { getRecord, listRecords, putRecord, removeRecord } from './Records';
import type { Collection, CollectionItem, CollectionName } from './Vault';

export function collectionIn<Item extends CollectionItem>(ledger: Ledger, name: CollectionName): Collection<Item> {
  return {
    get: id => ledger.read(reader => getRecord<Item>(reader, name, id)),
    list: experimentId => ledger.read(reader => listRecords<Item>(reader, name, experimentId)),
    put: (...items) =>
      ledger.write(async (reader, changes) => {
        // An item stored after its experiment had gone would never be removed.
        for (const experimentId of new Set(items.flatMap(item => item.experimentId ?? []))) {
          if (!(await reader.record('summaries', experimentId))) throw new Fault('storage.experimentGone');
        }
        for (const item of items) changes.push(putRecord(name, item));
      }),
    remove: (...ids) =>
      ledger.write((_reader, changes) => {
        for (const id of ids) changes.push(removeRecord(name, id));
      }),
  };
}
