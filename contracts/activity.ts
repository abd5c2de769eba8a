import { z } from 'zod';

import { nameField, textField, uuidField } from './fields';
import { MAX_COLUMNS } from './limits';
import { pagesSchema } from './page';
import { referenceFaults } from './references';
import { formulaSchema, needSchema, setupSchema } from './setup';

export const activitySchema = z
  .object({
    id: uuidField,
    title: nameField.min(1),
    subject: z.enum(['physics', 'chemistry', 'biology', 'engineering', 'other']),
    version: z.int().positive(),
    /** The question that the lab answers. */
    question: textField,
    level: z.enum(['primary', 'middle', 'high']),
    minutes: z.int().positive(),
    needs: z.array(needSchema).max(MAX_COLUMNS),
    setup: setupSchema,
    formulas: z.array(formulaSchema).max(MAX_COLUMNS),
    pages: pagesSchema,
  })
  .superRefine((activity, context) => {
    const [message] = referenceFaults(activity);
    if (message) context.addIssue({ code: 'custom', message });
  });
export type Activity = z.infer<typeof activitySchema>;
