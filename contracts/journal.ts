import { z } from 'zod';

import { instantField, textField, uuidField } from './fields';

/** `media:` and the id of a media item. */
const mediaUriField = z.string().regex(/^media:[0-9a-fA-F-]{36}$/);

export const journalEntrySchema = z.object({
  id: uuidField,
  experimentId: uuidField,
  /** An image is a photo, a video or a GIF. */
  kind: z.enum(['snapshot', 'note', 'image']),
  mediaUri: mediaUriField.optional(),
  /** Once annotated, `mediaUri` is the finished picture. This is the original, with its annotations still editable. */
  originalUri: mediaUriField.optional(),
  /** The note, or the caption. */
  text: textField.optional(),
  createdAt: instantField,
  /** Entries are listed by rising order. */
  order: z.int().min(0),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
