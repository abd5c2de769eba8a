import type { NitroSQLiteConnection, SQLiteValue } from 'react-native-nitro-sqlite';

import { Fault } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';
import type { BlockContents, StorageChange, StoragePort, StorageReader, StoredRecord } from './StoragePort';

export type SqliteConnection = Pick<NitroSQLiteConnection, 'executeAsync' | 'executeBatchAsync'>;

const SETTINGS = [
  'PRAGMA auto_vacuum = INCREMENTAL',
  'PRAGMA journal_mode = WAL',
  'PRAGMA journal_size_limit = 8388608',
  'PRAGMA synchronous = NORMAL',
];

/** Step n takes the tables from `user_version` n to n + 1. */
const SCHEMA_STEPS = [
  [
    `CREATE TABLE records (
      kind TEXT NOT NULL, id TEXT NOT NULL, owner TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (kind, id))`,
    'CREATE INDEX recordsByOwner ON records (owner, kind)',
    `CREATE TABLE blocks (
      runId TEXT NOT NULL, seriesId TEXT NOT NULL, startIndex INTEGER NOT NULL, count INTEGER NOT NULL,
      flags BLOB, bytes BLOB NOT NULL, PRIMARY KEY (runId, seriesId, startIndex))`,
  ],
];

const OF_SERIES = 'FROM blocks WHERE runId = ? AND seriesId = ?';
const SELECT_BLOCKS = `SELECT startIndex, count, flags, bytes ${OF_SERIES}`;
// The library passes on SQLite's message and not its code.
const DISK_FULL = 'database or disk is full';

/** Well within SQLite's limit on one statement. */
const MAX_PARAMS = 900;

interface Command {
  query: string;
  params: SQLiteValue[];
}

function commandFor(change: StorageChange): Command {
  switch (change.type) {
    case 'putRecord': {
      const { kind, id, owner, json } = change.record;
      return { query: 'REPLACE INTO records VALUES (?, ?, ?, ?)', params: [kind, id, owner, json] };
    }
    case 'removeRecord':
      return { query: 'DELETE FROM records WHERE kind = ? AND id = ?', params: [change.kind, change.id] };
    case 'removeOwned':
      return { query: 'DELETE FROM records WHERE owner = ?', params: [change.owner] };
    case 'putBlock': {
      const { runId, seriesId, startIndex, count, flags, bytes } = change.block;
      const params = [runId, seriesId, startIndex, count, flags, bytes];
      return { query: 'REPLACE INTO blocks VALUES (?, ?, ?, ?, ?, ?)', params };
    }
    case 'removeSeries':
      return { query: `DELETE ${OF_SERIES}`, params: [change.runId, change.seriesId] };
    case 'removeBlocks':
      return { query: 'DELETE FROM blocks WHERE runId = ?', params: [change.runId] };
  }
}

/** The library compiles every command anew, so rows that go into one table one after another share a statement. */
function commandsFor(changes: readonly StorageChange[]): Command[] {
  const commands: Command[] = [];
  for (const change of changes) {
    const { query, params } = commandFor(change);
    const last = commands[commands.length - 1];
    if (query.startsWith('REPLACE') && last?.query.startsWith(query) && last.params.length < MAX_PARAMS) {
      last.query += `, ${query.slice(query.indexOf('('))}`;
      last.params.push(...params);
    } else commands.push({ query, params });
  }
  return commands;
}

async function rowsOf<Row>(database: SqliteConnection, query: string, ...params: SQLiteValue[]): Promise<Row[]> {
  return (await database.executeAsync(query, params)).rows._array as Row[];
}

function readerOf(database: SqliteConnection): StorageReader {
  return {
    record: async (kind, id) =>
      (await rowsOf<StoredRecord>(database, 'SELECT * FROM records WHERE kind = ? AND id = ?', kind, id))[0],
    records: (kind, owner) =>
      owner === undefined
        ? rowsOf(database, 'SELECT * FROM records WHERE kind = ?', kind)
        : rowsOf(database, 'SELECT * FROM records WHERE owner = ? AND kind = ?', owner, kind),
    blocks: (...params) =>
      rowsOf(database, `${SELECT_BLOCKS} AND startIndex >= ? ORDER BY startIndex LIMIT ?`, ...params),
    lastBlock: async (...params) =>
      (await rowsOf<BlockContents>(database, `${SELECT_BLOCKS} ORDER BY startIndex DESC LIMIT 1`, ...params))[0],
  };
}

async function prepare(database: SqliteConnection): Promise<void> {
  for (const setting of SETTINGS) await database.executeAsync(setting);
  const [{ user_version: version }] = await rowsOf<{ user_version: number }>(database, 'PRAGMA user_version');
  if (version > SCHEMA_STEPS.length) throw new Fault('storage.newer');
  if (version === SCHEMA_STEPS.length) return;
  const queries = [...SCHEMA_STEPS.slice(version).flat(), `PRAGMA user_version = ${SCHEMA_STEPS.length}`];
  await database.executeBatchAsync(queries.map(query => ({ query })));
}

/**
 * Changes go as one batch, which is a transaction off the JavaScript thread. The library's
 * `transaction` is no use here: on a full disk its own rollback fails and hides the cause.
 */
export function sqliteStorage(connect: () => SqliteConnection): StoragePort {
  const inTurn = takingTurns();
  let connection: SqliteConnection | undefined;
  let prepared = false;

  function withDatabase<Result>(task: (database: SqliteConnection) => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      try {
        connection ??= connect();
        if (!prepared) await prepare(connection);
        prepared = true;
        return await task(connection);
      } catch (error) {
        throw String(error).includes(DISK_FULL) ? new Fault('storage.full') : error;
      }
    });
  }

  return {
    read: query => withDatabase(database => query(readerOf(database))),
    write: plan =>
      withDatabase(async database => {
        const changes: StorageChange[] = [];
        const result = await plan(readerOf(database), changes);
        if (changes.length > 0) await database.executeBatchAsync(commandsFor(changes));
        if (changes.some(change => change.type === 'removeBlocks')) {
          // Shrinking the file needs room of its own. Without it, the freed pages are still reused.
          await database.executeAsync('PRAGMA incremental_vacuum').catch(() => undefined);
        }
        return result;
      }),
    usedBytes: () =>
      withDatabase(async database => {
        const query = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
        return (await rowsOf<{ bytes: number }>(database, query))[0].bytes;
      }),
    // An app's own files are never cleared.
    persist: () => Promise.resolve(),
    tabs: null,
  };
}
