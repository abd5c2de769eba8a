import type { Annotation, MediaItem } from '../../contracts/media';
import { clamp } from './Clamp';

export type { Annotation } from '../../contracts/media';

export type ImagePoint = Annotation['points'][number];
export type Ink = Annotation['ink'];
export type ScaleBar = Extract<Annotation, { kind: 'scale' }>;

export interface AnnotatedImage {
  original: MediaItem;
  annotations: Annotation[];
  /** The picture with the annotations drawn on it, in base64. Null if there are none. */
  finished: string | null;
}

export function distanceBetween([x1, y1]: ImagePoint, [x2, y2]: ImagePoint): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function directionOf([x1, y1]: ImagePoint, [x2, y2]: ImagePoint): number {
  return Math.atan2(y2 - y1, x2 - x1);
}

/** The shorter turn from the first arm to the second, in radians from −π to π. */
export function turnAt([start, vertex, end]: readonly ImagePoint[]): number {
  const turn = directionOf(vertex, end) - directionOf(vertex, start);
  return Math.atan2(Math.sin(turn), Math.cos(turn));
}

export function degreesOf({ points }: Annotation): number {
  return (Math.abs(turnAt(points)) * 180) / Math.PI;
}

export function pixelLengthOf({ points }: Annotation): number {
  return distanceBetween(points[0], points[1]);
}

export function scaleBarIn(annotations: readonly Annotation[]): ScaleBar | undefined {
  return annotations.find(annotation => annotation.kind === 'scale');
}

/** In the scale bar's unit. */
export function realLengthOf(line: Annotation, bar: ScaleBar): number {
  return (pixelLengthOf(line) * bar.length) / pixelLengthOf(bar);
}

function distanceToSegment(point: ImagePoint, [x1, y1]: ImagePoint, [x2, y2]: ImagePoint): number {
  const along = ((point[0] - x1) * (x2 - x1) + (point[1] - y1) * (y2 - y1)) / ((x2 - x1) ** 2 + (y2 - y1) ** 2);
  const share = clamp(along || 0, 0, 1);
  return distanceBetween(point, [x1 + share * (x2 - x1), y1 + share * (y2 - y1)]);
}

export function distanceToAnnotation(point: ImagePoint, { points }: Annotation): number {
  return Math.min(...points.map((end, index) => distanceToSegment(point, points[Math.max(0, index - 1)], end)));
}
