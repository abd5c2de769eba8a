import { space } from '../../../Theme';

import type { Extent } from '../../../Signal/Samples';
import { fittedTitle, gutterFor, levelTicks, ruleWidth, uprightTicks, type Tick, type UprightAxis } from '../Axes';
import type { Box, Pen, Size } from '../Canvas/Scene';
import { legendOf, type Legend } from '../Legend';
import { lineWidthIn, textSizeIn, type Look } from '../Look';
import { autoX, autoY, followedRange } from './Autoscale';
import type { GraphMarkup, GraphModel } from './GraphModel';
import { placeMarkers, type Frame, type PlacedMarker } from './Markup';
import { isSameScale, onWholePixels } from './Scale';
import type { Viewport } from './Viewport';

export interface GraphParts {
  model: GraphModel;
  markup: GraphMarkup;
  viewport: Viewport;
  look: Look;
  plotLeft: number;
}

/** What lies round the traces, and stays as it is until a y-axis changes its range. */
interface Surround {
  legend: Legend;
  axes: UprightAxis[];
  plot: Box;
  /** The same for two that look alike. */
  key: string;
}

export interface GraphLayout {
  surround: Surround;
  frame: Frame;
  xTicks: Tick[];
  markers: PlacedMarker[];
}

const UNNAMED_AXIS = { name: '', unit: '' };
const MOST_AXIS_KEYS = 4;

function surroundOf(pen: Pen, size: Size, { model, look, plotLeft }: GraphParts, ranges: readonly Extent[]): Surround {
  const textSize = textSizeIn(size, look);
  const legend = legendOf(pen, model.traces, size, textSize);
  const top = space.xs + legend.height + Math.round(textSize * 0.6);
  const laneCount = Math.ceil(ranges.length / 2);
  const laneGap = Math.round(textSize * 1.5);
  const laneHeight = Math.max(1, Math.floor((size.height - top - textSize * 3.4 + laneGap) / laneCount - laneGap));

  const keyed = ranges.length > 1 ? model.traces.filter(trace => trace.group === model.traces[0].group) : [];
  const axes = ranges.map((range, index): UprightAxis => {
    const laneTop = top + Math.floor(index / 2) * (laneHeight + laneGap);
    const keys = keyed.flatMap(trace => (trace.axis === index ? trace.color : [])).slice(0, MOST_AXIS_KEYS);
    return {
      scale: { min: range.min, max: range.max, from: laneTop + laneHeight, to: laneTop },
      ticks: uprightTicks(range, laneHeight, textSize, look.numbers),
      title: fittedTitle(pen, model.yAxes[index] ?? UNNAMED_AXIS, laneHeight + textSize * (1 - keys.length), textSize),
      side: index % 2 === 0 ? 'left' : 'right',
      keys,
    };
  });

  const gutters = (side: string): number[] =>
    axes.filter(axis => axis.side === side).map(axis => gutterFor(axis.ticks, textSize));
  const left = Math.max(Math.round(plotLeft), ...gutters('left'));
  const width = Math.max(1, Math.floor(size.width - left - Math.max(textSize, ...gutters('right'))));
  const plot = { x: left, y: top, width, height: laneCount * (laneHeight + laneGap) - laneGap };
  return { legend, axes, plot, key: JSON.stringify([axes, plot, size, textSize, model.xAxis]) };
}

/** Takes what it can from `last`, an earlier layout of the same parts at the same size and with the same fonts. */
export function layOut(pen: Pen, size: Size, parts: GraphParts, last?: GraphLayout): GraphLayout {
  const { model, markup, viewport, look } = parts;
  const followed = followedRange(model);
  const steered = look.still || model.xAxis.range !== undefined || followed !== null;
  const xRange = viewport.rangeOf('x', () => followed ?? autoX(model, markup), steered);
  const ranges = Array.from({ length: Math.max(1, model.yAxes.length) }, (_, index) =>
    viewport.rangeOf(index, () => autoY(model, markup, index, xRange), look.still),
  );
  const kept = last?.frame.y.every((scale, index) => isSameScale(scale, { ...scale, ...ranges[index] }))
    ? last
    : undefined;
  const surround = kept?.surround ?? surroundOf(pen, size, parts, ranges);

  const { plot, axes } = surround;
  const x = { min: xRange.min, max: xRange.max, from: plot.x, to: plot.x + plot.width };
  const followedSpan = xRange === followed ? model.followSpan : undefined;
  const frame: Frame = {
    plot,
    x: followedSpan ? onWholePixels(x, followedSpan, pen.density) : x,
    y: kept?.frame.y ?? axes.map(axis => axis.scale),
    textSize: textSizeIn(size, look),
    lineWidth: lineWidthIn(size, look),
    slidesFrom: followedSpan ? pen.snap(plot.x) + ruleWidth(pen) : undefined,
  };
  const xTicks =
    kept && isSameScale(kept.frame.x, frame.x)
      ? kept.xTicks
      : levelTicks(frame.x, plot.width, frame.textSize, look.numbers);
  return { surround, frame, xTicks, markers: placeMarkers(pen, frame, model.markers) };
}
