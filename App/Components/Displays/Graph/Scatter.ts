import type { Trace } from './GraphModel';
import { emptyOutline, lengthOf, type Outline } from './Outline';
import { toPixel, type Scale } from './Scale';

const ROWS_AT_ONCE = 4096;
/** Long segments are told apart by a hash of this size. It fills up only when they have long covered each other. */
const SEGMENT_SLOTS = 1 << 15;
const SHORT_SEGMENT = 3;
/** A trace with no more rows than this keeps every long segment. */
export const ALWAYS_EXACT = 10_000;

const xBuffer = new Float64Array(ROWS_AT_ONCE);
const yBuffer = new Float64Array(ROWS_AT_ONCE);

/** A bit for each edge of the plot that a point lies beyond. */
function sideOf(x: number, y: number, xScale: Scale, yScale: Scale): number {
  return (x < xScale.from ? 1 : x > xScale.to ? 2 : 0) | (y < yScale.to ? 4 : y > yScale.from ? 8 : 0);
}

/** Every row from `from` on, in any order of x, joined to the row before. */
export function tailOutline(trace: Trace, xScale: Scale, yScale: Scale, from: number): Outline {
  const outline = emptyOutline();
  for (let row = Math.max(0, from - 1); row < lengthOf(trace); row++) {
    const [x, y] = [toPixel(xScale, trace.x.at(row)), toPixel(yScale, trace.y.at(row))];
    if (trace.marks === 'line') outline.line.push(x, y);
    else if (row >= from && sideOf(x, y, xScale, yScale) === 0 && !Number.isNaN(x + y)) outline.dots.push({ x, y });
  }
  return outline;
}

/**
 * Outlines rows in any order of x, for one view, a share at a time. It leaves out what
 * would land on ink already there, so the drawing is bounded by the plot and not by the data.
 */
export class Scatter {
  private readonly columns: number;
  private readonly inked: Uint8Array;
  private readonly segments = new Uint8Array(SEGMENT_SLOTS);
  private last = { x: NaN, y: NaN, cell: -1, side: 0 };

  constructor(
    private readonly trace: Trace,
    private readonly xScale: Scale,
    private readonly yScale: Scale,
    private readonly cellSize: number,
    /** The next row to take. */
    public cursor: number,
  ) {
    this.columns = Math.floor((xScale.to - xScale.from) / cellSize) + 1;
    this.inked = new Uint8Array(this.columns * (Math.floor((yScale.from - yScale.to) / cellSize) + 1));
  }

  /** Takes rows up to `end`, or as many as fit before the deadline. */
  advance(end: number, deadline: number): Outline {
    const outline = emptyOutline();
    do {
      const to = Math.min(end, this.cursor + ROWS_AT_ONCE);
      this.take(this.trace.x.read(this.cursor, to, xBuffer), this.trace.y.read(this.cursor, to, yBuffer), outline);
      this.cursor = to;
    } while (this.cursor < end && (this.cursor < ALWAYS_EXACT || Date.now() < deadline));
    return outline;
  }

  private take(xs: Float64Array, ys: Float64Array, { line, dots }: Outline): void {
    const { xScale, yScale, cellSize, columns, inked, segments, last } = this;
    const joined = this.trace.marks === 'line';
    const exact = this.cursor < ALWAYS_EXACT;
    let penDown = false;

    for (let row = 0; row < xs.length; row++) {
      const x = toPixel(xScale, xs[row]);
      const y = toPixel(yScale, ys[row]);
      const side = sideOf(x, y, xScale, yScale);
      const inside = side === 0 && !Number.isNaN(x + y);
      const cell = inside
        ? Math.floor((y - yScale.to) / cellSize) * columns + Math.floor((x - xScale.from) / cellSize)
        : -1;
      if (inside && cell === last.cell) continue;
      let fresh = inside && inked[cell] === 0;
      if (fresh) inked[cell] = 1;

      if (!joined) {
        if (fresh) dots.push({ x, y });
        continue;
      }
      if (
        !fresh &&
        (side & last.side) === 0 &&
        (exact || Math.abs(x - last.x) + Math.abs(y - last.y) > SHORT_SEGMENT)
      ) {
        const slot = Math.imul(Math.imul(cell + side, 0x9e3779b1) ^ (last.cell + last.side), 0x85ebca6b) >>> 17;
        fresh = exact || segments[slot] === 0;
        segments[slot] = 1;
      }
      if (fresh && !penDown) line.push(NaN, NaN, last.x, last.y);
      if (fresh) line.push(x, y);
      penDown = fresh;
      last.x = x;
      last.y = y;
      last.cell = cell;
      last.side = side;
    }
  }
}
