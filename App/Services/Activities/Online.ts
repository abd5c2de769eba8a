import { byTitle, type Activity, type Shelf } from '../../Models/LabActivity';
import type { MediaItem } from '../../Models/MediaItem';
import type { Api } from '../Api/Api';
import type { Media } from '../Media/Media';
import type { Vault } from '../Vault/Vault';

export interface OnlineNeeds {
  vault: Pick<Vault, 'collection'>;
  api: Pick<Api, 'listActivities' | 'downloadActivityMedia'>;
  media: Pick<Media, 'get' | 'restore'>;
}

export interface OnlineCatalogue {
  /** What the last download left on this device. */
  cached(): Promise<Activity[]>;
  /** Brings the cache into step with the server, on which only a higher version replaces a cached activity. */
  download(signal?: AbortSignal): Promise<Shelf>;
  /** Fetches those of the wanted pictures and videos that are not here yet. Only a catalogue activity has any. */
  fetchMedia(activityId: string, wantedIds: readonly string[]): Promise<void>;
}

interface Cached extends Activity {
  media: MediaItem[];
}

function withoutMedia(records: Iterable<Cached>): Activity[] {
  return byTitle([...records].map(({ media: _media, ...activity }) => activity));
}

export function onlineCatalogue(needs: OnlineNeeds): OnlineCatalogue {
  const cache = needs.vault.collection<Cached>('catalogue');
  const arriving = new Map<string, Promise<void>>();

  async function fetchMissing(activityId: string, item: MediaItem): Promise<void> {
    if (await needs.media.get(item.id)) return;
    await needs.media.restore(item, await needs.api.downloadActivityMedia(activityId, item.id));
  }

  /** A download outlasts the screen that began it, so whoever asks meanwhile waits for the same one. */
  function fetchOnce(activityId: string, item: MediaItem): Promise<void> {
    const arrival = arriving.get(item.id) ?? fetchMissing(activityId, item).finally(() => arriving.delete(item.id));
    arriving.set(item.id, arrival);
    return arrival;
  }

  return {
    cached: async () => withoutMedia(await cache.list()),

    async download(signal) {
      const [entries, stored, { coverOf, vetShelf }] = await Promise.all([
        needs.api.listActivities(signal),
        cache.list(),
        import('./Vetting'),
      ]);
      const { activities, refused } = vetShelf(entries);
      const listed = new Map(entries.map(coverOf).map(({ id, media }) => [id, media]));
      const current = new Map(stored.filter(({ id }) => listed.has(id)).map(record => [record.id, record]));
      const fresh: Cached[] = [];
      for (const activity of activities) {
        if (activity.version <= (current.get(activity.id)?.version ?? 0)) continue;
        const record = { ...activity, media: listed.get(activity.id) ?? [] };
        current.set(activity.id, record);
        fresh.push(record);
      }
      await cache.put(...fresh);
      await cache.remove(...stored.map(({ id }) => id).filter(id => !listed.has(id)));
      return { activities: withoutMedia(current.values()), refused };
    },

    async fetchMedia(activityId, wantedIds) {
      for (const item of (await cache.get(activityId))?.media ?? []) {
        if (wantedIds.includes(item.id)) await fetchOnce(activityId, item);
      }
    },
  };
}
