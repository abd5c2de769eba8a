import { z } from 'zod';

import { keyField, nameField, unitField } from './fields';
import { MAX_COLUMNS, MAX_EXPRESSION_LENGTH, MAX_PRE_TRIGGER_SECONDS, MAX_RATE_HZ, MIN_RATE_HZ } from './limits';
import { COMPONENTS } from './quantities';
import { columnSchema, runSchema } from './run';

/**
 * A column that a sensor must fill. Tiles, formulas and runs refer to its id,
 * so they keep working when another sensor is bound to it.
 */
export const needSchema = columnSchema.extend({ component: z.enum(COMPONENTS).optional() });
export type Need = z.infer<typeof needSchema>;

const startSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('manual') }),
  z.object({
    kind: z.literal('threshold'),
    measurementId: keyField,
    /** In the column's own unit, after zero, sign and calibration. */
    level: z.number(),
    direction: z.enum(['rising', 'falling']),
    preTriggerSeconds: z.number().min(0).max(MAX_PRE_TRIGGER_SECONDS),
  }),
]);
export type StartCondition = z.infer<typeof startSchema>;

const stopSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('manual') }),
  z.object({ kind: z.literal('timed'), seconds: z.number().positive() }),
  z.object({ kind: z.literal('count'), samples: z.int().positive() }),
]);
export type StopCondition = z.infer<typeof stopSchema>;

export const setupSchema = z.object({
  mode: runSchema.shape.mode,
  /** The rate asked for. A run takes the lower of this and its sensors' cap. */
  rateHz: z.number().min(MIN_RATE_HZ).max(MAX_RATE_HZ),
  start: startSchema,
  stop: stopSchema,
  /** Columns that the user types, in `keep` and `table` mode. */
  typedColumns: z.array(columnSchema).max(MAX_COLUMNS),
});
export type Setup = z.infer<typeof setupSchema>;

/** A calculated column. Each input is read in the unit that the formula was written with. */
export const formulaSchema = columnSchema.extend({
  expression: z.string().max(MAX_EXPRESSION_LENGTH),
  inputs: z.array(z.object({ symbol: nameField, columnId: keyField, unit: unitField })).max(MAX_COLUMNS),
});
export type Formula = z.infer<typeof formulaSchema>;
