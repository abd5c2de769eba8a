import type { StorageChange, StorageReader } from '../../Platform/Storage/StoragePort';
import type { CollectionItem, CollectionName } from './Vault';

export type RecordKind = CollectionName | 'format' | 'experiments' | 'summaries' | 'runs' | 'leases' | 'stages';

export async function getRecord<Item>(reader: StorageReader, kind: RecordKind, id: string): Promise<Item | undefined> {
  const record = await reader.record(kind, id);
  return record && (JSON.parse(record.json) as Item);
}

export async function listRecords<Item>(reader: StorageReader, kind: RecordKind, owner?: string): Promise<Item[]> {
  return (await reader.records(kind, owner)).map(record => JSON.parse(record.json) as Item);
}

export function putRecord<Item extends CollectionItem>(
  kind: RecordKind,
  item: Item,
  owner = item.experimentId ?? '',
): StorageChange {
  return { type: 'putRecord', record: { kind, id: item.id, owner, json: JSON.stringify(item) } };
}

export function removeRecord(kind: RecordKind, id: string): StorageChange {
  return { type: 'removeRecord', kind, id };
}
