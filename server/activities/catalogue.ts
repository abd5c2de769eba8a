import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { activitySchema } from '../../contracts/activity';
import type { Backend } from '../backend';
import { causeOf } from '../causes';
import { digestOf } from '../secrets';

export interface Catalogue {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

/** Unlike Buffer's own decoding, this drops the byte-order mark that Windows editors write. */
export function jsonOf(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Each valid activity's JSON, by id. An invalid file is reported and left out. */
async function readFolder(folder: string, log: Backend['log']): Promise<Map<string, string>> {
  const bodies = new Map<string, string>();
  const files = await readdir(folder, { recursive: true }).catch((error: unknown) => {
    log(`The catalogue's folder cannot be read: ${causeOf(error)}`);
    return [];
  });
  for (const file of files.filter(name => name.endsWith('.json')).sort()) {
    try {
      const activity = activitySchema.parse(jsonOf(await readFile(join(folder, file))));
      if (bodies.has(activity.id)) throw new Error('id: another activity has it');
      bodies.set(activity.id, JSON.stringify(activity));
    } catch (error) {
      log(`${file} is left out of the catalogue: ${causeOf(error)}`);
    }
  }
  return bodies;
}

/** Gives the shipped activities and the school's own, and builds the reply again only when the school's change. */
export function catalogueReader({ db, log }: Backend, folder: string): () => Promise<Catalogue> {
  let shipped: Promise<Map<string, string>> | undefined;
  let built: { from: string; catalogue: Promise<Catalogue> } | undefined;

  async function build(): Promise<Catalogue> {
    const bodies = new Map(await (shipped ??= readFolder(folder, log)));
    for (const { id, body } of await db.selectFrom('activities').selectAll().orderBy('id').execute())
      bodies.set(id, body);
    const text = `[${[...bodies.values()].join()}]`;
    return { etag: `W/"${digestOf(text)}"`, plain: Buffer.from(text), gzipped: await promisify(gzip)(text) };
  }

  return async () => {
    const own = await db.selectFrom('activities').select('digest').orderBy('id').execute();
    const from = own.map(activity => activity.digest).join();
    if (built?.from !== from) built = { from, catalogue: build() };
    return built.catalogue.catch((error: unknown) => {
      built = undefined;
      throw error;
    });
  };
}
