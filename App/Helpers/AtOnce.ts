/** Phones paint on a thread of their own, so nothing waits for a frame. */
export const ACTS_AT_ONCE: boolean = true;
