import { z } from 'zod';

import { keyField, nameField, textField, unitField, uuidField } from './fields';
import { fitsGrid, overlaps } from './grid';
import {
  MAX_COLUMNS,
  MAX_OPTIONS,
  MAX_PAGES,
  MAX_SKETCH_STROKES,
  MAX_STROKE_POINTS,
  MAX_TILES_PER_PAGE,
} from './limits';

/** A fixed axis range, with the unit that it was typed in. */
const rangeSchema = z
  .object({ min: z.number(), max: z.number(), unit: unitField })
  .refine(range => range.min < range.max, 'A range must end above its start');
export type AxisRange = z.infer<typeof rangeSchema>;

const sketchSchema = z.object({
  xUnit: unitField,
  yUnit: unitField,
  strokes: z.array(z.array(z.tuple([z.number(), z.number()])).max(MAX_STROKE_POINTS)).max(MAX_SKETCH_STROKES),
});
export type Sketch = z.infer<typeof sketchSchema>;

const displayConfigSchema = z.object({
  /** The columns shown. Empty means every column. */
  measurementIds: z.array(keyField).max(MAX_COLUMNS),
  /** `x` is a column id. Without it, the axis is time. */
  axes: z.object({ x: keyField.optional() }).optional(),
  ranges: z.object({ x: rangeSchema.optional(), y: rangeSchema.optional(), y2: rangeSchema.optional() }).optional(),
  marks: z.enum(['line', 'points']).optional(),
  followSeconds: z.number().positive().optional(),
  prediction: sketchSchema.optional(),
});
export type DisplayConfig = z.infer<typeof displayConfigSchema>;

const assessmentSchema = z
  .object({
    id: uuidField,
    tileId: uuidField,
    type: z.enum(['choice', 'dropdown', 'text']),
    prompt: textField,
    options: z.array(textField).max(MAX_OPTIONS),
    correctIndex: z.int().min(0).optional(),
    feedback: textField.optional(),
    /** The typed answer, or the text of the chosen option. */
    response: textField.optional(),
  })
  .refine(
    ({ correctIndex, options }) => correctIndex === undefined || correctIndex < options.length,
    'The right answer is not one of the options',
  );
export type Assessment = z.infer<typeof assessmentSchema>;

const mediaConfigSchema = z.object({ mediaId: uuidField.optional(), caption: textField });

const frame = { id: uuidField, x: z.int(), y: z.int(), w: z.int(), h: z.int() };

const tileSchema = z.discriminatedUnion('kind', [
  z.object({ ...frame, kind: z.enum(['graph', 'bar', 'meter', 'digits', 'table']), config: displayConfigSchema }),
  // `diagram` names a drawing that ships with the app.
  z.object({ ...frame, kind: z.literal('image'), config: mediaConfigSchema.extend({ diagram: nameField.optional() }) }),
  z.object({ ...frame, kind: z.literal('video'), config: mediaConfigSchema }),
  z.object({ ...frame, kind: z.literal('text'), config: z.object({ markdown: textField }) }),
  z.object({ ...frame, kind: z.literal('assessment'), config: assessmentSchema }),
]);
export type Tile = z.infer<typeof tileSchema>;

const pageSchema = z.object({
  id: uuidField,
  /** Absent while the page belongs to an activity. */
  experimentId: uuidField.optional(),
  order: z.int().min(0),
  title: nameField,
  tiles: z
    .array(tileSchema)
    .max(MAX_TILES_PER_PAGE, { abort: true })
    .refine(tiles => tiles.every(fitsGrid), 'A tile lies outside the page')
    .refine(tiles => tiles.every((a, i) => tiles.slice(0, i).every(b => !overlaps(a, b))), 'Two tiles overlap'),
});
export type Page = z.infer<typeof pageSchema>;

export const pagesSchema = z.array(pageSchema).min(1).max(MAX_PAGES);
