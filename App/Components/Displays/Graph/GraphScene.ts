import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import {
  drawRule,
  drawUprightAxis,
  fittedTitle,
  gutterFor,
  levelTicks,
  titleLook,
  uprightTicks,
  type UprightAxis,
} from '../Axes';
import type { Pen, Scene, Size } from '../Canvas/Scene';
import { drawLegend } from '../Legend';
import { lineWidthIn, textSizeIn, type Look } from '../Look';
import { autoX, autoY, followedRange } from './Autoscale';
import type { GraphMarkup, GraphModel } from './GraphModel';
import { drawMarkers, drawOverTraces, drawUnderTraces, laneOf, type Frame } from './Markup';
import { lengthOf } from './Outline';
import { toPixel } from './Scale';
import { drawHint, drawTraces } from './Traces';
import type { Viewport } from './Viewport';

interface GraphParts {
  model: GraphModel;
  markup: GraphMarkup;
  viewport: Viewport;
  look: Look;
  plotLeft: number;
}

const UNNAMED_AXES = [{ name: '', unit: '' }];
const MOST_AXIS_KEYS = 4;

export class GraphScene implements Scene {
  unfinished = false;

  private frameCount = 0;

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
    const { model, markup, viewport, look } = this.parts;
    const textSize = textSizeIn(size, look);

    pen.ground(palette.page);
    const legendHeight = drawLegend(pen, model.traces, size, textSize);
    const { frame, axes } = this.arrange(pen, size, space.xs + legendHeight + Math.round(textSize * 0.6));
    viewport.drawnWith({ x: frame.x, y: frame.y });
    this.frameCount++;

    this.drawAxes(pen, size, frame, axes);
    drawUnderTraces(pen, frame, markup);
    this.unfinished = !drawTraces(pen, frame, model.traces, viewport);
    drawMarkers(pen, frame, model.markers);
    drawOverTraces(pen, frame, markup);
    if (model.hint && !markup.strokes?.length && model.traces.every(trace => lengthOf(trace) === 0))
      drawHint(pen, frame, model.hint);
  }

  private arrange(pen: Pen, size: Size, top: number): { frame: Frame; axes: UprightAxis[] } {
    const { model, markup, viewport, look, plotLeft } = this.parts;
    const textSize = textSizeIn(size, look);
    const yAxes = model.yAxes.length > 0 ? model.yAxes : UNNAMED_AXES;
    const laneCount = Math.ceil(yAxes.length / 2);
    const laneGap = Math.round(textSize * 1.5);
    const laneHeight = Math.max(1, Math.floor((size.height - top - textSize * 3.4 + laneGap) / laneCount - laneGap));

    const steered = look.still || model.xAxis.range !== undefined || followedRange(model) !== null;
    const xRange = viewport.rangeOf('x', () => autoX(model, markup), steered);
    const axes = yAxes.map((axis, index): UprightAxis => {
      const range = viewport.rangeOf(index, () => autoY(model, markup, index, xRange), look.still);
      const laneTop = top + Math.floor(index / 2) * (laneHeight + laneGap);
      const colors =
        yAxes.length > 1
          ? model.traces
              .filter(trace => trace.axis === index && trace.group === model.traces[0].group)
              .map(trace => trace.color)
          : [];
      const keys = colors.slice(0, MOST_AXIS_KEYS);
      return {
        scale: { min: range.min, max: range.max, from: laneTop + laneHeight, to: laneTop },
        ticks: uprightTicks(range, laneHeight, textSize, look.numbers),
        title: fittedTitle(pen, axis, laneHeight + textSize * (1 - keys.length), textSize),
        side: index % 2 === 0 ? 'left' : 'right',
        keys,
      };
    });

    const gutters = (side: string): number[] =>
      axes.filter(axis => axis.side === side).map(axis => gutterFor(axis.ticks, textSize));
    const left = Math.max(Math.round(plotLeft), ...gutters('left'));
    const width = Math.max(1, Math.floor(size.width - left - Math.max(textSize, ...gutters('right'))));
    const plot = { x: left, y: top, width, height: laneCount * (laneHeight + laneGap) - laneGap };
    const x = { min: xRange.min, max: xRange.max, from: left, to: left + width };
    return { axes, frame: { plot, x, y: axes.map(axis => axis.scale), textSize, lineWidth: lineWidthIn(size, look) } };
  }

  private drawAxes(pen: Pen, size: Size, frame: Frame, axes: readonly UprightAxis[]): void {
    const { plot, x, textSize } = frame;
    const foot = plot.y + plot.height;
    const lanes = axes.flatMap((axis, index) => (axis.side === 'left' ? laneOf(frame, index) : []));
    const labelLook = { size: textSize, color: palette.muted };

    for (const { value, label } of levelTicks(x, plot.width, textSize, this.parts.look.numbers)) {
      const pixel = toPixel(x, value);
      const half = pen.measure(label, labelLook).width / 2;
      lanes.forEach(lane => drawRule(pen, { ...lane, x: pixel, width: 0 }));
      pen.text(label, clamp(pixel, half, size.width - half - 2), foot + textSize, labelLook, 'center');
    }
    const title = fittedTitle(pen, this.parts.model.xAxis, plot.width, textSize);
    pen.reused(JSON.stringify([axes, plot, size, textSize, title]), steady => {
      axes.forEach((axis, index) =>
        drawUprightAxis(steady, axis, laneOf(frame, index), axis.side === 'left' ? 0 : size.width, textSize),
      );
      lanes.forEach(lane => drawRule(steady, { ...lane, y: lane.y + lane.height, height: 0 }, palette.outline));
      steady.text(title, plot.x + plot.width / 2, foot + textSize * 2.4, titleLook(textSize, plot.width), 'center');
    });
  }
}
