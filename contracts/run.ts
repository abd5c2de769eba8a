import { z } from 'zod';

import { instantField, keyField, nameField, unitField, uuidField } from './fields';
import { MAX_COLUMNS, MAX_MARKERS } from './limits';
import { QUANTITIES } from './quantities';

/** What every column has, whether it is recorded, typed, imported or calculated. */
export const columnSchema = z.object({
  id: keyField,
  name: nameField,
  unit: unitField,
  quantity: z.enum(QUANTITIES),
});
export type Column = z.infer<typeof columnSchema>;

/** calibrated = the sensor's value × slope + intercept */
export const calibrationSchema = z.object({ slope: z.number(), intercept: z.number(), madeAt: instantField });
export type Calibration = z.infer<typeof calibrationSchema>;

/** A copy of the sensor's facts, so that a run opens without the sensor. */
const sensorFactsSchema = z.object({
  deviceId: keyField,
  model: nameField,
  minValid: z.number(),
  maxValid: z.number(),
  calibration: calibrationSchema.optional(),
  zero: z.number(),
  reversed: z.boolean(),
});

export const runColumnSchema = columnSchema.extend({
  /** Sensor columns are float32. Typed and imported ones are float64. */
  origin: z.enum(['sensor', 'typed', 'file']),
  /** The float64 series that holds each value's time in seconds. Without it, time is index / rateHz. */
  timeId: keyField.optional(),
  sensor: sensorFactsSchema.optional(),
});
export type RunColumn = z.infer<typeof runColumnSchema>;

const markerSchema = z.object({ id: uuidField, seconds: z.number(), label: nameField });
export type Marker = z.infer<typeof markerSchema>;

export const runSchema = z.object({
  id: uuidField,
  experimentId: uuidField,
  number: z.int().positive(),
  /** Empty until renamed, so that "Run 3" follows the language. */
  name: nameField,
  startedAt: instantField,
  rateHz: z.number().positive(),
  state: z.enum(['armed', 'recording', 'stopped', 'imported']),
  /** `keep` has a time for each kept row. `table` has no time: its rows are numbered. */
  mode: z.enum(['continuous', 'keep', 'table']),
  /** The ids of these are the run's measurement ids. */
  columns: z.array(runColumnSchema).max(MAX_COLUMNS),
  markers: z.array(markerSchema).max(MAX_MARKERS),
});
export type Run = z.infer<typeof runSchema>;
