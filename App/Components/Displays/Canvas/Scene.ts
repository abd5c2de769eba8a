import type { SkCanvas } from '@shopify/react-native-skia';

import type { Box } from '../../../Models/Box';
import type { DrawingPort, Retouch } from '../../../Platform/Drawing/DrawingPort';
import type { FontsPort } from '../../../Platform/Fonts/FontsPort';

export interface DisplayPorts {
  drawing: DrawingPort;
  fonts: FontsPort;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type { Box };

/** Colours are CSS strings, so `#RRGGBBAA` gives a tint. */
export interface Stroke {
  color: string;
  width: number;
  dashed?: boolean;
}

export interface TextLook {
  size: number;
  color: string;
  bold?: boolean;
  /** Longer text wraps for `lines` lines, 1 by default, and then ends in an ellipsis. */
  maxWidth?: number;
  lines?: number;
  centred?: boolean;
  /** It is a number from `NumberText`, on one line, which is far quicker to draw. */
  numeric?: boolean;
}

export interface ShapedText extends Size {
  /** From where it is painted to its left edge, which is 0 unless it is centred. */
  indent: number;
  /** `y` is its top. */
  paint(canvas: SkCanvas, x: number, y: number): void;
}

export type TextAnchor = 'left' | 'center' | 'right';

/** Draws in dp on a Skia canvas, and owns every Skia object that it uses. */
export interface Pen {
  readonly canvas: SkCanvas;
  /** Device pixels in one dp. */
  readonly density: number;
  /** It draws frame after frame without a graphics processor, where a layer can save time. */
  readonly keepsLayers: boolean;
  /** Fills the whole canvas. */
  ground(color: string): void;
  line(x1: number, y1: number, x2: number, y2: number, stroke: Stroke): void;
  /** `points` is x, y, x, y and so on. A point that is not finite breaks the line. */
  polyline(points: ArrayLike<number>, stroke: Stroke): void;
  /** Fills between two edges, given as x, top, bottom and so on, as if scribbled in. A NaN x is a break. */
  band(edges: readonly number[], stroke: Stroke): void;
  dots(centres: Point[], radius: number, color: string): void;
  polygon(points: ArrayLike<number>, color: string): void;
  /** A colour fills the shape, and a stroke outlines it. */
  rect(box: Box, ink: string | Stroke, radius?: number): void;
  circle(x: number, y: number, radius: number, ink: string | Stroke): void;
  /** Degrees run clockwise from three o'clock. */
  arc(centre: Point, radius: number, startDegrees: number, sweepDegrees: number, stroke: Stroke): void;
  /** Shapes any script. `y` is the middle of the text. */
  text(text: string, x: number, y: number, look: TextLook, anchor?: TextAnchor): Size;
  measure(text: string, look: TextLook): Size;
  /** The nearest edge of a device pixel, where a thin line is crisp. */
  snap(position: number): number;
  clipped(box: Box, draw: () => void): void;
  /** Repeats what the frame before drew under this key, or else calls `draw`. A part with text needs a string key. */
  reused(key: object | string, draw: (pen: Pen) => void): void;
  /** The layer that the frame before had under this key, or a new one. Null without the memory for it. */
  layer(key: number): Layer | null;
}

export type Ruler = Pick<Pen, 'measure'>;

/** A line that runs from left to right and a band, in the forms that the pen takes. */
export interface Scribble {
  line: readonly number[];
  band: readonly number[];
}

/** Pixels as large as the canvas, which last from one frame to the next. */
export interface Layer {
  readonly pen: Pen;
  /** Far quicker than the pen, under whose drawing it lies. The colour must be opaque. */
  hatch(scribble: Scribble, stroke: Stroke): void;
  wipe(): void;
  /** Makes what has been drawn so far the image that `show` draws. */
  publish(): void;
  show(on: Pen): void;
}

/** For a display of figures alone, which has no movement to keep smooth. */
export const FIGURES_EVERY_MS = 40;

/** `yielding` is every frame, but falls to the rate of figures while it would take frames from a graph. */
export type Rate = 'figures' | 'yielding';

/** Something that draws itself, on the screen and in a snapshot alike. */
export interface Scene {
  /** Polled every frame. The scene is drawn again when the answer changes. */
  stamp(): number | string;
  draw(pen: Pen, size: Size): void;
  /**
   * Stands in for `draw` on a screen that keeps its pixels. While those of the last
   * call are `intact`, it may draw only what has changed, and return where that is.
   */
  drawChanges?(pen: Pen, size: Size, intact: boolean): Retouch | undefined;
  /** Without one, it may be drawn in every frame. */
  readonly rate?: Rate;
  /** It paints a ground, so nothing behind it shows. */
  readonly opaque?: boolean;
  /** The last drawing left work for the next one. */
  readonly unfinished?: boolean;
}

export interface Snapshot extends Size {
  /** Base64. */
  png: string;
}

export interface DisplayHandle {
  /** Draws the display as it looks, with the caption's lines below it. */
  snapshot(caption?: readonly string[]): Promise<Snapshot>;
}
