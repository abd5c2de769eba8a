import { clamp } from '../../../Models/Clamp';
import { around, grown } from '../../../Models/Box';
import type { Retouch } from '../../../Platform/Drawing/DrawingPort';
import { isEmpty, noExtent } from '../../../Signal/Ticks';
import type { Box } from '../Canvas/Scene';
import { continues, type Impression } from './Changes';
import type { GraphParts } from './GraphLayout';
import type { Trace } from './GraphModel';
import type { Frame } from './Markup';
import { toPixel } from './Scale';
import { ALWAYS_EXACT } from './Scatter';
import { HEAD_RADIUS } from './TracePainter';

/** How a graph against another column changes: new rows may fall anywhere, so they are drawn over the last frame. */
export interface Growth extends Retouch {
  /** The first new row of each trace. */
  from: readonly number[];
  /** These are then drawn anew: where the heads were, and where new rows may have covered the markup. */
  mended: Box[];
}

/** None if the rows have no values. */
function boxesRound(trace: Trace, frame: Frame, from: number, to: number): Box[] {
  const [x, y] = [frame.x, frame.y[trace.axis]];
  const [across, up] = [trace.x, trace.y].map(values => values.extent(Math.max(0, from), to, noExtent()));
  if (isEmpty(across) || isEmpty(up)) return [];
  const [left, right] = [across.min, across.max].map(value => Math.round(clamp(toPixel(x, value), x.from, x.to)));
  const [top, bottom] = [up.max, up.min].map(value => Math.round(clamp(toPixel(y, value), y.to, y.from)));
  return [
    grown({ x: left, y: top, width: right - left, height: bottom - top }, Math.ceil(frame.lineWidth * HEAD_RADIUS) + 1),
  ];
}

/** Nothing where the whole graph has to be drawn again. */
export function growthBetween(before: Impression, now: Impression, { model, markup }: GraphParts): Growth | undefined {
  const from = before.lengths;
  // So many rows are drawn sooner with the whole trace, which leaves out those that land on its ink.
  const isFlooded = now.lengths.some((length, index) => length - from[index] > ALWAYS_EXACT);
  if (isFlooded || !continues(before, now)) return undefined;

  const { frame, markers } = now.layout;
  const isOverlaid = [markup.curves, markup.cursors, markers].some(marks => marks?.length);
  const fromOldHeads = (ends: readonly number[]): Box[] =>
    model.traces.flatMap((trace, index) =>
      trace.growing || now.lengths[index] > from[index] ? boxesRound(trace, frame, from[index] - 1, ends[index]) : [],
    );
  const touched = fromOldHeads(now.lengths);
  const mended = isOverlaid ? touched : fromOldHeads(from);
  // A frame that draws no older run lets their layer go, and they would vanish until it is filled again.
  if (mended.length === 0) mended.push({ ...frame.plot, width: 0, height: 0 });
  return { from, mended, fresh: [[...touched, ...mended].reduce(around)] };
}
