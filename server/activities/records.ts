import type { Activity } from '../../contracts/activity';
import type { Backend } from '../backend';
import type { Tables } from '../database/tables';
import { digestOf } from '../secrets';

import type { ActivityBundle } from './activityFile';

/** Adds a school's own activity, or replaces it with a higher version. */
export async function addActivity({ db: pool, blobs }: Backend, { activity, media }: ActivityBundle): Promise<void> {
  const body = JSON.stringify({ ...activity, media: media.length > 0 ? media.map(({ item }) => item) : undefined });
  const old = await pool.selectFrom('activities').select('body').where('id', '=', activity.id).executeTakeFirst();
  const oldVersion = old && old.body !== body ? (JSON.parse(old.body) as Activity).version : 0;
  if (oldVersion >= activity.version) {
    throw new Error(`version: the catalogue has version ${oldVersion}, and devices only take up a higher one`);
  }
  await blobs.writing(async write => {
    const rows: Tables['activityMedia'][] = [];
    for (const { item, bytes } of media)
      rows.push({ activityId: activity.id, mediaId: item.id, ...(await write([bytes])) });
    await pool.transaction().execute(async db => {
      await db.deleteFrom('activities').where('id', '=', activity.id).execute();
      await db
        .insertInto('activities')
        .values({ id: activity.id, body, digest: digestOf(body) })
        .execute();
      if (rows.length > 0) await db.insertInto('activityMedia').values(rows).execute();
    });
  });
  await blobs.sweep();
}
