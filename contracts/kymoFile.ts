import { z } from 'zod';

import { activitySchema } from './activity';
import { experimentSchema } from './experiment';
import { keyField, uuidField } from './fields';
import { fitSchema } from './fit';
import { journalEntrySchema } from './journal';
import { MAX_RUNS } from './limits';
import { mediaItemSchema, type MediaItem } from './media';
import { MAX_JOURNAL_ENTRIES } from './mediaLimits';
import { runSchema } from './run';

/** A `.kymo` file is a zip of this manifest, the samples and the media. docs/files.md describes it. */
export const MANIFEST_PATH = 'kymo.json';
export const KYMO_VERSION = 1;
export const MAX_MANIFEST_BYTES = 50e6;
/** Packed and unpacked. */
export const MAX_KYMO_BYTES = 2000e6;

/** Several items can share one file. */
export function mediaPathOf({ localUri }: MediaItem): string {
  return `media/${localUri}`;
}

/** What every version starts with, so that an older Kymo can tell a newer file from a damaged one. */
export const envelopeSchema = z.object({ format: z.literal('kymo'), version: z.int().positive() });

const common = { ...envelopeSchema.shape, version: z.literal(KYMO_VERSION), media: z.array(mediaItemSchema) };

/** Where a column's values, or a series of times, are in the zip. */
const seriesSchema = z.object({ runId: uuidField, id: keyField, path: keyField, overloadPath: keyField.optional() });
export type SeriesListing = z.infer<typeof seriesSchema>;

const experimentManifestSchema = z.object({
  ...common,
  kind: z.literal('experiment'),
  experiment: experimentSchema,
  runs: z.array(runSchema).max(MAX_RUNS),
  series: z.array(seriesSchema),
  fits: z.array(fitSchema),
  journal: z.array(journalEntrySchema).max(MAX_JOURNAL_ENTRIES),
});
export type ExperimentManifest = z.infer<typeof experimentManifestSchema>;

const activityManifestSchema = z.object({ ...common, kind: z.literal('activity'), activity: activitySchema });

export const manifestSchema = z.discriminatedUnion('kind', [experimentManifestSchema, activityManifestSchema]);
export type Manifest = z.infer<typeof manifestSchema>;
