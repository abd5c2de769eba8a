import type { LeavingPort } from './LeavingPort';

/** Neither Android nor iOS lets an app question its own closing. */
export const leaving: LeavingPort = { askFirst: () => () => undefined };
