import type { ReactNode, Ref } from 'react';

import type { DrawnCurve } from '../../../Signal/Fits/Curves';
import type { Extent, Samples } from '../../../Signal/Samples';
import type { DisplayHandle, DisplayPorts } from '../Canvas/Scene';

/** One line or cloud of points. `x` and `y` pair up row by row, and may grow. */
export interface Trace {
  /** For the legend. Empty leaves it out. */
  label: string;
  /** The legend spells out the first group, and gives each later one a single entry. */
  group?: string;
  color: string;
  x: Samples;
  y: Samples;
  /** True when x never falls and has no gap, as with time or frequency. */
  ascending: boolean;
  marks: 'line' | 'points';
  /** An index into `yAxes`. */
  axis: number;
  /** It is being recorded, so the x-axis leaves room ahead. */
  growing?: boolean;
}

export interface Axis {
  name: string;
  unit: string;
  /** Without it, the axis fits the data. */
  range?: Extent;
  /** How much the axis shows as a recording starts. */
  firstSpan?: number;
}

export interface GraphModel {
  xAxis: Axis;
  /** Left, then right. Each further pair has a lane of its own below, on the same x-axis. */
  yAxes: readonly Axis[];
  traces: readonly Trace[];
  markers?: readonly { x: number; label: string }[];
  /** While a trace grows, shows only this much of its end. */
  followSpan?: number;
  /** Shown while there is nothing to draw. */
  hint?: string;
}

export interface Curve extends DrawnCurve {
  dashed?: boolean;
  color?: string;
  /** An index into `yAxes`, 0 by default. */
  axis?: number;
}

/** What is drawn with the traces, in the axes' units. */
export interface GraphMarkup {
  band?: { from: number; to: number };
  curves?: readonly Curve[];
  cursors?: readonly { x: number; y: number; label: string }[];
  /** A sketched prediction: strokes of [x, y]. */
  strokes?: readonly (readonly (readonly [number, number])[])[];
  /** The index in `yAxes` of the strokes' axis, 0 by default. */
  strokesAxis?: number;
}

/** The plot's place inside the graph, in dp from its physical left and top, and what the x and first y axis show. */
export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
  x: Extent;
  y: Extent;
}

export interface GraphProps {
  /** A new model keeps the zoom, unless an axis changed its name, unit or range. */
  model: GraphModel;
  markup?: GraphMarkup;
  /** Controls laid over the graph, outside its gestures. */
  overlay?: (plot: Plot) => ReactNode;
  onPlotChange?: (plot: Plot) => void;
  onTap?: (x: number, y: number) => void;
  /** The least distance to the plot from the left, to line up with another graph. */
  plotLeft?: number;
  ports: DisplayPorts;
  /** Large type and thick lines, for a whiteboard. */
  large?: boolean;
  /** False frees the canvas and keeps the zoom. Browsers allow only 16 canvases. */
  active?: boolean;
  /** It lies in a page that scrolls, which keeps upright drags and the wheel. */
  inScroll?: boolean;
  ref?: Ref<DisplayHandle>;
}
