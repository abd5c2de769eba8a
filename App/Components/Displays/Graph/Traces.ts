import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import { grown } from '../../../Models/Box';
import type { Box, Pen } from '../Canvas/Scene';
import type { Trace } from './GraphModel';
import { laneOf, type Frame } from './Markup';
import { lengthOf } from './Outline';
import { keyOf, type Scale } from './Scale';
import { drawHead, drawTail, POINT_RADIUS, type TraceView } from './TracePainter';
import { underlayOn } from './Underlay';
import type { Viewport } from './Viewport';

const ALWAYS_OUTLINED = 8;
/** The longer time is for hundreds of traces, which would otherwise take seconds to catch up. */
const OUTLINING_MS = { least: 6, most: 30, perTrace: 0.1 };
/** Traces with less ink than this are drawn sooner than an image of them. */
const UNDERLAID_FROM = 50_000;
/** Of each axis's finished traces, these are never underlaid. */
const IN_FRONT = 4;
const UNDERLAY_MS = { recording: 5, resting: 60 };

/** The part of a graph that has to be drawn, if not all of it. */
export interface Portion {
  slice?: Scale;
  box?: Box;
}

function viewsOf({ x, y: scales, lineWidth }: Frame): TraceView[] {
  return scales.map(y => ({ x, y, lineWidth, key: `${keyOf(x)} ${keyOf(y)} ${lineWidth}` }));
}

export function drawHint(pen: Pen, { plot, textSize }: Frame, hint: string): void {
  const look = { size: textSize + 2, color: palette.muted, maxWidth: Math.floor(plot.width - space.l), lines: 3 };
  const { width, height } = pen.measure(hint, look);
  const [x, y] = [plot.x + plot.width / 2, plot.y + plot.height / 2];
  pen.rect(grown({ x: x - width / 2, y: y - height / 2, width, height }, space.s), palette.page, space.s);
  pen.text(hint, x, y, look, 'center');
}

/**
 * Draws a white speck with each kind of ink. Each one's shader is compiled at its first use,
 * and browsers drop motion readings meanwhile, so that must not happen as a run starts.
 */
function warmUp(pen: Pen, { lineWidth }: Frame): void {
  const stroke = { color: palette.page, width: lineWidth };
  pen.clipped({ x: 0, y: 0, width: 3, height: 3 }, () => {
    pen.band([0, 0, 2, 4, 0, 2], stroke);
    pen.polyline([0, 0, 4, 4], stroke);
    pen.dots([{ x: 2, y: 2 }], lineWidth, stroke.color);
    pen.circle(2, 2, lineWidth, stroke.color);
    pen.rect({ x: 0, y: 0, width: space.m, height: space.s }, stroke.color, 2);
    pen.line(1, 0, 1, space.m, { ...stroke, width: 1, dashed: true });
  });
}

function roomFor(frame: Frame, { axis, marks }: Trace): Box {
  // A dot on the plot's edge stays whole.
  const room = grown(laneOf(frame, axis), marks === 'points' ? frame.lineWidth * POINT_RADIUS : 1);
  const x = frame.slidesFrom ?? room.x;
  return { ...room, x, width: room.x + room.width - x };
}

/** Draws the older traces through a layer for each axis, if they are many and the newest show them to be heavy. */
function drawUnderlays(
  pen: Pen,
  frame: Frame,
  all: readonly Trace[],
  views: readonly TraceView[],
  viewport: Viewport,
): { underlaid: Set<Trace>; finished: boolean } {
  const underlaid = new Set<Trace>();
  let finished = true;
  if (!pen.keepsLayers) return { underlaid, finished };
  const deadline = Date.now() + UNDERLAY_MS[all.some(trace => trace.growing) ? 'recording' : 'resting'];

  views.forEach((view, axis) => {
    const still = all.filter(trace => trace.axis === axis && !trace.growing);
    const older = still.slice(IN_FRONT).reverse();
    if (older.length === 0) return;
    let ink = 0;
    for (const trace of still.slice(0, IN_FRONT)) {
      const painter = viewport.painterOf(trace);
      if (!painter.isCurrent(trace, view)) painter.outline(trace, view);
      ink += painter.ink() / IN_FRONT;
    }
    const layer = ink * older.length >= UNDERLAID_FROM && pen.layer(axis);
    if (!layer) return;
    older.forEach(trace => underlaid.add(trace));
    pen.clipped(roomFor(frame, older[0]), () => {
      finished = underlayOn(layer, viewport).draw(pen, older, view, deadline) && finished;
    });
  });
  return { underlaid, finished };
}

/** Draws each trace from its row in `from` on, and the heads. */
export function drawTails(pen: Pen, frame: Frame, traces: readonly Trace[], from: readonly number[]): void {
  const views = viewsOf(frame);
  const backToFront = [...traces.entries()].reverse();
  for (const [index, trace] of backToFront) {
    if (from[index] < lengthOf(trace))
      pen.clipped(roomFor(frame, trace), () => drawTail(pen, trace, views[trace.axis], from[index]));
  }
  for (const [, trace] of backToFront) if (trace.growing) drawHead(pen, trace, views[trace.axis]);
}

/**
 * Returns whether every trace is up to date. With many runs on show, those
 * that do not fit in this frame's time wait for a later one.
 */
export function drawTraces(
  pen: Pen,
  frame: Frame,
  all: readonly Trace[],
  viewport: Viewport,
  { slice, box }: Portion = {},
): boolean {
  const views = viewsOf(frame);
  const { underlaid, finished } = drawUnderlays(pen, frame, all, views, viewport);
  const traces = all.filter(trace => !underlaid.has(trace));
  const isCurrent = (trace: Trace): boolean => !!slice || viewport.painterOf(trace).isCurrent(trace, views[trace.axis]);
  const outline = (trace: Trace): void => viewport.painterOf(trace).outline(trace, views[trace.axis]);
  const waiting: Trace[] = [];
  traces.forEach((trace, index) => {
    if (isCurrent(trace)) return;
    if (index < ALWAYS_OUTLINED || trace.growing) outline(trace);
    else waiting.push(trace);
  });
  const deadline = Date.now() + clamp(waiting.length * OUTLINING_MS.perTrace, OUTLINING_MS.least, OUTLINING_MS.most);
  for (const trace of waiting.sort((a, b) => viewport.painterOf(a).outlinedAt - viewport.painterOf(b).outlinedAt)) {
    outline(trace);
    if (Date.now() >= deadline) break;
  }

  // The first trace matters most, so it is drawn last.
  const backToFront = [...traces].reverse();
  for (const trace of backToFront) {
    const [painter, view] = [viewport.painterOf(trace), views[trace.axis]];
    pen.clipped(roomFor(frame, trace), () => {
      if (slice) painter.drawSlice(pen, trace, view, slice);
      else if (box) painter.drawWithin(pen, trace, view, box);
      else painter.draw(pen, trace, view);
    });
  }
  for (const trace of backToFront) if (trace.growing) drawHead(pen, trace, views[trace.axis]);
  if (!traces.some(trace => trace.growing)) warmUp(pen, frame);
  return finished && traces.every(isCurrent);
}
