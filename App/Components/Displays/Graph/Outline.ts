import type { Decimator } from '../../../Signal/Decimation';
import type { Extent } from '../../../Signal/Samples';
import { lowerBound } from '../../../Signal/Search';
import { piecesInside } from '../Canvas/Polyline';
import type { Box, Point } from '../Canvas/Scene';
import { BandWriter } from './BandWriter';
import type { Trace } from './GraphModel';
import { toPixel, type Scale } from './Scale';

/** A trace in pixels, in the forms that the pen takes. */
export interface Outline {
  line: number[];
  /** Where the samples swing further within a pixel column than the line shows. */
  band: number[];
  dots: Point[];
  /** Left, right, left, right and so on, of each stretch with missing samples. */
  gaps: number[];
}

/** A swing that passes the line by less than this is hidden by the line's own width. */
const HIDDEN_SWING = 0.9;
/** A band gives way to the line only after this many calm columns, since each change costs more than it saves. */
const CALM_COLUMNS = 4;
const INK_OF_DOT = 30;
/** A ragged trace has a spike in this many pixel columns, on average. */
const COLUMNS_PER_SPIKE = 20;

export function emptyOutline(): Outline {
  return { line: [], band: [], dots: [], gaps: [] };
}

/** Roughly how far the pen travels to draw it. */
export function inkOf({ line, band, dots }: Outline): number {
  function travel(values: readonly number[], stride: number): number {
    let sum = 0;
    for (let index = stride; index < values.length; index++)
      sum += Math.abs(values[index] - values[index - stride]) || 0;
    return sum;
  }
  return travel(line, 2) + travel(band, 3) + dots.length * INK_OF_DOT;
}

/** Whether it is so full of spikes that smoothing its edges would not show. */
export function isRagged({ line, band, dots }: Outline, { from, to }: Scale): boolean {
  let spikes = band.length / 3;
  for (let index = 3; index < line.length - 2; index += 2)
    if ((line[index] - line[index - 2]) * (line[index] - line[index + 2]) > 1) spikes++;
  return dots.length === 0 && spikes * COLUMNS_PER_SPIKE > to - from;
}

/** The lines and dots of a scatter's parts that lie in a box. */
export function cutTo(parts: readonly Outline[], box: Box): Outline {
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const cut = emptyOutline();
  for (const { line, dots } of parts) {
    for (const piece of piecesInside(line, box)) {
      for (const place of piece) cut.line.push(place);
      cut.line.push(NaN, NaN);
    }
    for (const dot of dots)
      if (dot.x >= box.x && dot.x <= right && dot.y >= box.y && dot.y <= bottom) cut.dots.push(dot);
  }
  return cut;
}

export function lengthOf({ x, y }: Trace): number {
  return Math.min(x.length, y.length);
}

/** The rows in an x range, and the one beyond each end that the line leaves towards. */
export function rowsIn(trace: Trace, range: Extent): { from: number; to: number } {
  const length = lengthOf(trace);
  if (!trace.ascending) return { from: 0, to: length };
  return {
    from: Math.max(0, lowerBound(trace.x, range.min, 0, length) - 1),
    to: Math.min(length, lowerBound(trace.x, range.max, 0, length) + 1),
  };
}

function addGap({ gaps }: Outline, left: number, right: number): void {
  if (gaps.length > 0 && left <= gaps[gaps.length - 1] + 1) gaps[gaps.length - 1] = right;
  else gaps.push(left, right);
}

/** Every sample, for a view that has no more of them than pixel columns. */
export function exactOutline(trace: Trace, xScale: Scale, yScale: Scale, withDots: boolean): Outline {
  const { from, to } = rowsIn(trace, xScale);
  const xs = trace.x.read(from, to);
  const ys = trace.y.read(from, to);
  const outline = emptyOutline();
  for (let row = 0; row < xs.length; row++) {
    const x = toPixel(xScale, xs[row]);
    const y = toPixel(yScale, ys[row]);
    if (trace.marks === 'line') outline.line.push(x, y);
    if (Number.isNaN(y))
      addGap(outline, toPixel(xScale, xs[row - 1] ?? xs[row]), toPixel(xScale, xs[row + 1] ?? xs[row]));
    else if (withDots) outline.dots.push({ x, y });
  }
  return outline;
}

/**
 * A line through each pixel column's first sample. Where the samples swing further than
 * that line shows, a band from their least to their greatest takes over, so no spike is lost.
 */
export function envelopeOutline(trace: Trace, decimator: Decimator, xScale: Scale, yScale: Scale): Outline {
  const columns = xScale.to - xScale.from;
  // Rounded, so that a view that only slides keeps exactly the same width.
  const width = Number(((xScale.max - xScale.min) / columns).toPrecision(7));
  const firstKey = Math.floor(xScale.min / width) - 1;
  const buckets = decimator.summarise(width, firstKey, Math.ceil(columns) + 3);
  if (buckets.length === 0) return exactOutline(trace, xScale, yScale, false);

  const outline = emptyOutline();
  const { line } = outline;
  const joined = trace.marks === 'line';
  const band = new BandWriter(outline.band);
  const addRow = (row: number): void =>
    void line.push(toPixel(xScale, trace.x.at(row)), toPixel(yScale, trace.y.at(row)));
  const firstEdge = toPixel(xScale, firstKey * width);
  // Phones run this loop with no JIT, where a call costs more than the sum in it.
  const { min: floor, from: foot, to: head } = yScale;
  const rise = (head - foot) / (yScale.max - floor);
  let lastSwing = -Infinity;

  if (joined) addRow(buckets[0].from - 1);
  for (let column = 0; column < buckets.length; column++) {
    const bucket = buckets[column];
    const edge = firstEdge + column;
    if (bucket.from === bucket.to) {
      if (!joined) line.push(NaN, NaN);
      continue;
    }
    const next = column + 1 < buckets.length ? buckets[column + 1] : null;
    const runsOn = next !== null && next.from < next.to && !bucket.hasGap && !next.hasGap;
    const entry = foot + (bucket.entryY - floor) * rise;
    const exit = foot + ((runsOn ? next.entryY : trace.y.at(bucket.to - 1)) - floor) * rise;
    const top = foot + (bucket.max - floor) * rise;
    const bottom = foot + (bucket.min - floor) * rise;

    const shownByLine = top >= Math.min(entry, exit) - HIDDEN_SWING && bottom <= Math.max(entry, exit) + HIDDEN_SWING;
    if (!shownByLine) lastSwing = column;
    const banded = column - lastSwing <= CALM_COLUMNS && top <= foot && bottom >= head;
    if (!banded || !band.open) line.push(toPixel(xScale, bucket.entryX), entry);
    if (banded) {
      // The first column is out of view, and so is a line that ends there.
      if (column === 0) line.length = 0;
      if (!band.open) line.push(NaN, NaN);
      band.column(edge, Math.max(exit < top ? exit : top, head - 1), Math.min(exit > bottom ? exit : bottom, foot + 1));
    } else {
      band.close(edge);
    }
    if (runsOn) continue;
    band.close(edge + 1);
    if (!banded || bucket.to < lengthOf(trace)) addRow(bucket.to - 1);
    if (bucket.hasGap) addGap(outline, edge, edge + 1);
  }
  if (joined) addRow(buckets[buckets.length - 1].to);
  return outline;
}
