import type { Extent } from '../../../Signal/Samples';
import { isDrawable, isEmpty, noExtent, rangeAround, roundUp, unionOf } from '../../../Signal/Ticks';
import type { Axis, GraphMarkup, GraphModel, Trace } from './GraphModel';
import { lengthOf, rowsIn } from './Outline';

const MARGIN = 0.04;
const FIRST_SPAN = 10;
const GROWTH_STEPS = [1, 1.5, 2, 3, 4, 6];

function xExtent(trace: Trace): Extent {
  const length = lengthOf(trace);
  if (length === 0) return noExtent();
  return trace.ascending ? { min: trace.x.at(0), max: trace.x.at(length - 1) } : trace.x.extent(0, length, noExtent());
}

function overlap(one: Extent, other: Extent): boolean {
  return one.min <= other.max && one.max >= other.min;
}

function sketchExtent({ strokes = [] }: GraphMarkup, coordinate: 0 | 1): Extent {
  const extent = noExtent();
  for (const stroke of strokes) {
    for (const point of stroke) {
      extent.min = Math.min(extent.min, point[coordinate]);
      extent.max = Math.max(extent.max, point[coordinate]);
    }
  }
  return extent;
}

function fixedRange(axis: Axis | undefined): Extent | null {
  return axis?.range && isDrawable(axis.range) ? axis.range : null;
}

/** The window on the end of the traces being recorded, once they have outgrown it. */
export function followedRange({ traces, followSpan }: GraphModel): Extent | null {
  const grown = unionOf(traces.filter(trace => trace.growing && trace.ascending).map(xExtent));
  if (!followSpan || isEmpty(grown)) return null;
  const min = Math.max(grown.min, grown.max - followSpan);
  const range = { min, max: min + followSpan };
  return isDrawable(range) ? range : null;
}

export function autoX(model: GraphModel, markup: GraphMarkup): Extent {
  const { traces, xAxis } = model;
  const chosen = followedRange(model) ?? fixedRange(xAxis);
  if (chosen) return chosen;

  const firstSpan = xAxis.firstSpan ?? FIRST_SPAN;
  const data = unionOf([...traces.map(xExtent), sketchExtent(markup, 0)]);
  if (isEmpty(data)) return { min: 0, max: firstSpan };
  if (!traces.every(trace => trace.ascending)) return rangeAround(data, MARGIN);
  if (traces.some(trace => trace.growing)) {
    const span = data.max - data.min;
    return { min: data.min, max: data.min + (span <= firstSpan ? firstSpan : roundUp(span, GROWTH_STEPS)) };
  }
  return traces.some(trace => trace.marks === 'points') ? rangeAround(data, MARGIN) : rangeAround(data, 0, 60);
}

/** Fits what lies within the x range, so that zooming in on time also brings out small detail. */
export function autoY(model: GraphModel, markup: GraphMarkup, axis: number, x: Extent): Extent {
  const fixed = fixedRange(model.yAxes[axis]);
  if (fixed) return fixed;
  const extents = model.traces
    .filter(trace => trace.axis === axis && overlap(xExtent(trace), x))
    .map(trace => {
      const { from, to } = rowsIn(trace, x);
      return trace.y.extent(from, to, noExtent());
    });
  if (axis === (markup.strokesAxis ?? 0)) extents.push(sketchExtent(markup, 1));
  return rangeAround(unionOf(extents), MARGIN);
}
