import { z } from 'zod';

import { nameField, unitField, uuidField } from './fields';
import { MAX_ANNOTATIONS, MAX_PEN_POINTS, MAX_VIDEO_BYTES } from './mediaLimits';

/** In pixels of the upright image, from its top left corner. */
const point = z.tuple([z.number(), z.number()]);
const ink = z.enum(['red', 'yellow', 'green', 'blue', 'black', 'white']);

const annotationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('pen'),
    ink,
    points: z.array(point).min(1).max(MAX_PEN_POINTS),
  }),
  z.object({
    kind: z.literal('text'),
    ink,
    points: z.array(point).length(1),
    text: nameField,
  }),
  z.object({
    kind: z.enum(['arrow', 'distance']),
    ink,
    points: z.array(point).length(2),
  }),
  // The middle point is the vertex.
  z.object({ kind: z.literal('angle'), ink, points: z.array(point).length(3) }),
  z.object({
    kind: z.literal('scale'),
    ink,
    points: z.array(point).length(2),
    length: z.number().positive(),
    unit: unitField,
  }),
]);
export type Annotation = z.infer<typeof annotationSchema>;

/** An item never changes: annotating makes a new item over the same file. So equal ids mean equal content. */
export const mediaItemSchema = z.object({
  id: uuidField,
  type: z.enum(['photo', 'video', 'gif']),
  /** Relative to the app's media folder, which iOS moves at every update. */
  localUri: z.string().regex(/^[0-9a-f-]{36}\.(jpg|png|webp|gif|mp4|mov)$/),
  /** Of the upright picture. */
  width: z.int().positive(),
  height: z.int().positive(),
  byteLength: z.int().positive().max(MAX_VIDEO_BYTES),
  annotations: z.array(annotationSchema).max(MAX_ANNOTATIONS),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;
