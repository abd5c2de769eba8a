import type { JournalEntry } from "../../contracts/journal";

export type { JournalEntry } from "../../contracts/journal";

const MEDIA_SCHEME = "media:";

export function mediaUriFor(mediaId: string): string {
  return MEDIA_SCHEME + mediaId;
}

export function mediaIdOf({ mediaUri }: JournalEntry): string | undefined {
  return mediaUri?.slice(MEDIA_SCHEME.length);
}

export function inJournalOrder(
  entries: readonly JournalEntry[],
): JournalEntry[] {
  return [...entries].sort(
    (a, b) =>
      a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

/** The entries whose order changes when one of them moves by `step` places. */
export function entriesMoved(
  entries: readonly JournalEntry[],
  entryId: string,
  step: number,
): JournalEntry[] {
  const listed = inJournalOrder(entries);
  const from = listed.findIndex((entry) => entry.id === entryId);
  if (from < 0) return [];
  listed.splice(Math.max(0, from + step), 0, ...listed.splice(from, 1));
  return listed.flatMap((entry, order) =>
    entry.order === order ? [] : { ...entry, order },
  );
}
