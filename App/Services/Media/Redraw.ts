import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

import type { PixelSize } from '../../Models/MediaItem';
import type { ReportPicture } from '../../Models/Report';
import { damaged } from './Clean/Bytes';

type Format = ReportPicture['format'];

const JPEG_QUALITY = 88;
/** For the EXIF orientations 2 to 8, the rows of the matrix that turns stored pixels upright. */
const TURNS = [
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, -1, 1, 0],
  [0, -1, -1, 0],
  [0, 1, -1, 0],
];

function redrawn(bytes: Uint8Array, { width, height }: PixelSize, matrix: number[], format: Format): Uint8Array {
  // On phones Skia reads the whole buffer under a view.
  const whole = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(whole));
  const surface = Skia.Surface.Make(width, height);
  try {
    if (!image || !surface) throw damaged();
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(format === 'jpg' ? 'white' : 'transparent'));
    canvas.concat([...matrix, 0, 0, 1]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    const result = surface.makeImageSnapshot();
    const encoded = result.encodeToBytes(format === 'jpg' ? ImageFormat.JPEG : ImageFormat.PNG, JPEG_QUALITY);
    result.dispose();
    return encoded;
  } finally {
    surface?.dispose();
    image?.dispose();
  }
}

export function turnedUpright(bytes: Uint8Array, upright: PixelSize, orientation: number, format: Format): Uint8Array {
  const [xx, xy, yx, yy] = TURNS[orientation - 2];
  const matrix = [xx, xy, xx + xy < 0 ? upright.width : 0, yx, yy, yx + yy < 0 ? upright.height : 0];
  return redrawn(bytes, upright, matrix, format);
}

/** Skia applies a JPEG's orientation as it decodes, and takes a GIF's first frame. */
export function scaled(bytes: Uint8Array, upright: PixelSize, factor: number, format: Format): ReportPicture {
  const [width, height] = [upright.width, upright.height].map(side => Math.max(1, Math.round(side * factor)));
  const matrix = [width / upright.width, 0, 0, 0, height / upright.height, 0];
  return { format, width, height, bytes: redrawn(bytes, { width, height }, matrix, format) };
}
