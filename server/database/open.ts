import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type Dialect, Kysely, PostgresDialect, SqliteDialect } from 'kysely';

import { blaming, causeOf } from '../causes';
import { packagePath } from '../packageRoot';
import type { Settings } from '../settings';

import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** npm 12 skips the addon's build unless it is allowed, and a build fits one major version of Node. */
async function checkSqliteAddon(): Promise<void> {
  const { default: Sqlite } = await import('better-sqlite3');
  try {
    new Sqlite(':memory:').close();
  } catch (error) {
    const advice = `SQLite is not built for this Node. See "Install" in ${packagePath('docs/server.md')}`;
    throw new Error(`${advice}\n${causeOf(error)}`, { cause: error });
  }
}

async function sqlite(folder: string): Promise<Dialect> {
  const { default: Sqlite } = await import('better-sqlite3');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'kymo.sqlite'));
  // Lets the command manage accounts while a server is running.
  database.pragma('journal_mode = WAL');
  database.pragma('foreign_keys = ON');
  // Waiting for the disk at every join would hold up live samples. Uploads wait for it themselves.
  database.pragma('synchronous = NORMAL');
  return new SqliteDialect({ database });
}

async function postgres(connectionString: string, log: (line: string) => void): Promise<Dialect> {
  const { Pool } = await import('pg');
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without listeners, a dropped connection would end the process. The pool replaces it.
  pool.on('error', error => log(`PostgreSQL: ${causeOf(error)}`));
  pool.on('connect', client => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

export async function openDatabase(
  { databaseUrl, dataFolder }: Settings,
  log: (line: string) => void,
): Promise<Database> {
  if (!databaseUrl) await checkSqliteAddon();
  return blaming(databaseUrl ? 'DATABASE_URL' : 'KYMO_DATA', async () => {
    const db = new Kysely<Tables>({ dialect: await (databaseUrl ? postgres(databaseUrl, log) : sqlite(dataFolder)) });
    try {
      await migrate(db);
    } catch (error) {
      await db.destroy();
      throw error;
    }
    return db;
  });
}
