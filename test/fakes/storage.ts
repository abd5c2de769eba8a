import Database from 'better-sqlite3';

import { sqliteStorage } from '../../App/Platform/Storage/Sqlite';
import { nitroConnection } from '../support/sqlite';

/** The phone's own storage code, on real SQLite in memory. */
export function fakeStorage(database = new Database(':memory:')) {
  return {
    ...sqliteStorage(() => nitroConnection(database)),
    database,
    /** Leaves room for this many more pages of 4 KB. */
    fillDisk(sparePages = 0) {
      database.pragma(`max_page_count = ${Number(database.pragma('page_count', { simple: true })) + sparePages}`);
    },
    freeDisk() {
      database.pragma('max_page_count = 1000000');
    },
  };
}
