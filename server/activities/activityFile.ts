import { readFile, stat } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { type Activity, activitySchema } from '../../contracts/activity';
import { MAX_CLOUD_FILE_BYTES } from '../../contracts/apiLimits';
import {
  envelopeSchema,
  KYMO_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  mediaPathOf,
} from '../../contracts/kymoFile';
import type { MediaItem } from '../../contracts/media';
import { BYTES_PER_MB } from '../../contracts/mediaLimits';
import { blaming } from '../causes';

import { jsonOf } from './catalogue';

export interface ActivityBundle {
  activity: Activity;
  media: { item: MediaItem; bytes: Uint8Array }[];
}

function requireSize(bytes: number, limit: number): void {
  if (bytes > limit) throw new Error(`it holds more than ${limit / BYTES_PER_MB} MB`);
}

async function unpack(zip: Uint8Array, paths: string[], limit: number): Promise<Uint8Array[]> {
  let size = 0;
  const entries = await blaming('the file cannot be unpacked', () =>
    unzipSync(zip, {
      filter({ name, originalSize }) {
        if (paths.includes(name)) requireSize((size += originalSize), limit);
        return paths.includes(name);
      },
    }),
  );
  const missing = paths.find(path => !entries[path]);
  if (missing) throw new Error(`the file lacks ${missing}`);
  return paths.map(path => entries[path]);
}

async function readZipped(zip: Uint8Array): Promise<ActivityBundle> {
  const [text] = await unpack(zip, [MANIFEST_PATH], MAX_MANIFEST_BYTES);
  const json = await blaming(MANIFEST_PATH, () => jsonOf(text));
  if (envelopeSchema.parse(json).version > KYMO_VERSION) throw new Error('a newer Kymo made it, so update this server');
  const manifest = manifestSchema.parse(json);
  if (manifest.kind !== 'activity')
    throw new Error('it holds an experiment. Make a lab activity of it in the app first');
  const files = await unpack(zip, manifest.media.map(mediaPathOf), MAX_CLOUD_FILE_BYTES);
  return { activity: manifest.activity, media: manifest.media.map((item, index) => ({ item, bytes: files[index] })) };
}

/** Reads the file that the app hands out, or an activity in JSON. */
export async function readActivityFile(path: string): Promise<ActivityBundle> {
  requireSize((await stat(path)).size, MAX_CLOUD_FILE_BYTES);
  const bytes = await readFile(path);
  const bundle =
    bytes.toString('latin1', 0, 2) === 'PK'
      ? await readZipped(bytes)
      : { activity: activitySchema.parse(await blaming('not a .kymo file, nor JSON', () => jsonOf(bytes))), media: [] };

  for (const { config } of bundle.activity.pages.flatMap(page => page.tiles)) {
    if ('mediaId' in config && !bundle.media.some(({ item }) => item.id === config.mediaId)) {
      throw new Error(`the picture or video ${config.mediaId} is not in the file`);
    }
  }
  return bundle;
}
