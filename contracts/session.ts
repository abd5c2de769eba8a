import { z } from 'zod';

import { fileNameField, tokenField } from './api';
import { CODE_LENGTH, MAX_GUEST_NAME_LENGTH } from './sessionLimits';

/** A session is `live` while its host is connected. */
export const sessionStateField = z.enum(['open', 'live', 'closed']);

export const openedSessionSchema = z.object({ code: z.string().length(CODE_LENGTH), state: sessionStateField });
export type OpenedSession = z.infer<typeof openedSessionSchema>;

export const joinSchema = z.object({ name: fileNameField.max(MAX_GUEST_NAME_LENGTH) });

export const seatSchema = z.object({ token: tokenField });
