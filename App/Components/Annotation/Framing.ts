import type { ImagePoint } from '../../Models/Annotation';
import { clamp } from '../../Models/Clamp';
import { scaleToFit, type PixelSize } from '../../Models/MediaItem';

/** What the user looks at. It is in the image's own terms, so it survives a change of window. */
export interface Gaze {
  /** 1 shows the whole image. */
  zoom: number;
  centre: ImagePoint;
}

/** view = image × scale + (x, y) */
export interface Framing {
  scale: number;
  x: number;
  y: number;
}

export const MAX_ZOOM = 16;
export const WHOLE_IMAGE: Gaze = { zoom: 1, centre: [0, 0] };

function offsetFor(centre: number, imageLength: number, viewLength: number): number {
  const spare = viewLength - imageLength;
  return spare >= 0 ? spare / 2 : clamp(viewLength / 2 - centre, spare, 0);
}

export function framingOf({ zoom, centre }: Gaze, image: PixelSize, view: PixelSize): Framing {
  const scale = scaleToFit(image, view) * zoom;
  return {
    scale,
    x: offsetFor(centre[0] * scale, image.width * scale, view.width),
    y: offsetFor(centre[1] * scale, image.height * scale, view.height),
  };
}

export function toView([x, y]: ImagePoint, framing: Framing): ImagePoint {
  return [x * framing.scale + framing.x, y * framing.scale + framing.y];
}

export function toImage([x, y]: ImagePoint, framing: Framing): ImagePoint {
  return [(x - framing.x) / framing.scale, (y - framing.y) / framing.scale];
}

export function keptInside([x, y]: ImagePoint, { width, height }: PixelSize): ImagePoint {
  return [clamp(x, 0, width), clamp(y, 0, height)];
}

/** The gaze that shows the image's `point` at `place` in the view. */
export function gazePlacing(
  point: ImagePoint,
  place: ImagePoint,
  wantedZoom: number,
  image: PixelSize,
  view: PixelSize,
): Gaze {
  const zoom = clamp(wantedZoom, 1, MAX_ZOOM);
  const scale = scaleToFit(image, view) * zoom;
  return {
    zoom,
    centre: [point[0] + (view.width / 2 - place[0]) / scale, point[1] + (view.height / 2 - place[1]) / scale],
  };
}
