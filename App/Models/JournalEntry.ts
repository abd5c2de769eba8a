import type { JournalEntry } from '../../contracts/journal';
import type { MediaItem } from './MediaItem';

export type { JournalEntry } from '../../contracts/journal';

/** An entry with the media item that it shows. */
export type ListedEntry = JournalEntry & { item?: MediaItem };

const MEDIA_SCHEME = 'media:';

/** What the entry is called in the list and in an export. */
export function sortOfEntry({ kind, item }: ListedEntry): 'snapshot' | 'note' | MediaItem['type'] {
  return kind === 'image' ? (item?.type ?? 'photo') : kind;
}

export function mediaUriFor(mediaId: string): string {
  return MEDIA_SCHEME + mediaId;
}

/** The item that an entry shows. */
export function mediaIdOf({ mediaUri }: JournalEntry): string | undefined {
  return mediaUri?.slice(MEDIA_SCHEME.length);
}

/** The item to annotate. */
export function originalIdOf(entry: JournalEntry): string | undefined {
  return entry.originalUri?.slice(MEDIA_SCHEME.length) ?? mediaIdOf(entry);
}

/** Every item that the entries need. */
export function mediaIdsIn(entries: readonly JournalEntry[]): string[] {
  const ids = entries.flatMap(entry => [mediaIdOf(entry), originalIdOf(entry)]);
  return [...new Set(ids.filter(id => id !== undefined))];
}

export function inJournalOrder(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((a, b) => a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** The entries whose order changes when one of them moves by `step` places. */
export function entriesMoved(entries: readonly JournalEntry[], entryId: string, step: number): JournalEntry[] {
  const listed = inJournalOrder(entries);
  const from = listed.findIndex(entry => entry.id === entryId);
  if (from < 0) return [];
  listed.splice(Math.max(0, from + step), 0, ...listed.splice(from, 1));
  return listed.flatMap((entry, order) => (entry.order === order ? [] : { ...entry, order }));
}
