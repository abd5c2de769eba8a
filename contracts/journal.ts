import { z } from "zod";

import { instantField, textField, uuidField } from "./fields";

export const journalEntrySchema = z.object({
  id: uuidField,
  experimentId: uuidField,
  /** An image is a photo, a video or a GIF. */
  kind: z.enum(["snapshot", "note", "image"]),
  /** `media:` and the id of a media item. */
  mediaUri: z
    .string()
    .regex(/^media:[0-9a-fA-F-]{36}$/)
    .optional(),
  /** The note, or the caption. */
  text: textField.optional(),
  createdAt: instantField,
  /** Entries are listed by rising order. */
  order: z.int().min(0),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
