import { palette } from '../../../Theme';

import { Decimator } from '../../../Signal/Decimation';
import type { Pen } from '../Canvas/Scene';
import type { Trace } from './GraphModel';
import { envelopeOutline, exactOutline, lengthOf, rowsIn, type Outline } from './Outline';
import { keyOf, toPixel, type Scale } from './Scale';
import { Scatter } from './Scatter';

/** A line shows its samples as dots once they are this many line widths apart. */
const DOTTED_FROM = 12;
/** With more points than this in each pixel column, dots merge into the same band as a line. */
const SOLID_FROM = 40;
const FEW_POINTS = 400;
/** How long a frame may work on a scatter, as the view moves and once it rests. */
const SCATTER_MS = { moving: 6, resting: 40 };
const MANY_ROWS = 50_000;
const SMALL_PART = 500;

function sizeOf({ line, dots }: Outline): number {
  return line.length / 2 + dots.length;
}

function drawGaps(pen: Pen, gaps: readonly number[], xScale: Scale, foot: number, height: number): void {
  for (let index = 0; index < gaps.length; index += 2) {
    const [left, right] = [Math.max(xScale.from, gaps[index]), Math.min(xScale.to, gaps[index + 1])];
    if (left <= right)
      pen.rect({ x: left, y: foot - height, width: Math.max(2, right - left), height }, palette.caution);
  }
}

/** Draws one trace, and works out again only what a new view or new samples change. */
export class TracePainter {
  /** Rows are left for the next frame. */
  unfinished = false;

  private readonly decimator: Decimator;
  private scatter: Scatter | null = null;
  private parts: Outline[] = [];
  private view = '';
  private end = 0;

  constructor(readonly trace: Trace) {
    this.decimator = new Decimator(trace.x, trace.y);
  }

  draw(pen: Pen, xScale: Scale, yScale: Scale, lineWidth: number): void {
    const { trace } = this;
    const { from, to } = rowsIn(trace, xScale);
    const radius = lineWidth * (trace.marks === 'line' ? 1.5 : to - from > FEW_POINTS ? 0.9 : 2);
    const view = `${keyOf(xScale)} ${keyOf(yScale)} ${trace.x.revision} ${trace.y.revision} ${radius}`;
    if (view !== this.view || to < this.end) this.scatter = null;
    const changed = view !== this.view || to !== this.end || this.unfinished;
    if (changed) this.outline(xScale, yScale, lineWidth);
    this.view = view;
    this.end = to;

    const stroke = { color: trace.color, width: lineWidth };
    for (const part of this.parts) {
      const draw = (partPen: Pen): void => {
        partPen.band(part.band, stroke);
        partPen.polyline(part.line, stroke);
        partPen.dots(part.dots, radius, trace.color);
        drawGaps(partPen, part.gaps, xScale, yScale.from, lineWidth * 2);
      };
      // What has just changed will most likely change again, so it is not worth keeping.
      if (changed && part === this.parts.at(-1)) draw(pen);
      else pen.reused(part, draw);
    }
  }

  /** Marks where a growing trace is being written. */
  drawHead(pen: Pen, xScale: Scale, yScale: Scale, lineWidth: number): void {
    const { trace } = this;
    if (!trace.growing) return;
    const row = lengthOf(trace) - 1;
    const [x, y] = [toPixel(xScale, trace.x.at(row)), toPixel(yScale, trace.y.at(row))];
    if (!(x >= xScale.from && x <= xScale.to + 1 && y >= yScale.to && y <= yScale.from)) return;
    pen.circle(x, y, lineWidth * 2, trace.color);
  }

  private outline(xScale: Scale, yScale: Scale, lineWidth: number): void {
    const { trace } = this;
    const { from, to } = rowsIn(trace, xScale);
    const covered = Math.min(
      xScale.to - xScale.from,
      toPixel(xScale, trace.x.at(to - 1)) - toPixel(xScale, trace.x.at(from)),
    );
    const perColumn = to - from > 2 ? (to - from - 2) / covered : 0;
    const points = trace.marks === 'points';
    this.unfinished = false;

    if (!trace.ascending || (points && perColumn > 1 && perColumn < SOLID_FROM))
      return this.scatterRows(xScale, yScale, from, to);
    this.scatter = null;
    this.parts = [
      perColumn > 1
        ? envelopeOutline(trace, this.decimator, xScale, yScale)
        : exactOutline(trace, xScale, yScale, points || perColumn * lineWidth * DOTTED_FROM < 1),
    ];
  }

  private scatterRows(xScale: Scale, yScale: Scale, from: number, to: number): void {
    const deadline = Date.now() + (this.scatter ? SCATTER_MS.resting : SCATTER_MS.moving);
    if (!this.scatter) this.parts = [];
    this.scatter ??= new Scatter(
      this.trace,
      xScale,
      yScale,
      this.trace.marks === 'points' || to - from > MANY_ROWS ? 2 : 1,
      from,
    );
    const added = this.scatter.advance(to, deadline);
    this.unfinished = this.scatter.cursor < to;
    if (sizeOf(added) === 0) return;

    const last = this.parts.at(-1);
    if (!last || sizeOf(last) > SMALL_PART) this.parts.push(added);
    else
      this.parts[this.parts.length - 1] = {
        ...added,
        line: last.line.concat(added.line),
        dots: last.dots.concat(added.dots),
      };
  }
}
