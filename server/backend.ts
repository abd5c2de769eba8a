import { join } from 'node:path';

import { blaming } from './causes';
import { openDatabase } from './database/open';
import type { Database } from './database/tables';
import { Bus } from './relay/bus';
import type { Settings } from './settings';
import { Blobs } from './uploads/blobs';
import { databaseShelf, folderShelf } from './uploads/shelves';

export interface Surroundings {
  now: () => number;
  log: (line: string) => void;
}

/** What the routes, the relay and the commands all work on. */
export interface Backend extends Surroundings {
  settings: Settings;
  db: Database;
  blobs: Blobs;
  bus: Bus;
  close: () => Promise<void>;
}

async function openBus(redisUrl: string | undefined, log: Surroundings['log']): Promise<Bus> {
  if (!redisUrl) return new Bus();
  const { RedisBus } = await import('./relay/redisBus');
  return blaming('REDIS_URL', () => new RedisBus(redisUrl, log).connect());
}

export async function openBackend(
  settings: Settings,
  { now = Date.now, log = console.error }: Partial<Surroundings> = {},
): Promise<Backend> {
  const db = await openDatabase(settings, log);
  const bus = await openBus(settings.redisUrl, log).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  // Several servers share nothing but their database, so that is where their files go.
  const shelf = settings.databaseUrl ? databaseShelf(db) : folderShelf(db, join(settings.dataFolder, 'files'));
  return {
    settings,
    db,
    bus,
    now,
    log,
    blobs: new Blobs(db, shelf, now),
    async close() {
      bus.close();
      await db.destroy();
    },
  };
}
