import { toByteArray } from 'base64-js';

import { MAX_JOURNAL_ENTRIES } from '../../../contracts/mediaLimits';
import type { AnnotatedImage } from '../../Models/Annotation';
import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import {
  entriesMoved,
  inJournalOrder,
  mediaIdOf,
  mediaIdsIn,
  mediaUriFor,
  type JournalEntry,
  type ListedEntry,
} from '../../Models/JournalEntry';
import type { MediaItem } from '../../Models/MediaItem';
import type { Ports } from '../../Platform/Ports';
import type { Media } from '../Media/Media';
import type { Vault } from '../Vault/Vault';

export interface Journal {
  list(experimentId: string): Promise<ListedEntry[]>;
  /** `png` is base64. */
  addSnapshot(experimentId: string, png: string): Promise<void>;
  addMedia(experimentId: string, item: MediaItem): Promise<void>;
  /** Without `entryId`, each of these two adds an entry. */
  saveText(experimentId: string, entryId: string | undefined, text: string): Promise<void>;
  saveAnnotated(experimentId: string, entryId: string | undefined, image: AnnotatedImage): Promise<void>;
  move(experimentId: string, entryId: string, step: number): Promise<void>;
  remove(entryId: string): Promise<void>;
}

interface JournalNeeds {
  ports: Pick<Ports, 'clock'>;
  vault: Vault;
  media: Media;
}

type Content = Pick<JournalEntry, 'kind' | 'mediaUri' | 'originalUri' | 'text'>;

export function createJournal({ ports, vault, media }: JournalNeeds): Journal {
  const entries = vault.collection<JournalEntry>('journal');

  async function newEntry(experimentId: string, kind: JournalEntry['kind']): Promise<JournalEntry> {
    const earlier = await entries.list(experimentId);
    if (earlier.length >= MAX_JOURNAL_ENTRIES) throw new Fault('journal.full', { limit: MAX_JOURNAL_ENTRIES });
    const order = Math.max(-1, ...earlier.map(entry => entry.order)) + 1;
    return { id: newId(), experimentId, kind, order, createdAt: ports.clock.date().toISOString() };
  }

  /** The entry is already safe, so a failure here only leaves waste for a later sweep. */
  async function tidy(settledIds: string[], sweep: boolean): Promise<void> {
    await Promise.allSettled(settledIds.map(id => media.settle(id)));
    if (sweep) await media.sweep().catch(() => undefined);
  }

  /** An entry that another tab has deleted meanwhile is added anew, so the work is not lost. */
  async function save(experimentId: string, entryId: string | undefined, { kind, ...content }: Content): Promise<void> {
    const stored = entryId === undefined ? undefined : await entries.get(entryId);
    const entry = { ...(stored ?? (await newEntry(experimentId, kind))), ...content };
    await entries.put(entry);
    await tidy(mediaIdsIn([entry]), false);
  }

  return {
    async list(experimentId) {
      const listed = inJournalOrder(await entries.list(experimentId)).map(async entry => {
        const mediaId = mediaIdOf(entry);
        return { ...entry, item: mediaId === undefined ? undefined : await media.get(mediaId) };
      });
      return Promise.all(listed);
    },

    async addSnapshot(experimentId, png) {
      const { id } = await media.addBytes(toByteArray(png));
      await save(experimentId, undefined, { kind: 'snapshot', mediaUri: mediaUriFor(id) });
    },

    addMedia: (experimentId, { id }) => save(experimentId, undefined, { kind: 'image', mediaUri: mediaUriFor(id) }),

    saveText: (experimentId, entryId, text) => save(experimentId, entryId, { kind: 'note', text }),

    async saveAnnotated(experimentId, entryId, { original, annotations, finished }) {
      const editable = mediaUriFor((await media.annotate(original, annotations)).id);
      const uris = finished
        ? { mediaUri: mediaUriFor((await media.addBytes(toByteArray(finished))).id), originalUri: editable }
        : { mediaUri: editable, originalUri: undefined };
      await save(experimentId, entryId, { kind: 'image', ...uris });
      await tidy([original.id], true);
    },

    move: async (experimentId, entryId, step) =>
      entries.put(...entriesMoved(await entries.list(experimentId), entryId, step)),

    async remove(entryId) {
      await entries.remove(entryId);
      await tidy([], true);
    },
  };
}
