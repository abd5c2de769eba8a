import type { Activity } from '../../contracts/activity';
import { readActivityFile } from '../activities/activityFile';
import { addActivity } from '../activities/records';
import { blaming } from '../causes';

import { withBackend } from './withBackend';

export async function add(file: string): Promise<void> {
  const bundle = await blaming(file, () => readActivityFile(file));
  await withBackend(backend => blaming(file, () => addActivity(backend, bundle)));
  console.log(`Added "${bundle.activity.title}", version ${bundle.activity.version}.`);
}

export function list(): Promise<void> {
  return withBackend(async ({ db }) => {
    const rows = await db.selectFrom('activities').select('body').orderBy('id').execute();
    if (rows.length === 0) console.error('No activities have been added.');
    for (const { body } of rows) {
      const { id, version, title } = JSON.parse(body) as Activity;
      console.log(`${id}\tversion ${version}\t${JSON.stringify(title)}`);
    }
  });
}

export function remove(id: string): Promise<void> {
  return withBackend(async ({ db, blobs }) => {
    const removed = await db.deleteFrom('activities').where('id', '=', id).returning('id').executeTakeFirst();
    if (!removed) throw new Error(`No added activity has the id ${id}. See: kymo activity list`);
    await blobs.sweep();
    console.log(`Removed ${id}.`);
  });
}
