import { directionOf, turnAt, type Annotation, type ImagePoint, type Ink } from '../../Models/Annotation';
import { clamp } from '../../Models/Clamp';
import type { PixelSize } from '../../Models/MediaItem';
import type { Pen } from '../Displays/Canvas/Scene';
import { toView, type Framing } from './Framing';

/** Each ink, with the colour of the words on it and of the edge that sets it off from a photo. */
export const INKS: Record<Ink, { colour: string; contrast: string }> = {
  red: { colour: '#D92020', contrast: '#FFFFFF' },
  yellow: { colour: '#FFD600', contrast: '#000000' },
  green: { colour: '#2FD06A', contrast: '#000000' },
  blue: { colour: '#1565D8', contrast: '#FFFFFF' },
  black: { colour: '#000000', contrast: '#FFFFFF' },
  white: { colour: '#FFFFFF', contrast: '#000000' },
};

export interface Sheet {
  image: PixelSize;
  framing: Framing;
  /** Measurements keep their size on screen as it grows, so that their ends can be placed exactly. */
  zoom: number;
  labelOf(mark: Annotation): string;
}

/** Sizes are in units, of which the image's longer side has this many. */
const UNITS = 600;
const LINE = 3;
const EDGE = 2;
const HEAD = 14;
const TICK = 6;
const ARC = 26;
const WORDS = 20;
const FIGURES = 15;
/** In dp. It keeps figures readable on a phone. */
const LEAST_MEASURING_UNIT = 0.85;

function along([x, y]: ImagePoint, direction: number, length: number): ImagePoint {
  return [x + Math.cos(direction) * length, y + Math.sin(direction) * length];
}

function linesOf({ kind, points }: Annotation, unit: number): ImagePoint[][] {
  if (kind === 'text') return [];
  if (kind === 'pen') return [points];
  const back = directionOf(points[1], points[0]);
  if (kind === 'arrow')
    return [points, [along(points[1], back - 0.5, HEAD * unit), points[1], along(points[1], back + 0.5, HEAD * unit)]];
  if (kind === 'angle') {
    return [
      points,
      Array.from({ length: 25 }, (_, step) => along(points[1], back + (turnAt(points) * step) / 24, ARC * unit)),
    ];
  }
  return [points, ...points.map(end => [-TICK, TICK].map(side => along(end, back + Math.PI / 2, side * unit)))];
}

/** Beside what is measured, never over it. */
function labelCentre({ kind, points }: Annotation, { width, height }: PixelSize, unit: number): ImagePoint {
  if (kind === 'text') return points[0];
  const [start, next] = points;
  const back = directionOf(next, start);
  const away = kind === 'angle' ? back + turnAt(points) / 2 + Math.PI : back + Math.PI / 2;
  const from: ImagePoint = kind === 'angle' ? next : [(start[0] + next[0]) / 2, (start[1] + next[1]) / 2];
  return along(
    from,
    away,
    (Math.abs(Math.cos(away)) * width + Math.abs(Math.sin(away)) * height) / 2 + (TICK + LINE) * unit,
  );
}

function drawLabel(pen: Pen, text: string, mark: Annotation, unit: number, { image, framing }: Sheet): void {
  const { colour, contrast } = INKS[mark.ink];
  const size = Math.round((mark.kind === 'text' ? WORDS : FIGURES) * unit);
  const look = { size, color: contrast, bold: true, maxWidth: image.width * framing.scale - size, lines: 12 };
  const words = pen.measure(text, look);
  const box = { width: words.width + size / 2, height: words.height };
  const centre = labelCentre(mark, box, unit);
  const [right, bottom] = toView([image.width, image.height], framing);
  const x = clamp(centre[0] - box.width / 2, framing.x, right - box.width);
  const y = clamp(centre[1] - box.height / 2, framing.y, bottom - box.height);
  pen.rect({ x, y, ...box }, colour, size / 4);
  pen.text(text, x + size / 4, y + box.height / 2, look);
}

export function drawMarks(pen: Pen, marks: readonly Annotation[], sheet: Sheet): void {
  const drawingUnit = (Math.max(sheet.image.width, sheet.image.height) * sheet.framing.scale) / UNITS;
  const measuringUnit = Math.max(LEAST_MEASURING_UNIT, drawingUnit / sheet.zoom);
  const placed = marks.map(mark => ({
    mark: { ...mark, points: mark.points.map(point => toView(point, sheet.framing)) },
    unit: ['scale', 'distance', 'angle'].includes(mark.kind) ? measuringUnit : drawingUnit,
    label: sheet.labelOf(mark),
  }));
  for (const { mark, unit } of placed) {
    const { colour, contrast } = INKS[mark.ink];
    const lines = linesOf(mark, unit).map(line => line.flat());
    for (const line of lines) pen.polyline(line, { color: contrast, width: (LINE + EDGE) * unit });
    for (const line of lines) pen.polyline(line, { color: colour, width: LINE * unit });
  }
  // Last, so that no line hides a figure.
  for (const { mark, unit, label } of placed) if (label) drawLabel(pen, label, mark, unit, sheet);
}

export function drawHandle(pen: Pen, [x, y]: ImagePoint): void {
  pen.circle(x, y, 9, { color: INKS.black.colour, width: 3.5 });
  pen.circle(x, y, 9, { color: INKS.white.colour, width: 1.5 });
}

export function drawCursor(pen: Pen, place: ImagePoint): void {
  for (const quarter of [0, 1, 2, 3]) {
    const hair = [3, 16].flatMap(length => along(place, (quarter * Math.PI) / 2, length));
    pen.polyline(hair, { color: INKS.white.colour, width: 4 });
    pen.polyline(hair, { color: INKS.black.colour, width: 1.5 });
  }
}
