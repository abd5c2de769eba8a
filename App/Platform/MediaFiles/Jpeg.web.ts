import { Fault } from '../../Models/Fault';
import type { PixelSize } from '../../Models/MediaItem';

const JPEG_QUALITY = 0.92;

/** Encodes a picture on white, under any `overlay`, with the browser's own codec. */
export async function jpegOf(
  source: CanvasImageSource,
  { width, height }: PixelSize,
  overlay?: CanvasImageSource,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context || !width) throw new Fault('media.damaged');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  if (overlay) context.drawImage(overlay, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export async function overlaid(uri: string, rgba: Uint8Array, size: PixelSize): Promise<Uint8Array> {
  const { width, height } = size;
  const stored = await (await fetch(uri)).blob();
  const [photo, overlay] = await Promise.all([
    createImageBitmap(stored, { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' }),
    createImageBitmap(new ImageData(new Uint8ClampedArray(rgba), width, height)),
  ]).catch(() => Promise.reject(new Fault('media.damaged')));
  try {
    return new Uint8Array(await (await jpegOf(photo, size, overlay)).arrayBuffer());
  } finally {
    photo.close();
    overlay.close();
  }
}
