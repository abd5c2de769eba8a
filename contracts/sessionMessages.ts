import { z } from 'zod';

import { tokenField, uploadIdField } from './api';
import { experimentSchema } from './experiment';
import { instantField, keyField, nameField, uuidField } from './fields';
import { MAX_COLUMNS, MAX_PAGES, MAX_TILES_PER_PAGE } from './limits';
import { mediaItemSchema } from './media';
import { type Page, pagesSchema, type Tile } from './page';
import { runSchema } from './run';
import { sessionStateField } from './session';
import { MAX_BATCH_VALUES, MAX_PARTICIPANTS, MAX_SHARED_SERIES_LENGTH, SESSION_PROTOCOL } from './sessionLimits';
import { needSchema } from './setup';

/** Each column may have a series of times beside it. */
const MAX_SERIES = 2 * MAX_COLUMNS;

const indexField = z.int().min(0).max(MAX_SHARED_SERIES_LENGTH);

// One pass with no copy, since every sample goes through it. Unlike z.number(), it also lets ±Infinity through.
const valuesField = z.custom<(number | null)[]>(
  values =>
    Array.isArray(values) &&
    values.length <= MAX_BATCH_VALUES &&
    values.every(value => typeof value === 'number' || value === null),
  `Expected at most ${MAX_BATCH_VALUES} numbers or nulls`,
);

// Strict, because the server passes these frames on byte for byte.
const batchSchema = z
  .strictObject({
    runId: uuidField,
    measurementId: keyField,
    startIndex: indexField,
    values: valuesField,
    /** The places in `values` that were out of the sensor's range. */
    overloads: z.array(indexField).max(MAX_BATCH_VALUES).optional(),
  })
  .refine(({ values, overloads = [] }) => overloads.every(at => at < values.length), 'An overload has no value');
export type SharedBatch = z.infer<typeof batchSchema>;

const batchesField = z.array(batchSchema).max(MAX_SERIES);

function withoutAnswer(tile: Tile): Tile {
  if (tile.kind !== 'assessment') return tile;
  const { id, tileId, type, prompt, options } = tile.config;
  return { ...tile, config: { id, tileId, type, prompt, options } };
}

/** The questions alone. Feedback goes too, because it explains the right answer. */
function withoutAnswers(pages: readonly Page[]): Page[] {
  return pages.map(page => ({ ...page, tiles: page.tiles.map(withoutAnswer) }));
}

/** Parsing an experiment with this leaves what participants may see. */
export const layoutSchema = experimentSchema
  .pick({ title: true, pageIndex: true, setup: true, formulas: true, hiddenRunIds: true })
  .extend({
    pages: pagesSchema.transform(withoutAnswers),
    inputs: z.array(needSchema).max(MAX_COLUMNS),
    /** Named by upload, not by address, so that a host cannot send participants to another server. */
    media: z.array(z.object({ item: mediaItemSchema, uploadId: uploadIdField })).max(MAX_PAGES * MAX_TILES_PER_PAGE),
  });
export type SharedLayout = z.infer<typeof layoutSchema>;

/** A copy of a series is whole if it is as long and has as many gaps. */
const seriesTallySchema = z.object({ measurementId: keyField, length: indexField, gaps: indexField });
export type SeriesTally = z.infer<typeof seriesTallySchema>;

const readingSchema = z.strictObject({
  measurementId: keyField,
  value: z.number().nullable(),
  overloaded: z.boolean(),
});

/** What a host sends and participants receive. */
const published = [
  z.strictObject({ type: z.literal('samples'), batches: batchesField }),
  z.strictObject({ type: z.literal('readings'), readings: z.array(readingSchema).max(MAX_COLUMNS) }),
  z.object({ type: z.literal('layout'), layout: layoutSchema }),
  z.object({ type: z.literal('run-started'), run: runSchema }),
  z.object({
    type: z.literal('run-stopped'),
    run: runSchema,
    series: z.array(seriesTallySchema).max(MAX_SERIES),
    /** Whether all of the run's parts can be fetched. Until then `series` may be empty. */
    stored: z.boolean(),
  }),
  z.object({ type: z.literal('run-deleted'), runId: uuidField }),
  z
    .strictObject({ type: z.literal('cells'), runId: uuidField, batches: batchesField })
    .refine(
      ({ runId, batches }) => batches.every(batch => batch.runId === runId && batch.startIndex === 0),
      'Cells must be whole series of one run',
    ),
] as const;

const pulseSchema = z.object({ type: z.literal('pulse'), n: z.int() });

export const helloSchema = z.object({
  type: z.literal('hello'),
  token: tokenField,
  protocol: z.int().default(SESSION_PROTOCOL),
  /** Asks for `coming` messages, which an older app would not understand. */
  wantsSizes: z.boolean().default(false),
});

export const hostMessageSchema = z.discriminatedUnion('type', [
  pulseSchema,
  ...published,
  z.object({ type: z.literal('lock'), locked: z.boolean() }),
  z.object({ type: z.literal('remove'), participantId: uuidField }),
  z.object({ type: z.literal('close') }),
]);
export type HostMessage = z.infer<typeof hostMessageSchema>;

export const guestMessageSchema = z.discriminatedUnion('type', [pulseSchema, z.object({ type: z.literal('leave') })]);
export type GuestMessage = z.infer<typeof guestMessageSchema>;

// prettier-ignore
const closeReasonField = z.enum([
  'closed', 'expired', 'removed', 'replaced', 'full',
  'unauthorized', 'outdated', 'invalid', 'tooFast', 'tooLarge',
]);
export type CloseReason = z.infer<typeof closeReasonField>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  pulseSchema,
  ...published,
  z.object({
    type: z.literal('welcome'),
    role: z.enum(['host', 'guest']),
    expiresAt: instantField,
    /** Null when the server listens on loopback only, where no other device can reach it. */
    joinUrl: z.string().nullable(),
  }),
  z.object({
    type: z.literal('participants'),
    count: z.int().min(0),
    state: sessionStateField,
    locked: z.boolean(),
    /** For the host only. */
    list: z
      .array(z.object({ id: uuidField, name: nameField, connected: z.boolean() }))
      .max(MAX_PARTICIPANTS)
      .optional(),
  }),
  z.object({
    type: z.literal('live'),
    runIds: z.array(uuidField),
    /** By slot, and for the host only. */
    keptBytes: z.record(z.string(), z.int()).optional(),
  }),
  z.object({ type: z.literal('skipped') }),
  z.object({ type: z.literal('coming'), bytes: z.int().min(0) }),
  z.object({
    type: z.literal('closed'),
    reason: closeReasonField,
    detail: z.string().optional(),
    /** The guest lacks kept messages that the server no longer has. */
    incomplete: z.boolean().optional(),
  }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
