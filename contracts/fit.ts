import { z } from 'zod';

import { keyField, unitField, uuidField } from './fields';
import { FIT_PARAMETERS, FIT_TYPES } from './fitTypes';

export const fitSchema = z
  .object({
    id: keyField,
    experimentId: uuidField,
    runId: uuidField,
    measurementId: keyField,
    /** The column on the x-axis, or null for time. */
    xId: keyField.nullable(),
    /** The units that the range and parameters are in. */
    xUnit: unitField,
    yUnit: unitField,
    type: z.enum(FIT_TYPES),
    rangeStart: z.number(),
    rangeEnd: z.number(),
    /** The range was all of the run, and takes in points that are added or corrected later. */
    coversAll: z.boolean().optional(),
    /** The curve is a function of x − origin. */
    origin: z.number(),
    params: z.array(z.number()),
    /** Standard errors. Null where the points leave no degree of freedom. */
    errors: z.array(z.number().nullable()),
    /** Null for constant y. */
    r2: z.number().nullable(),
    /** How many points were fitted. */
    count: z.int().positive(),
  })
  .refine(
    ({ type, params, errors }) => params.length === FIT_PARAMETERS[type].length && errors.length === params.length,
    'A fit has the wrong number of parameters',
  );
export type FitResult = z.infer<typeof fitSchema>;
