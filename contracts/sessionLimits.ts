import { BYTES_PER_MB } from './mediaLimits';

export const SESSION_PROTOCOL = 1;
/** Leaves out 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G and V, which are misread from the back of a room. */
export const CODE_ALPHABET = 'ACDEFHJKMNPRTUWXY34679';
export const CODE_LENGTH = 6;
export const MAX_PARTICIPANTS = 60;
export const MAX_GUEST_NAME_LENGTH = 40;
export const MAX_OPEN_SESSIONS = 100;
export const SESSION_LIFE_MS = 4 * 3_600_000;
/** A seat with no connection is free for someone else after this long. */
export const SEAT_IDLE_MS = 90_000;

export const TICK_MS = 50;
/** A participant further behind than this skips to live. It is also how much is replayed after a reconnect. */
export const MAX_LAG_MS = 5000;
export const PULSE_MS = 2000;
/** Either end gives a new connection up if it has not been greeted this long after opening. */
export const GREETING_MS = 10_000;
/** Either end gives a connection up after hearing nothing for this long. */
export const SILENCE_MS = 30_000;
/** A guest's link is waited for down to this speed, which is 40 kbit/s. */
const SLOWEST_BYTES_PER_MS = 5;

export const MAX_FRAME_BYTES = 2 * BYTES_PER_MB;
export const MAX_GUEST_FRAME_BYTES = 1024;
/** The layout, the runs' descriptions and the cells of one session, together. */
export const MAX_SESSION_STATE_BYTES = 8 * BYTES_PER_MB;
export const RATE_WINDOW_MS = 10_000;
/** What a host may send in one window. It allows sending everything again. */
export const MAX_HOST_BYTES = 4 * MAX_SESSION_STATE_BYTES;
export const MAX_HOST_FRAMES = 2000;
export const MAX_BATCH_VALUES = 10_000;
/** More than a day at 1000 Hz. */
export const MAX_SHARED_SERIES_LENGTH = 100_000_000;
export const MAX_PART_VALUES = 65_536;
export const MAX_PART_BYTES = BYTES_PER_MB;
export const MAX_RUN_PARTS = 5000;

/** How long a connection may stay silent while that many bytes are on their way. */
export function patienceFor(bytes: number): number {
  return Math.max(SILENCE_MS, bytes / SLOWEST_BYTES_PER_MS);
}

/** A join code as people type it: in any case, and perhaps in groups. */
export function tidyCode(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}
