import type { Bucket, Decimator } from '../../../Signal/Decimation';
import type { Extent } from '../../../Signal/Samples';
import { lowerBound } from '../../../Signal/Search';
import type { Point } from '../Canvas/Scene';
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
const HIDDEN_SWING = 0.5;

export function emptyOutline(): Outline {
  return { line: [], band: [], dots: [], gaps: [] };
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

/** A line through each pixel column's first sample, and a band from its least to its greatest, so that no spike is lost. */
export function envelopeOutline(trace: Trace, decimator: Decimator, xScale: Scale, yScale: Scale): Outline {
  const columns = xScale.to - xScale.from;
  // Rounded, so that a view that only slides keeps exactly the same width.
  const width = Number(((xScale.max - xScale.min) / columns).toPrecision(7));
  const firstKey = Math.floor(xScale.min / width) - 1;
  const buckets = decimator.summarise(width, firstKey, Math.ceil(columns) + 3);
  const outline = emptyOutline();
  if (buckets.length === 0) return outline;

  const { line, band } = outline;
  const addRow = (row: number): void =>
    void line.push(toPixel(xScale, trace.x.at(row)), toPixel(yScale, trace.y.at(row)));
  const firstEdge = toPixel(xScale, firstKey * width);
  let lastTop = NaN;
  let lastBottom = NaN;
  const closeBand = (edge: number): void => {
    if (!Number.isNaN(lastTop)) band.push(edge + 0.25, lastTop, lastBottom, NaN, NaN, NaN);
    lastTop = NaN;
  };

  addRow(buckets[0].from - 1);
  for (let column = 0; column < buckets.length; column++) {
    const bucket = buckets[column];
    const edge = firstEdge + column;
    if (bucket.from === bucket.to) {
      closeBand(edge);
      continue;
    }
    const next: Bucket | undefined = buckets[column + 1];
    const entry = toPixel(yScale, bucket.entryY);
    line.push(toPixel(xScale, bucket.entryX), entry);
    const runsOn = next !== undefined && next.from < next.to && !bucket.hasGap && !next.hasGap;
    if (!runsOn) addRow(bucket.to - 1);
    if (bucket.hasGap) addGap(outline, edge, edge + 1);

    const exit = runsOn ? toPixel(yScale, next.entryY) : line[line.length - 1];
    const top = toPixel(yScale, bucket.max);
    const bottom = toPixel(yScale, bucket.min);
    const shownByLine = top >= Math.min(entry, exit) - HIDDEN_SWING && bottom <= Math.max(entry, exit) + HIDDEN_SWING;
    if (shownByLine || top > yScale.from || bottom < yScale.to) {
      closeBand(edge);
      continue;
    }
    const cutTop = Math.max(top, yScale.to - 1);
    const cutBottom = Math.min(bottom, yScale.from + 1);
    // An edge takes the reach of both its columns, so that a spike is a whole pixel wide at its tip.
    if (Number.isNaN(lastTop)) band.push(edge - 0.25, cutTop, cutBottom);
    else band.push(edge, Math.min(cutTop, lastTop), Math.max(cutBottom, lastBottom));
    lastTop = cutTop;
    lastBottom = cutBottom;
  }
  closeBand(firstEdge + buckets.length);
  addRow(buckets[buckets.length - 1].to);
  return outline;
}
