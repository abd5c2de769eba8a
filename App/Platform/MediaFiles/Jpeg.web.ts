import { Fault } from '../../Models/Fault';
import type { PixelSize } from '../../Models/MediaItem';

const JPEG_QUALITY = 0.92;

/** Encodes a picture on white, with the browser's own codec. */
export async function jpegOf(source: CanvasImageSource, { width, height }: PixelSize): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context || !width) throw new Fault('media.damaged');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
