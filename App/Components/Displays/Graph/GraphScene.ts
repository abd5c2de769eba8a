import { palette } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import type { Retouch } from '../../../Platform/Drawing/DrawingPort';
import { drawRule, drawUprightAxis, fittedTitle, tickLook, titleLook } from '../Axes';
import type { Pen, Scene, Size } from '../Canvas/Scene';
import { changesBetween, impressionOf, type Changes, type Impression } from './Changes';
import { layOut, type GraphLayout, type GraphParts } from './GraphLayout';
import { growthBetween } from './Growth';
import { drawMarkers, drawOverTraces, drawUnderTraces, laneOf } from './Markup';
import { lengthOf } from './Outline';
import { toPixel } from './Scale';
import { drawHint, drawTails, drawTraces, type Portion } from './Traces';

export class GraphScene implements Scene {
  readonly opaque = true;
  unfinished = false;

  private frameCount = 0;
  private onScreen: Impression | null = null;

  constructor(private readonly parts: GraphParts) {}

  stamp(): string {
    const { model, viewport } = this.parts;
    let rows = 0;
    let revisions = 0;
    for (const trace of model.traces) {
      rows += lengthOf(trace);
      revisions += trace.x.revision + trace.y.revision;
    }
    const restless = viewport.isGliding() || this.unfinished;
    return `${rows} ${revisions} ${viewport.version} ${restless && this.frameCount}`;
  }

  draw(pen: Pen, size: Size): void {
    this.drawLaidOut(pen, size, layOut(pen, size, this.parts));
  }

  drawChanges(pen: Pen, size: Size, intact: boolean): Retouch | undefined {
    const before = intact ? this.onScreen : null;
    const layout = layOut(pen, size, this.parts, before?.layout);
    const now = impressionOf(layout, this.parts);
    const retouch = before ? this.retouch(pen, size, before, now) : undefined;
    if (!retouch) this.drawLaidOut(pen, size, layout);
    this.onScreen = this.unfinished ? null : now;
    return retouch;
  }

  private retouch(pen: Pen, size: Size, before: Impression, now: Impression): Retouch | undefined {
    const { traces } = this.parts.model;
    if (traces.every(trace => trace.ascending)) {
      const changes = changesBetween(before, now, traces, size);
      if (changes) this.drawLaidOut(pen, size, now.layout, changes);
      return changes;
    }
    const growth = growthBetween(before, now, this.parts);
    if (!growth) return undefined;
    drawTails(pen, now.layout.frame, traces, growth.from);
    for (const box of growth.mended) pen.clipped(box, () => this.drawLaidOut(pen, size, now.layout, { box }));
    return growth;
  }

  private drawLaidOut(pen: Pen, size: Size, layout: GraphLayout, only?: Portion & Pick<Changes, 'relabelled'>): void {
    const { model, markup, viewport } = this.parts;
    const { frame } = layout;
    viewport.drawnWith({ x: frame.x, y: frame.y });
    this.frameCount++;

    pen.ground(palette.page);
    if (!only) layout.surround.legend.draw(pen);
    if (!only || only.relabelled) this.drawLevelLabels(pen, size, layout);
    this.drawAxes(pen, size, layout, only?.slice);
    drawUnderTraces(pen, frame, markup);
    this.unfinished = !drawTraces(pen, frame, model.traces, viewport, only);
    drawMarkers(pen, frame, layout.markers);
    drawOverTraces(pen, frame, markup);
    if (model.hint && !markup.strokes?.length && model.traces.every(trace => lengthOf(trace) === 0))
      drawHint(pen, frame, model.hint);
  }

  private drawLevelLabels(pen: Pen, size: Size, { frame, xTicks }: GraphLayout): void {
    const { plot, x, textSize } = frame;
    const look = tickLook(textSize);
    for (const { value, label } of xTicks) {
      const half = pen.measure(label, look).width / 2;
      pen.text(
        label,
        clamp(toPixel(x, value), half, size.width - half - 2),
        plot.y + plot.height + textSize,
        look,
        'center',
      );
    }
  }

  private drawAxes(pen: Pen, size: Size, { frame, xTicks, surround }: GraphLayout, slice = frame.x): void {
    const { plot, x, textSize } = frame;
    const { axes } = surround;
    const lanes = axes.flatMap((axis, index) => (axis.side === 'left' ? laneOf(frame, index) : []));
    for (const { value } of xTicks) {
      const pixel = toPixel(x, value);
      if (pixel > slice.from - 1) lanes.forEach(lane => drawRule(pen, { ...lane, x: pixel, width: 0 }));
    }
    pen.reused(surround.key, steady => {
      axes.forEach((axis, index) =>
        drawUprightAxis(steady, axis, laneOf(frame, index), axis.side === 'left' ? 0 : size.width, textSize),
      );
      lanes.forEach(lane => drawRule(steady, { ...lane, y: lane.y + lane.height, height: 0 }, palette.outline));
      const title = fittedTitle(steady, this.parts.model.xAxis, plot.width, textSize);
      const middle = { x: plot.x + plot.width / 2, y: plot.y + plot.height + textSize * 2.4 };
      steady.text(title, middle.x, middle.y, titleLook(textSize, plot.width), 'center');
    });
  }
}
