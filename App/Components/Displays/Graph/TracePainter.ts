import { palette } from '../../../Theme';

import { Decimator } from '../../../Signal/Decimation';
import { grown } from '../../../Models/Box';
import type { Box, Layer, Pen } from '../Canvas/Scene';
import type { Trace } from './GraphModel';
import { cutTo, envelopeOutline, exactOutline, inkOf, isRagged, lengthOf, rowsIn, type Outline } from './Outline';
import { sliceOf, toPixel, toValue, type Scale } from './Scale';
import { Scatter, tailOutline } from './Scatter';

/** A line shows its samples as dots once they are this many line widths apart. */
const DOTTED_FROM = 12;
/** With more points than this in each pixel column, dots merge into the same band as a line. */
const SOLID_FROM = 40;
const FEW_POINTS = 400;
/** How long a frame may work on a scatter, as the view moves and once it rests. */
const SCATTER_MS = { moving: 6, resting: 40 };
const MANY_ROWS = 50_000;
const COARSE_CELL = 2;
const SMALL_PART = 500;
/** In line widths. */
export const HEAD_RADIUS = 2.25;
export const POINT_RADIUS = 2;

function sizeOf({ line, dots }: Outline): number {
  return line.length / 2 + dots.length;
}

function drawGaps(pen: Pen, { gaps }: Outline, { x, y, lineWidth }: TraceView): void {
  const height = lineWidth * 2;
  for (let index = 0; index < gaps.length; index += 2) {
    const [left, right] = [Math.max(x.from, gaps[index]), Math.min(x.to, gaps[index + 1])];
    if (left <= right)
      pen.rect({ x: left, y: y.from - height, width: Math.max(2, right - left), height }, palette.caution);
  }
}

export interface TraceView {
  x: Scale;
  y: Scale;
  lineWidth: number;
  /** The same for two views that are alike. */
  key: string;
}

interface Manner {
  kind: 'scatter' | 'envelope' | 'line' | 'dotted';
  dotRadius: number;
}

/** How a trace is drawn, which depends on how crowded its samples are in the whole view. */
export function mannerOf(trace: Trace, { x, lineWidth }: Pick<TraceView, 'x' | 'lineWidth'>): Manner {
  const { from, to } = rowsIn(trace, x);
  const rows = to - from;
  const covered = toPixel(x, trace.x.at(to - 1)) - toPixel(x, trace.x.at(from));
  const perColumn = rows > 2 ? (rows - 2) / Math.min(x.to - x.from, covered) : 0;
  const points = trace.marks === 'points';
  const dotRadius = lineWidth * (!points ? 1.5 : rows > FEW_POINTS ? 0.9 : POINT_RADIUS);
  if (!trace.ascending || (points && perColumn > 1 && perColumn < SOLID_FROM)) return { kind: 'scatter', dotRadius };
  if (perColumn > 1) return { kind: 'envelope', dotRadius };
  return { kind: points || perColumn * lineWidth * DOTTED_FROM < 1 ? 'dotted' : 'line', dotRadius };
}

function outlineOf(trace: Trace, { kind }: Manner, decimator: Decimator, x: Scale, y: Scale): Outline {
  if (kind === 'scatter') {
    const { from, to } = rowsIn(trace, x);
    return new Scatter(trace, x, y, COARSE_CELL, from).advance(to, Infinity);
  }
  return kind === 'envelope' ? envelopeOutline(trace, decimator, x, y) : exactOutline(trace, x, y, kind === 'dotted');
}

function drawOutline(pen: Pen, outline: Outline, color: string, { dotRadius }: Manner, view: TraceView): void {
  const stroke = { color, width: view.lineWidth };
  pen.band(outline.band, stroke);
  pen.polyline(outline.line, stroke);
  pen.dots(outline.dots, dotRadius, color);
  drawGaps(pen, outline, view);
}

function basisOf({ x, y, marks }: Trace, view: TraceView): string {
  return `${view.key} ${marks} ${x.revision} ${y.revision}`;
}

/** Draws in one view what was laid out for another. */
export function stretched({ canvas }: Pen, made: TraceView, view: TraceView, draw: () => void): void {
  if (made.key === view.key) return draw();
  const [left, top] = [toPixel(view.x, toValue(made.x, 0)), toPixel(view.y, toValue(made.y, 0))];
  canvas.save();
  canvas.translate(left, top);
  canvas.scale(toPixel(view.x, toValue(made.x, 1)) - left, toPixel(view.y, toValue(made.y, 1)) - top);
  draw();
  canvas.restore();
}

/** Marks where a growing trace is being written. */
export function drawHead(pen: Pen, trace: Trace, view: TraceView): void {
  const row = lengthOf(trace) - 1;
  const [x, y] = [toPixel(view.x, trace.x.at(row)), toPixel(view.y, trace.y.at(row))];
  const inView = x >= view.x.from && x <= view.x.to + 1 && y >= view.y.to && y <= view.y.from;
  if (inView) pen.circle(x, y, view.lineWidth * HEAD_RADIUS, trace.color);
}

export function drawTail(pen: Pen, trace: Trace, view: TraceView, from: number): void {
  drawOutline(pen, tailOutline(trace, view.x, view.y, from), trace.color, mannerOf(trace, view), view);
}

/** Draws one pair of series, and works out again only what a new view or new samples change. */
export class TracePainter {
  outlinedAt = 0;

  private readonly decimator: Decimator;
  private readonly sliceDecimator: Decimator;
  private scatter: Scatter | null = null;
  private parts: Outline[] = [];
  private outlined: { view: TraceView; basis: string; length: number; manner: Manner; end: number } | null = null;
  private color = '';

  constructor({ x, y }: Trace) {
    this.decimator = new Decimator(x, y);
    this.sliceDecimator = new Decimator(x, y);
  }

  isCurrent(trace: Trace, view: TraceView): boolean {
    return this.outlined?.length === lengthOf(trace) && this.outlined.basis === basisOf(trace, view) && this.isWhole();
  }

  ink(): number {
    return this.parts.reduce((sum, part) => sum + inkOf(part), 0);
  }

  /** A large scatter takes several calls. */
  outline(trace: Trace, view: TraceView): void {
    const basis = basisOf(trace, view);
    const { from, to } = rowsIn(trace, view.x);
    const manner = mannerOf(trace, view);
    const added = this.outlined?.basis === basis ? to - this.outlined.end : -1;
    const unchanged = added === 0 && this.isWhole();
    this.outlined = { view, basis, length: lengthOf(trace), manner, end: to };
    this.outlinedAt = Date.now();
    if (unchanged) return;
    if (added < 0) this.scatter = null;
    if (manner.kind === 'scatter') return this.scatterRows(trace, view, from, to);

    this.scatter = null;
    this.parts = [outlineOf(trace, manner, this.decimator, view.x, view.y)];
  }

  /** An outline made for another view is stretched to this one. */
  draw(pen: Pen, { color, growing }: Trace, view: TraceView): void {
    if (!this.outlined) return;
    const { manner, view: made } = this.outlined;
    // A part is the key to its picture, so a new colour needs new parts.
    if (color !== this.color) this.parts = this.parts.map(part => ({ ...part }));
    this.color = color;

    stretched(pen, made, view, () => {
      for (const part of this.parts) {
        const draw = (partPen: Pen): void => drawOutline(partPen, part, color, manner, made);
        if (growing && part === this.parts.at(-1)) draw(pen);
        else pen.reused(part, draw);
      }
    });
  }

  /** Takes the view that it was last outlined for. */
  drawOnLayer(layer: Layer, trace: Trace, view: TraceView): void {
    const [outline] = this.parts;
    if (this.scatter || !isRagged(outline, view.x)) return this.draw(layer.pen, trace, view);
    layer.hatch(outline, { color: trace.color, width: view.lineWidth });
    drawGaps(layer.pen, outline, view);
  }

  /** Draws only what reaches into a box. For a scatter. */
  drawWithin(pen: Pen, trace: Trace, view: TraceView, box: Box): void {
    if (this.outlined?.view.key !== view.key) return this.draw(pen, trace, view);
    const near = cutTo(this.parts, grown(box, view.lineWidth * (trace.marks === 'line' ? 1 : POINT_RADIUS)));
    drawOutline(pen, near, trace.color, this.outlined.manner, view);
  }

  /** Draws only what lies in a slice of the view's x-axis. The trace has to ascend. */
  drawSlice(pen: Pen, trace: Trace, view: TraceView, slice: Scale): void {
    const manner = mannerOf(trace, view);
    // On the cells of the whole scatter, it keeps the same points.
    const x = sliceOf(view.x, slice.from - ((slice.from - view.x.from) % COARSE_CELL), slice.to);
    drawOutline(pen, outlineOf(trace, manner, this.sliceDecimator, x, view.y), trace.color, manner, view);
  }

  private isWhole(): boolean {
    return !this.scatter || this.scatter.cursor === this.outlined?.end;
  }

  private scatterRows(trace: Trace, view: TraceView, from: number, to: number): void {
    const allowed = this.scatter ? SCATTER_MS.resting : SCATTER_MS.moving;
    // A view that follows a run never rests, so rows that were left for later would never be drawn.
    const deadline = trace.growing && trace.ascending ? Infinity : Date.now() + allowed;
    if (!this.scatter) this.parts = [];
    this.scatter ??= new Scatter(
      trace,
      view.x,
      view.y,
      trace.marks === 'points' || to - from > MANY_ROWS ? COARSE_CELL : 1,
      from,
    );
    const added = this.scatter.advance(to, deadline);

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
