import {
  BlendMode,
  ClipOp,
  PathVerb,
  PointMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkPictureRecorder,
} from '@shopify/react-native-skia';

import { grown } from '../../../Models/Box';
import { RasterLayer } from './Layer';
import type { Lettering } from './Lettering';
import { hardEdgedPaint, hardEdgedStroke, paintOf, ribbonPaint } from './Paints';
import { bandColumns, bandPolygons, isScribble, piecesInside, straightened } from './Polyline';
import type { Box, Layer, Pen, Point, Scene, Size, Stroke, TextAnchor, TextLook } from './Scene';
import { Strip } from './Strip';

const ANCHOR_SHARES = { left: 0, center: 0.5, right: 1 };
const LINE_HEIGHT = 1.36;
const OVERSCAN = 16;
/** Sends a position halfway between two pixels the same way in every frame, whatever its rounding error. */
const TIE_BREAK = 1e-3;
/** In line widths. */
const LONE_POINT_RADIUS = 0.65;
/** Skia's time for one path grows with the number of times that it crosses itself. */
const SCRIBBLE_POINTS_AT_ONCE = 256;
/** A band of no more pixel columns, as in a retouch, is drawn sooner in hairlines than a path of it is made. */
const MOST_BAND_COLUMNS = 80;

const idleRecorders: SkPictureRecorder[] = [];

function record(size: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = idleRecorders.pop() ?? Skia.PictureRecorder();
  try {
    draw(recorder.beginRecording({ x: 0, y: 0, ...size }));
  } catch (error) {
    recorder.dispose();
    throw error;
  }
  idleRecorders.push(recorder);
  return recorder.finishRecordingAsPicture();
}

/** Turns scenes into pictures, and keeps from one frame to the next the parts that a scene reuses. */
export class Easel {
  private previous = new Map<object | string, SkPicture>();
  private current = new Map<object | string, SkPicture>();
  private previousLayers = new Map<string, RasterLayer>();
  private layers = new Map<string, RasterLayer>();

  constructor(
    readonly lettering: Lettering,
    readonly density: number,
    /** Without a graphics processor, Skia draws a path faster than thin triangles. */
    readonly inSoftware = false,
    readonly keepsLayers = false,
  ) {}

  /** The caller disposes of the picture. */
  paint(scene: Pick<Scene, 'draw'>, size: Size): SkPicture {
    try {
      return record(size, canvas => scene.draw(new SkiaPen(canvas, size, this), size));
    } finally {
      this.clear();
      this.previous = this.current;
      this.current = new Map();
      this.previousLayers = this.layers;
      this.layers = new Map();
    }
  }

  part(key: object | string, size: Size, draw: (pen: Pen) => void): SkPicture {
    const known = this.current.get(key) ?? this.previous.get(key);
    const picture = known ?? record(size, canvas => draw(new SkiaPen(canvas, size, this)));
    this.previous.delete(key);
    this.current.set(key, picture);
    return picture;
  }

  layer(key: string, size: Size): Layer | null {
    const known = this.layers.get(key) ?? this.previousLayers.get(key);
    const layer = known ?? RasterLayer.make(size, this.density, canvas => new SkiaPen(canvas, size, this));
    this.previousLayers.delete(key);
    if (layer) this.layers.set(key, layer);
    return layer;
  }

  clear(): void {
    for (const kept of [this.previous, this.previousLayers]) {
      kept.forEach(owned => owned.dispose());
      kept.clear();
    }
  }
}

class SkiaPen implements Pen {
  readonly density: number;
  readonly keepsLayers: boolean;

  constructor(
    readonly canvas: SkCanvas,
    private readonly size: Size,
    private readonly easel: Easel,
  ) {
    this.density = easel.density;
    this.keepsLayers = easel.keepsLayers;
  }

  ground(color: string): void {
    this.canvas.drawPaint(paintOf(color));
  }

  line(x1: number, y1: number, x2: number, y2: number, stroke: Stroke): void {
    this.canvas.drawLine(x1, y1, x2, y2, paintOf(stroke));
  }

  polyline(points: ArrayLike<number>, stroke: Stroke): void {
    const { width, height } = this.size;
    const reach = grown({ x: 0, y: 0, width, height }, Math.max(OVERSCAN, stroke.width));
    const pieces = piecesInside(points, reach).map(straightened);
    const lone = pieces.filter(piece => piece.length === 2).map(([x, y]) => ({ x, y }));
    const lines = pieces.filter(piece => piece.length > 2);
    this.dots(lone, stroke.width * LONE_POINT_RADIUS, stroke.color);
    if (lines.length === 0) return;
    if (stroke.dashed) return this.path(lines, paintOf(stroke));
    if (this.easel.inSoftware) {
      if (isScribble(lines, width)) return this.path(lines, hardEdgedStroke(stroke), SCRIBBLE_POINTS_AT_ONCE);
      return this.path(lines, paintOf(stroke));
    }

    const pixel = 1 / this.density;
    const ribbonWidth = Math.max(stroke.width, pixel) + pixel;
    const strip = new Strip();
    for (const line of lines) strip.ribbon(line, ribbonWidth / 2);
    this.mesh(strip.vertices, strip.texture(), ribbonPaint(stroke.color, pixel / ribbonWidth));
  }

  band(edges: readonly number[], { color, width }: Stroke): void {
    if (edges.length === 0) return;
    if (this.easel.inSoftware) {
      const ends = bandColumns(edges, width / 2, this.density, MOST_BAND_COLUMNS);
      if (ends) return this.canvas.drawPoints(PointMode.Lines, ends, hardEdgedStroke({ color, width: 0 }));
      return this.path(bandPolygons(edges, width / 2), hardEdgedPaint(color));
    }
    const strip = new Strip();
    strip.band(edges, width / 2);
    this.mesh(strip.vertices, null, paintOf(color));
  }

  dots(centres: Point[], radius: number, color: string): void {
    if (centres.length > 0) this.canvas.drawPoints(PointMode.Points, centres, paintOf({ color, width: radius * 2 }));
  }

  polygon(points: ArrayLike<number>, color: string): void {
    this.path([points], paintOf(color));
  }

  rect(box: Box, ink: string | Stroke, radius = 0): void {
    if (radius > 0) this.canvas.drawRRect({ rect: box, rx: radius, ry: radius }, paintOf(ink));
    else this.canvas.drawRect(box, paintOf(ink));
  }

  circle(x: number, y: number, radius: number, ink: string | Stroke): void {
    this.canvas.drawCircle(x, y, radius, paintOf(ink));
  }

  arc({ x, y }: Point, radius: number, startDegrees: number, sweepDegrees: number, stroke: Stroke): void {
    const oval = { x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 };
    this.canvas.drawArc(oval, startDegrees, sweepDegrees, false, paintOf(stroke));
  }

  text(text: string, x: number, y: number, look: TextLook, anchor: TextAnchor = 'left'): Size {
    const shaped = this.easel.lettering.shape(text, look);
    shaped?.paint(
      this.canvas,
      this.snap(x - shaped.indent - shaped.width * ANCHOR_SHARES[anchor]),
      this.snap(y - shaped.height / 2),
    );
    return shaped ?? { width: 0, height: look.size * LINE_HEIGHT };
  }

  measure(text: string, look: TextLook): Size {
    return this.easel.lettering.shape(text, look) ?? { width: 0, height: look.size * LINE_HEIGHT };
  }

  snap(position: number): number {
    return Math.round(position * this.density + TIE_BREAK) / this.density;
  }

  clipped(box: Box, draw: () => void): void {
    this.canvas.save();
    this.canvas.clipRect(box, ClipOp.Intersect, false);
    draw();
    this.canvas.restore();
  }

  reused(key: object | string, draw: (pen: Pen) => void): void {
    this.canvas.drawPicture(
      this.easel.part(typeof key === 'string' ? `${this.easel.lettering.version} ${key}` : key, this.size, draw),
    );
  }

  layer(key: number): Layer | null {
    return this.easel.layer(`${key} ${this.size.width} ${this.size.height}`, this.size);
  }

  private mesh(vertices: Point[], texture: Point[] | null, paint: SkPaint): void {
    if (vertices.length === 0) return;
    const mesh = Skia.MakeVertices(VertexMode.TriangleStrip, vertices, texture);
    this.canvas.drawVertices(mesh, BlendMode.Modulate, paint);
    mesh.dispose();
  }

  private path(lines: readonly ArrayLike<number>[], paint: SkPaint, pointsAtOnce = Infinity): void {
    // One list crosses into Skia faster than a call for each point.
    const commands: number[][] = [];
    const flush = (): void => {
      const path = Skia.Path.MakeFromCmds(commands.splice(0));
      if (path) this.canvas.drawPath(path, paint);
      path?.dispose();
    };
    for (const line of lines) {
      for (let index = 0; index < line.length; index += 2) {
        commands.push([index === 0 ? PathVerb.Move : PathVerb.Line, line[index], line[index + 1]]);
        if (commands.length < pointsAtOnce) continue;
        flush();
        commands.push([PathVerb.Move, line[index], line[index + 1]]);
      }
    }
    flush();
  }
}
