import { FilterMode, ImageFormat, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

import type { Annotation } from '../../Models/Annotation';
import { Fault } from '../../Models/Fault';
import { scaleToFit } from '../../Models/MediaItem';
import { PRINT_BOX } from '../../Models/Report';
import type { MediaFilesPort } from '../../Platform/MediaFiles/MediaFilesPort';
import type { Lettering } from '../Displays/Canvas/Lettering';
import { pixelsOf } from '../Displays/Canvas/Pixels';
import { Easel } from '../Displays/Canvas/SkiaPen';
import { drawMarks, type Sheet } from './DrawMarks';

const JPEG_QUALITY = 90;

async function drawPhoto(canvas: SkCanvas, uri: string, scale: number): Promise<void> {
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!photo) throw new Fault('media.damaged');
  canvas.clear(Skia.Color('white'));
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
  photo.dispose();
}

/** The photo with its marks drawn on it, as a JPEG in base64. */
export async function finishedPicture(
  uri: string,
  marks: readonly Annotation[],
  { image, labelOf }: Pick<Sheet, 'image' | 'labelOf'>,
  lettering: Lettering,
  { overlaid }: Pick<MediaFilesPort, 'overlaid'>,
): Promise<string> {
  await Promise.all(marks.map(mark => lettering.prepare(labelOf(mark))));
  const scale = scaleToFit(image, PRINT_BOX);
  const [width, height] = [image.width, image.height].map(side => Math.max(1, Math.round(side * scale)));
  const sheet = { image, labelOf, zoom: 1, framing: { scale, x: 0, y: 0 } };
  const drawing = new Easel(lettering, 1).paint({ draw: pen => drawMarks(pen, marks, sheet) }, { width, height });
  const surface = Skia.Surface.Make(width, height);
  try {
    if (!surface) throw new Fault('media.damaged');
    const canvas = surface.getCanvas();
    if (overlaid) {
      canvas.clear(Skia.Color('transparent'));
      canvas.drawPicture(drawing);
      return fromByteArray(await overlaid(uri, pixelsOf(surface), { width, height }));
    }
    await drawPhoto(canvas, uri, scale);
    canvas.drawPicture(drawing);
    const finished = surface.makeImageSnapshot();
    const jpeg = finished.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    finished.dispose();
    return jpeg;
  } finally {
    for (const owned of [surface, drawing]) owned?.dispose();
  }
}
