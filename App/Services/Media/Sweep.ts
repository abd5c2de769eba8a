import { mediaIdsIn, type JournalEntry } from '../../Models/JournalEntry';
import type { MediaItem } from '../../Models/MediaItem';
import { mediaIdsOf, type Page } from '../../Models/Page';
import type { MediaFilesPort } from '../../Platform/MediaFiles/MediaFilesPort';
import type { Vault } from '../Vault/Vault';

export interface MediaRecord {
  id: string;
  item: MediaItem;
  /** Until this time, in milliseconds, the item is kept even though nothing uses it yet. */
  sparedUntil?: number;
}

async function idsInUse(vault: Vault): Promise<Set<string>> {
  const [entries, experiments, ...activities] = await Promise.all([
    vault.collection<JournalEntry>('journal').list(),
    vault.experiments(),
    vault.collection<{ id: string; pages: Page[] }>('activities').list(),
    vault.collection<{ id: string; pages: Page[] }>('catalogue').list(),
  ]);
  const pages = [...experiments, ...activities.flat()].flatMap(owner => owner.pages);
  return new Set([...mediaIdsIn(entries), ...mediaIdsOf(pages)]);
}

/** A file, its still and a kept report are each named by an id and an ending. */
function idOfFile(name: string): string {
  return name.split('.')[0];
}

/**
 * Adding stores the record, then the file, then the use. This reads files, records and uses
 * in an order that cannot mistake an addition in progress, even another tab's, for waste.
 */
export async function sweepMedia(vault: Vault, files: MediaFilesPort, now: number): Promise<void> {
  const stored = vault.collection<MediaRecord>('media');
  const names = await files.list();
  const records = await stored.list();
  const used = records.length > 0 ? await idsInUse(vault) : new Set<string>();

  const settled = records.filter(({ id, sparedUntil }) => sparedUntil !== undefined && used.has(id));
  const waste = records.filter(({ id, sparedUntil = 0 }) => !used.has(id) && sparedUntil <= now);
  if (settled.length > 0) await stored.put(...settled.map(({ id, item }) => ({ id, item })));
  if (waste.length > 0) await stored.remove(...waste.map(record => record.id));

  const needed = new Set([
    ...(await stored.list()).map(({ item }) => idOfFile(item.localUri)),
    ...(await vault.collection('exports').list()).map(report => report.id),
  ]);
  for (const name of names) if (!needed.has(idOfFile(name))) await files.remove(name);
}
