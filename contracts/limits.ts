/** Limits on what an experiment holds. The app, its files and the server all keep to them. */
export const GRID_COLUMNS = 12;
export const GRID_ROWS = 8;
export const MAX_TILES_PER_PAGE = 6;
export const MAX_PAGES = 50;
export const MAX_RUNS = 100;
export const MAX_COLUMNS = 64;
export const MAX_MARKERS = 1000;
export const MAX_OPTIONS = 10;
export const MIN_RATE_HZ = 1;
export const MAX_RATE_HZ = 1000;
export const MAX_PRE_TRIGGER_SECONDS = 60;
export const MAX_NAME_LENGTH = 200;
export const MAX_UNIT_LENGTH = 40;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_EXPRESSION_LENGTH = 1000;
export const MAX_SKETCH_STROKES = 50;
export const MAX_STROKE_POINTS = 1000;
