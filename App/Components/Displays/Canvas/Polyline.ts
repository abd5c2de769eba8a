import type { Box, Point } from './Scene';

/** How far a dropped point may lie from the line that replaces it, in dp. */
const TOLERANCE = 0.12;
/** How many times its canvas's width a scribble rises and falls. */
const SCRIBBLE_FROM = 8;
/** More pieces than this that start within so many dp cover each other's edges. */
const KNOT = { pieces: 40, across: 60 };

/** The part of a segment that is inside a box, as shares of its length. Empty if `enter` passes `leave`. */
function crossing(x: number, y: number, dx: number, dy: number, box: Box): { enter: number; leave: number } {
  const [left, right] = [(box.x - x) / dx, (box.x + box.width - x) / dx];
  const [top, bottom] = [(box.y - y) / dy, (box.y + box.height - y) / dy];
  return {
    enter: Math.max(0, Math.min(left, right), Math.min(top, bottom)),
    leave: Math.min(1, Math.max(left, right), Math.max(top, bottom)),
  };
}

/** Splits a line at its breaks and cuts it to a box, since a deep zoom puts points beyond float32's precision. */
export function piecesInside(points: ArrayLike<number>, box: Box): number[][] {
  const pieces: number[][] = [];
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  let piece: number[] | null = null;
  let lastX = NaN;
  let lastY = NaN;
  let lastSides = 0;

  for (let index = 0; index < points.length; index += 2) {
    const x = points[index];
    const y = points[index + 1];
    const sides = (x < box.x ? 1 : x <= right ? 0 : 2) | (y < box.y ? 4 : y <= bottom ? 0 : 8);
    const inside = sides === 0;
    if (inside && piece) {
      piece.push(x, y);
    } else if ((sides & lastSides) === 0 && Number.isFinite(x + y + lastX + lastY)) {
      const dx = x - lastX;
      const dy = y - lastY;
      const { enter, leave } = crossing(lastX, lastY, dx, dy, box);
      if (enter <= leave) {
        if (!piece) pieces.push((piece = [lastX + dx * enter, lastY + dy * enter]));
        piece.push(lastX + dx * leave, lastY + dy * leave);
      }
    } else if (inside) {
      pieces.push((piece = [x, y]));
    }
    if (!inside) piece = null;
    lastX = x;
    lastY = y;
    lastSides = sides;
  }
  return pieces;
}

/** Drops the points that only carry a straight stretch onward (Reumann–Witkam), and those that repeat. */
export function straightened(piece: readonly number[]): number[] {
  const kept = [piece[0], piece[1]];
  let anchorX = piece[0];
  let anchorY = piece[1];
  let headingX = 0;
  let headingY = 0;
  let reach = 0;

  for (let index = 2; index < piece.length; index += 2) {
    const x = piece[index];
    const y = piece[index + 1];
    const end = kept.length - 2;
    const along = (x - anchorX) * headingX + (y - anchorY) * headingY;
    const aside = (x - anchorX) * headingY - (y - anchorY) * headingX;
    if (along > reach && aside < TOLERANCE && aside > -TOLERANCE) {
      reach = along;
      kept[end] = x;
      kept[end + 1] = y;
      continue;
    }
    const dx = x - kept[end];
    const dy = y - kept[end + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length < TOLERANCE) continue;
    anchorX = kept[end];
    anchorY = kept[end + 1];
    headingX = dx / length;
    headingY = dy / length;
    reach = length;
    kept.push(x, y);
  }
  return kept;
}

function isKnot(pieces: readonly number[][]): boolean {
  const [[firstX, firstY]] = pieces;
  return (
    pieces.length > KNOT.pieces && pieces.every(([x, y]) => Math.abs(x - firstX) + Math.abs(y - firstY) < KNOT.across)
  );
}

/**
 * Whether smoothing a line's edges would not show: it runs from left to right in steep
 * strokes, keeps doubling back, or passes through one spot again and again.
 */
export function isScribble(pieces: readonly number[][], width: number): boolean {
  if (isKnot(pieces)) return true;
  let ascends = true;
  let rise = 0;
  let doubledBack = 0;
  for (const piece of pieces) {
    for (let index = 2, lastDx = 0, lastDy = 0; index < piece.length; index += 2) {
      const dx = piece[index] - piece[index - 2];
      const dy = piece[index + 1] - piece[index - 1];
      ascends &&= dx >= 0;
      rise += Math.abs(dy);
      if (dx * lastDx + dy * lastDy < 0) doubledBack += Math.max(Math.abs(dx), Math.abs(dy));
      lastDx = dx;
      lastDy = dy;
    }
  }
  return (ascends ? rise : doubledBack) > SCRIBBLE_FROM * width;
}

/** The top and the bottom of each device pixel column in a band. Null if there are more than `most` columns. */
export function bandColumns(edges: readonly number[], margin: number, density: number, most: number): Point[] | null {
  const ends: Point[] = [];
  for (let at = 0; at + 3 < edges.length; at += 3) {
    // In Skia's precision, so that an edge on a half pixel goes the same way as a path's.
    const [left, right] = [Math.fround(edges[at]), Math.fround(edges[at + 3])];
    for (let column = Math.round(left * density); column < Math.round(right * density); column++) {
      if (ends.length === 2 * most) return null;
      const x = (column + 0.5) / density;
      const share = (x - left) / (right - left);
      const top = edges[at + 1] + share * (edges[at + 4] - edges[at + 1]);
      const bottom = edges[at + 2] + share * (edges[at + 5] - edges[at + 2]);
      ends.push({ x, y: top - margin }, { x, y: bottom + margin });
    }
  }
  return ends;
}

/** A polygon round each stretch of a band, whose edges are x, top, bottom and so on, each stretch ended by a NaN x. */
export function bandPolygons(edges: readonly number[], margin: number): number[][] {
  const polygons: number[][] = [];
  let start = 0;
  for (let end = 0; end <= edges.length; end += 3) {
    if (end < edges.length && !Number.isNaN(edges[end])) continue;
    const polygon: number[] = [];
    for (let index = start; index < end; index += 3) polygon.push(edges[index], edges[index + 1] - margin);
    for (let index = end - 3; index >= start; index -= 3) polygon.push(edges[index], edges[index + 2] + margin);
    if (polygon.length > 0) polygons.push(polygon);
    start = end + 3;
  }
  return polygons;
}
