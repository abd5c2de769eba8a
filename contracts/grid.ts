import { GRID_COLUMNS, GRID_ROWS } from './limits';

/** A tile's place on a page, in grid units. */
export interface GridFrame {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function fitsGrid({ x, y, w, h }: GridFrame): boolean {
  return x >= 0 && y >= 0 && w >= 1 && h >= 1 && x + w <= GRID_COLUMNS && y + h <= GRID_ROWS;
}

export function overlaps(a: GridFrame, b: GridFrame): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}
