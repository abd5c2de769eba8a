import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import type { Box, Pen, Point, TextLook } from '../Canvas/Scene';
import type { Curve, GraphMarkup, GraphModel } from './GraphModel';
import { toPixel, toValue } from './Scale';
import type { Scales } from './Viewport';

/** Where things are in the frame being drawn. */
export interface Frame extends Scales {
  plot: Box;
  textSize: number;
  lineWidth: number;
  /** While the view follows a recording, the left edge of what slides. */
  slidesFrom?: number;
}

const BAND_TINT = `${palette.accent}24`;
const MOST_MARKER_TAGS = 40;
const POINTS_IN_A_WAVE = 16;

export function laneOf({ x, y }: Scales, axis: number): Box {
  const { from, to } = y[axis];
  return { x: x.from, y: to, width: x.to - x.from, height: from - to };
}

export function drawUnderTraces(pen: Pen, frame: Frame, { band, strokes = [], strokesAxis = 0 }: GraphMarkup): void {
  const { plot, x, y, lineWidth } = frame;
  if (band) {
    const [left, right] = [band.from, band.to].map(value => pen.snap(clamp(toPixel(x, value), x.from - 2, x.to + 2)));
    pen.clipped(plot, () => {
      pen.rect({ ...plot, x: left, width: right - left }, BAND_TINT);
      for (const edge of [left, right]) pen.rect({ ...plot, x: edge - 1, width: 2 }, palette.deepAccent);
    });
  }
  for (const stroke of strokes) {
    const points = stroke.flatMap(point => [toPixel(x, point[0]), toPixel(y[strokesAxis], point[1])]);
    pen.clipped(laneOf(frame, strokesAxis), () =>
      pen.polyline(points, { color: palette.outline, width: lineWidth, dashed: true }),
    );
  }
}

function drawCurve(pen: Pen, frame: Frame, curve: Curve): void {
  const { x, y, lineWidth } = frame;
  const { axis = 0, color = palette.ink, dashed, period = Infinity } = curve;
  const first = Math.max(x.from, toPixel(x, curve.from));
  const last = Math.min(x.to, toPixel(x, curve.to));
  if (first > last) return;
  const lane = laneOf(frame, axis);
  const levelAt = (pixel: number): number => toPixel(y[axis], curve.yAt(toValue(x, pixel)));
  const wave = (period / (x.max - x.min)) * lane.width;
  const step = Math.min(1, wave / POINTS_IN_A_WAVE);

  // Waves that run together are drawn as a tint, through which the data shows.
  if (wave < lineWidth * 2) {
    const levels = Array.from({ length: POINTS_IN_A_WAVE }, (_, index) => levelAt(first + index * step));
    const top = Math.min(...levels);
    const swing = { x: first, y: top, width: last - first, height: Math.max(...levels) - top };
    return pen.clipped(lane, () => pen.rect(swing, `${color}55`));
  }
  const points: number[] = [];
  for (let column = first; column < last + step; column += step) {
    const pixel = Math.min(column, last);
    points.push(pixel, levelAt(pixel));
  }
  pen.clipped(lane, () => pen.polyline(points, { color, width: lineWidth * 0.85, dashed }));
}

/** A label in a dark pill. */
interface Tag extends Box {
  label: string;
  look: TextLook;
}

/** Kept inside the plot. */
function tagBeside(pen: Pen, { plot, textSize }: Frame, label: string, beside: Point): Tag {
  const look = { size: textSize, color: palette.page, maxWidth: Math.floor(plot.width - space.m) };
  const width = pen.measure(label, look).width + textSize;
  const height = Math.round(textSize * 1.6);
  const right = beside.x + space.xs;
  const x = Math.max(plot.x, right + width <= plot.x + plot.width ? right : beside.x - space.xs - width);
  return { label, look, x, y: clamp(beside.y, plot.y, plot.y + plot.height - height), width, height };
}

function drawTag(pen: Pen, { label, look, ...box }: Tag, color: string): void {
  pen.rect(box, color, space.xs);
  pen.text(label, box.x + box.width / 2, box.y + box.height / 2, look, 'center');
}

export interface PlacedMarker {
  x: number;
  pixel: number;
  tag?: Tag;
}

/** The markers in view. Tags that would collide step down a row, and past the third row they wait for a closer zoom. */
export function placeMarkers(pen: Pen, frame: Frame, markers: GraphModel['markers'] = []): PlacedMarker[] {
  const { plot, x: scale, textSize } = frame;
  const shown = markers.filter(({ x }) => x >= scale.min && x <= scale.max).sort((a, b) => a.x - b.x);
  const rowEnds = [-Infinity, -Infinity, -Infinity];
  return shown.map(({ x, label }) => {
    const pixel = toPixel(scale, x);
    if (shown.length > MOST_MARKER_TAGS || !label) return { x, pixel };
    const width = pen.measure(label, { size: textSize, color: palette.page }).width + textSize + space.xs;
    const row = rowEnds.findIndex(end => end <= (pixel + width > scale.to ? pixel - width : pixel));
    if (row < 0) return { x, pixel };
    const tag = tagBeside(pen, frame, label, { x: pixel, y: plot.y + space.xs + row * textSize * 1.8 });
    rowEnds[row] = tag.x + tag.width;
    return { x, pixel, tag };
  });
}

export function drawMarkers(pen: Pen, { plot }: Frame, markers: readonly PlacedMarker[]): void {
  const few = markers.length <= MOST_MARKER_TAGS;
  const stroke = { color: few ? palette.muted : palette.pale, width: 1, dashed: few };
  for (const { pixel } of markers) {
    const x = pen.snap(pixel) + 0.5;
    pen.line(x, plot.y, x, plot.y + plot.height, stroke);
  }
  for (const { tag } of markers) if (tag) drawTag(pen, tag, palette.muted);
}

export function drawOverTraces(pen: Pen, frame: Frame, { curves = [], cursors = [] }: GraphMarkup): void {
  const { plot, x, y, lineWidth, textSize } = frame;
  for (const curve of curves) drawCurve(pen, frame, curve);

  const shown = cursors
    .filter(cursor => cursor.x >= x.min && cursor.x <= x.max)
    .map(cursor => ({ label: cursor.label, x: toPixel(x, cursor.x), y: toPixel(y[0], cursor.y) }));
  for (const place of shown) {
    pen.rect({ ...plot, x: pen.snap(place.x), width: 1 }, palette.ink);
    if (!(place.y >= y[0].to && place.y <= y[0].from)) continue;
    pen.circle(place.x, place.y, lineWidth * 2.5, palette.page);
    pen.circle(place.x, place.y, lineWidth * 2.5, { color: palette.ink, width: lineWidth });
  }
  let taken = -Infinity;
  for (const place of shown.filter(cursor => cursor.label)) {
    const above = clamp(place.y - textSize * 2.3 || plot.y, plot.y, plot.y + plot.height - textSize * 3.6);
    const top = Math.abs(above - taken) < textSize * 1.8 ? taken + textSize * 1.8 : above;
    const tag = tagBeside(pen, frame, place.label, { x: place.x, y: top });
    drawTag(pen, tag, palette.ink);
    taken = tag.y;
  }
}
