import { FilterMode, ImageFormat, MipmapMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Annotation } from '../../Models/Annotation';
import { Fault } from '../../Models/Fault';
import { scaleToFit, type PixelSize } from '../../Models/MediaItem';
import type { Lettering } from '../Displays/Canvas/Lettering';
import { Easel } from '../Displays/Canvas/SkiaPen';
import { drawMarks, type Sheet } from './DrawMarks';
import type { Framing } from './Framing';

/** The largest texture that every graphics chip takes. */
const WORKING_BOX = { width: 4096, height: 4096 };
const FINISHED_BOX = { width: 1800, height: 1800 };
const JPEG_QUALITY = 90;

export function drawPhoto(canvas: SkCanvas, photo: SkImage, image: PixelSize, { scale, x, y }: Framing): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.scale((image.width * scale) / photo.width(), (image.height * scale) / photo.height());
  canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

function rasterised(photo: SkImage, image: PixelSize, scale: number, drawOver?: (canvas: SkCanvas) => void): SkImage {
  const [width, height] = [image.width, image.height].map(side => Math.max(1, Math.round(side * scale)));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Fault('media.damaged');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  drawPhoto(canvas, photo, image, { scale, x: 0, y: 0 });
  drawOver?.(canvas);
  const result = surface.makeImageSnapshot();
  surface.dispose();
  return result;
}

/** Decodes once. Left encoded, a large photo would be decoded again for every frame. */
export async function loadPhoto(uri: string, image: PixelSize): Promise<SkImage> {
  const encoded = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!encoded) throw new Fault('media.damaged');
  const photo = rasterised(encoded, image, Math.min(1, scaleToFit(image, WORKING_BOX)));
  encoded.dispose();
  return photo;
}

/** The photo with its marks drawn on it, as a JPEG in base64. */
export async function finishedPicture(
  photo: SkImage,
  marks: readonly Annotation[],
  { image, labelOf }: Pick<Sheet, 'image' | 'labelOf'>,
  lettering: Lettering,
): Promise<string> {
  await Promise.all(marks.map(mark => lettering.prepare(labelOf(mark))));
  const scale = scaleToFit(image, FINISHED_BOX);
  const sheet = { image, labelOf, zoom: 1, framing: { scale, x: 0, y: 0 } };
  const size = { width: image.width * scale, height: image.height * scale };
  const drawing = new Easel(lettering, 1).paint({ draw: pen => drawMarks(pen, marks, sheet) }, size);
  const finished = rasterised(photo, image, scale, canvas => canvas.drawPicture(drawing));
  const jpeg = finished.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  finished.dispose();
  drawing.dispose();
  return jpeg;
}
