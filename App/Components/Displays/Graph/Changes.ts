import { clamp } from '../../../Models/Clamp';
import type { Retouch } from '../../../Platform/Drawing/DrawingPort';
import { widestLabel } from '../Axes';
import type { Size } from '../Canvas/Scene';
import type { GraphLayout, GraphParts } from './GraphLayout';
import type { GraphMarkup, Trace } from './GraphModel';
import { lengthOf } from './Outline';
import { keyOf, sliceOf, toPixel, type Scale } from './Scale';
import { HEAD_RADIUS, mannerOf } from './TracePainter';

/** A slice's outline starts this many columns early, by when it has fallen in with the whole trace's. */
const RUN_UP = 4;
/** A new sample can change this many columns before its own. */
const UNSETTLED = 2;
/** In ems below the plot: under the foot of the y-axis's lowest label, and over the x-axis's labels. */
const LABELS_GAP = 0.58;

/** What a frame showed, as far as the next one needs to know. */
export interface Impression {
  layout: GraphLayout;
  lengths: number[];
  /** The same for two frames in one surround that differ only by new samples and a slide. */
  key: string;
}

export interface Changes extends Retouch {
  /** The part of the x-axis whose traces reach into the fresh boxes. */
  slice: Scale;
  /** The x-axis's labels are among the fresh boxes. */
  relabelled?: boolean;
}

/** Dashes and the cursors' tags are laid out from the plot's edges, so they cannot slide. */
function isBare({ band, curves = [], cursors = [], strokes = [] }: GraphMarkup, x: Scale): boolean {
  return !band && cursors.length + strokes.length === 0 && curves.every(({ from, to }) => to < x.min || from > x.max);
}

export function impressionOf(layout: GraphLayout, { model: { traces }, markup }: GraphParts): Impression {
  const { frame, xTicks, markers } = layout;
  const tickStep = xTicks.length > 1 && (xTicks[1].value - xTicks[0].value).toPrecision(3);
  const slides = frame.slidesFrom !== undefined && isBare(markup, frame.x);
  let key = `${frame.slidesFrom} ${tickStep} ${slides || keyOf(frame.x)}`;
  for (const trace of traces) {
    const { kind, dotRadius } = mannerOf(trace, frame);
    key += ` ${kind} ${dotRadius} ${trace.x.revision} ${trace.y.revision} ${lengthOf(trace) > 0}`;
  }
  for (const { x, pixel, tag } of markers) key += ` ${x} ${tag && (tag.x - pixel).toFixed(2)} ${tag?.y}`;
  return { layout, key, lengths: traces.map(lengthOf) };
}

/** Whether two frames differ only by new samples and a slide. */
export function continues(before: Impression, now: Impression): boolean {
  const shrunk = now.lengths.some((length, index) => length < before.lengths[index]);
  return now.layout.surround === before.layout.surround && now.key === before.key && !shrunk;
}

/** Whether the labels are the same ones, and so far from the display's ends that they can slide with the plot. */
function labelsSlide(before: GraphLayout, { frame, xTicks }: GraphLayout, by: number, width: number): boolean {
  const { x, textSize } = frame;
  const half = widestLabel(xTicks, textSize) / 2 + 2;
  return (
    xTicks.length === before.xTicks.length &&
    xTicks.every(({ value, label }, index) => {
      const pixel = toPixel(x, value);
      return label === before.xTicks[index].label && pixel >= half && pixel + half + 2 * by <= width;
    })
  );
}

/** For traces that ascend. Nothing where the whole graph has to be drawn again. */
export function changesBetween(
  before: Impression,
  now: Impression,
  traces: readonly Trace[],
  size: Size,
): Changes | undefined {
  const { x, plot, lineWidth, textSize, slidesFrom = x.from } = now.layout.frame;
  const by = x.from - toPixel(x, before.layout.frame.x.min);
  if (!continues(before, now) || by < 0 || by > plot.width / 2) return undefined;

  const ends = traces.flatMap((trace, index) => {
    const lengths = [before.lengths[index], now.lengths[index]];
    return lengths[0] === lengths[1] ? [] : lengths.map(length => toPixel(x, trace.x.at(length - 1)));
  });
  if (by > 0 || ends.length === 0) ends.push(x.to - by, x.to);
  const overhang = Math.ceil(lineWidth * HEAD_RADIUS);
  const reach = overhang + UNSETTLED;
  const left = Math.floor(clamp(Math.min(...ends), x.from, x.to)) - reach;
  const right = Math.ceil(clamp(Math.max(...ends), x.from, x.to)) + reach;
  const [y, height] = [plot.y - overhang, plot.height + 2 * overhang];
  const strip = { x: left, y, width: right - left, height };
  const slice = sliceOf(x, left - overhang - RUN_UP, right + overhang);
  if (by === 0) return { slice, fresh: [strip] };

  const box = { x: slidesFrom, y, width: x.to - slidesFrom, height };
  const gap = Math.max(overhang, Math.round(textSize * LABELS_GAP));
  const labels = { x: 0, y: plot.y + plot.height + gap, width: size.width, height: textSize * 1.7 - gap };
  return labelsSlide(before.layout, now.layout, by, size.width)
    ? { slice, slide: { boxes: [box, labels], by }, fresh: [strip] }
    : { slice, slide: { boxes: [box], by }, fresh: [strip, labels], relabelled: true };
}
