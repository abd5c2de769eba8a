import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_UNIT_LENGTH } from './limits';

export const uuidField = z.guid();
/** A column, measurement or device id. It is only ever compared, never parsed. */
export const keyField = z.string().min(1).max(MAX_NAME_LENGTH);
export const nameField = z.string().max(MAX_NAME_LENGTH);
export const unitField = z.string().max(MAX_UNIT_LENGTH);
export const textField = z.string().max(MAX_TEXT_LENGTH);
export const instantField = z.iso.datetime();
