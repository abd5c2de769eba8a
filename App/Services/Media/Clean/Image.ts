import { imageDimensionsFromData } from 'image-dimensions';

import { MAX_IMAGE_PIXELS } from '../../../../contracts/mediaLimits';
import { joined } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import type { PixelSize } from '../../../Models/MediaItem';
import { damaged } from './Bytes';
import { liesOnItsSide, UPRIGHT } from './Exif';
import { stripGif } from './Gif';
import { stripJpeg } from './Jpeg';
import { stripPng } from './Png';
import { stripWebp } from './Webp';

const STRIPPERS = { jpg: stripJpeg, png: stripPng, webp: stripWebp, gif: stripGif };

export interface CleanImage extends PixelSize {
  bytes: Uint8Array;
  /** An EXIF orientation that must still be applied to the pixels. Viewers agree on it only in a JPEG. */
  pendingTurn?: number;
}

/** Removes all metadata and leaves the pixels untouched. The size is that of the upright picture. */
export function cleanImage(file: Uint8Array, format: keyof typeof STRIPPERS): CleanImage {
  const { parts, orientation } = STRIPPERS[format](file);
  const bytes = joined(parts);
  const stored = imageDimensionsFromData(bytes);
  if (!stored?.width || !stored.height) throw damaged();
  if (stored.width * stored.height > MAX_IMAGE_PIXELS) {
    throw new Fault('media.tooManyPixels', { limit: MAX_IMAGE_PIXELS / 1e6 });
  }
  const [width, height] = liesOnItsSide(orientation) ? [stored.height, stored.width] : [stored.width, stored.height];
  return { bytes, width, height, pendingTurn: format === 'jpg' || orientation === UPRIGHT ? undefined : orientation };
}
