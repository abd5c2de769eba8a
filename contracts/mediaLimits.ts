/** Limits on the journal and its media. */
export const BYTES_PER_MB = 1_000_000;
export const MAX_IMAGE_BYTES = 40 * BYTES_PER_MB;
export const MAX_VIDEO_BYTES = 200 * BYTES_PER_MB;
export const MAX_IMAGE_PIXELS = 65_000_000;
export const MAX_JOURNAL_ENTRIES = 500;
export const MAX_ANNOTATIONS = 500;
export const MAX_PEN_POINTS = 5000;
/** An HTML archive plays this much of its GIFs and videos in all. The others show their first frame. */
export const MAX_ARCHIVED_MOTION_BYTES = 50 * BYTES_PER_MB;
