import { z } from 'zod';

import { instantField, keyField, nameField, uuidField } from './fields';
import { MAX_COLUMNS, MAX_RUNS } from './limits';
import { pagesSchema } from './page';
import { formulaSchema, needSchema, setupSchema } from './setup';

/** A sensor column of an experiment. Readings are converted to its unit as they are recorded. */
const inputSchema = needSchema.extend({
  /** The device's measurement that fills the column, or null until one is connected. */
  boundTo: keyField.nullable(),
  /** recorded = (calibrated − zero), negated if reversed */
  zero: z.number(),
  reversed: z.boolean(),
});
export type SensorInput = z.infer<typeof inputSchema>;

export const experimentSchema = z.object({
  id: uuidField,
  title: nameField,
  createdAt: instantField,
  updatedAt: instantField,
  labActivityId: uuidField.optional(),
  sourceSessionCode: z.string().length(6).optional(),
  pages: pagesSchema,
  /** The page that was open last. */
  pageIndex: z.int().min(0),
  inputs: z.array(inputSchema).max(MAX_COLUMNS),
  setup: setupSchema,
  formulas: z.array(formulaSchema).max(MAX_COLUMNS),
  /** Run numbers are never reused. */
  nextRunNumber: z.int().positive(),
  hiddenRunIds: z.array(uuidField).max(MAX_RUNS),
  /** Printed on the exported journal. */
  studentNames: nameField.optional(),
});
export type Experiment = z.infer<typeof experimentSchema>;
