import type { Plot } from '../Displays/Graph/GraphModel';
import { type Scale, toPixel, toValue } from '../Displays/Graph/Scale';

function xScale({ x, left, width }: Plot): Scale {
  return { ...x, from: left, to: left + width };
}

export function leftOf(plot: Plot, x: number): number {
  return toPixel(xScale(plot), x);
}

export function topOf(plot: Plot, y: number): number {
  return toPixel({ ...plot.y, from: plot.top + plot.height, to: plot.top }, y);
}

/** The x at a place in the graph, with no more digits than a pixel is worth. */
export function xAt(plot: Plot, left: number): number {
  const grain = 10 ** Math.floor(Math.log10((plot.x.max - plot.x.min) / plot.width));
  return Number((Math.round(toValue(xScale(plot), left) / grain) * grain).toPrecision(15));
}
