import type Database from 'better-sqlite3';

import type { SqliteConnection } from '../../App/Platform/Storage/Sqlite';

type Row = Record<string, unknown>;

function toBinding(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? Buffer.from(value as ArrayBuffer) : value;
}

function withArrayBuffers(row: Row): Row {
  for (const [name, value] of Object.entries(row)) {
    if (Buffer.isBuffer(value)) row[name] = value.buffer;
  }
  return row;
}

/** Real SQLite behind the two calls of react-native-nitro-sqlite that Kymo uses, with the library's own rules. */
export function nitroConnection(database: Database.Database): SqliteConnection {
  function execute(query: string, params: unknown[] = []): Row[] {
    // `pragma` steps a statement to its end, as the library does. `run` would free one page only.
    if (query.startsWith('PRAGMA ')) return database.pragma(query.slice('PRAGMA '.length)) as Row[];
    const statement = database.prepare(query).bind(...params.map(toBinding));
    if (statement.reader) return (statement.all() as Row[]).map(withArrayBuffers);
    statement.run();
    return [];
  }

  return {
    executeAsync: async (query: string, params?: unknown[]) => ({ rows: { _array: execute(query, params) } }),
    executeBatchAsync: async commands => {
      if (commands.length === 0) throw new Error('No SQL batch commands provided');
      database.transaction(() => commands.forEach(({ query, params }) => execute(query, params))).exclusive();
      return {};
    },
  } as SqliteConnection;
}
