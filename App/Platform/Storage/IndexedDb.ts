import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB } from 'idb';

import { Fault } from '../../Models/Fault';
import type { StorageChange, StoragePort, StorageReader, StoredBlock, StoredRecord } from './StoragePort';

interface Schema extends DBSchema {
  records: { key: [string, string]; value: StoredRecord; indexes: { byOwner: [string, string] } };
  blocks: { key: [string, string, number]; value: StoredBlock };
}

const STORES = ['records', 'blocks'] as const;
type Transaction<Mode extends IDBTransactionMode> = IDBPTransaction<Schema, typeof STORES, Mode>;

/** Step n takes the stores from version n to n + 1. */
const SCHEMA_STEPS: ((database: IDBPDatabase<Schema>) => void)[] = [
  database => {
    database.createObjectStore('records', { keyPath: ['kind', 'id'] }).createIndex('byOwner', ['owner', 'kind']);
    database.createObjectStore('blocks', { keyPath: ['runId', 'seriesId', 'startIndex'] });
  },
];

/** Every key that begins with `prefix`. An array sorts after any string or number. */
function keysUnder(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

function readerOf(transaction: Transaction<'readonly' | 'readwrite'>): StorageReader {
  const records = transaction.objectStore('records');
  const blocks = transaction.objectStore('blocks');
  return {
    record: (kind, id) => records.get([kind, id]),
    records: (kind, owner) =>
      owner === undefined ? records.getAll(keysUnder(kind)) : records.index('byOwner').getAll([owner, kind]),
    blocks: (runId, seriesId, fromIndex, limit) =>
      blocks.getAll(IDBKeyRange.bound([runId, seriesId, fromIndex], [runId, seriesId, Infinity]), limit),
    lastBlock: async (runId, seriesId) => (await blocks.openCursor(keysUnder(runId, seriesId), 'prev'))?.value,
  };
}

function apply(transaction: Transaction<'readwrite'>, change: StorageChange): Promise<unknown> {
  const records = transaction.objectStore('records');
  const blocks = transaction.objectStore('blocks');
  switch (change.type) {
    case 'putRecord':
      return records.put(change.record);
    case 'removeRecord':
      return records.delete([change.kind, change.id]);
    case 'removeOwned':
      return records
        .index('byOwner')
        .getAllKeys(keysUnder(change.owner))
        .then(keys => Promise.all(keys.map(key => records.delete(key))));
    case 'putBlock':
      return blocks.put(change.block);
    case 'removeSeries':
      return blocks.delete(keysUnder(change.runId, change.seriesId));
    case 'removeBlocks':
      return blocks.delete(keysUnder(change.runId));
  }
}

/** A request that fails aborts its transaction. One that is refused before it is made does not. */
async function applyAll(transaction: Transaction<'readwrite'>, changes: readonly StorageChange[]): Promise<void> {
  const requests: Promise<unknown>[] = [];
  try {
    for (const change of changes) requests.push(apply(transaction, change));
  } catch (error) {
    void Promise.allSettled(requests);
    transaction.abort();
    throw error;
  }
  await Promise.all(requests);
}

const FAULT_KEYS: Record<string, string | undefined> = {
  QuotaExceededError: 'storage.full',
  VersionError: 'storage.newer',
  SecurityError: 'storage.blocked',
};

function explained(error: unknown): unknown {
  const key = error instanceof DOMException ? FAULT_KEYS[error.name] : undefined;
  return key ? new Fault(key) : error;
}

/** Reads only each series' last block, which tells how long the series is. */
async function contentBytes(transaction: Transaction<'readonly'>): Promise<number> {
  let total = (await transaction.objectStore('records').getAll()).reduce((sum, { json }) => sum + json.length, 0);
  let cursor = await transaction.objectStore('blocks').openCursor(null, 'prev');
  while (cursor) {
    const { runId, seriesId, startIndex, count, bytes } = cursor.value;
    total += (startIndex + count) * (bytes.byteLength / count);
    cursor = await cursor.continue([runId, seriesId, -1]);
  }
  return total;
}

interface IndexedDbStorage extends Pick<StoragePort, 'read' | 'write'> {
  /** The bytes of what is stored, for where the browser gives no figure of its own. */
  measure(): Promise<number>;
}

export function indexedDbStorage(name: string): IndexedDbStorage {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  function forgetConnection(): void {
    connection = undefined;
  }

  async function connect(): Promise<IDBPDatabase<Schema>> {
    const database: IDBPDatabase<Schema> = await openDB<Schema>(name, SCHEMA_STEPS.length, {
      upgrade: (upgrading, oldVersion) => SCHEMA_STEPS.slice(oldVersion).forEach(step => step(upgrading)),
      blocking: () => {
        database.close();
        forgetConnection();
      },
      terminated: forgetConnection,
    });
    return database;
  }

  async function inTransaction<Mode extends 'readonly' | 'readwrite', Result>(
    mode: Mode,
    task: (transaction: Transaction<Mode>) => Promise<Result>,
  ): Promise<Result> {
    let transaction: Transaction<Mode> | undefined;
    try {
      connection ??= connect();
      transaction = (await connection).transaction(STORES, mode);
      const [result] = await Promise.all([task(transaction), transaction.done]);
      return result;
    } catch (error) {
      if (!transaction) forgetConnection();
      // A request only says that it was aborted. The transaction says why.
      throw explained(transaction?.error ?? error);
    }
  }

  return {
    read: query => inTransaction('readonly', transaction => query(readerOf(transaction))),
    write: plan =>
      inTransaction('readwrite', async transaction => {
        const changes: StorageChange[] = [];
        const result = await plan(readerOf(transaction), changes);
        await applyAll(transaction, changes);
        return result;
      }),
    measure: () => inTransaction('readonly', contentBytes),
  };
}
