import { viewOf } from '../../../Models/Bytes';
import { tagAt } from './Bytes';

export const UPRIGHT = 1;
const ORIENTATION_TAG = 0x0112;
const FIELD_BYTES = 12;

/** Orientations 5 to 8 store the picture on its side. */
export function liesOnItsSide(orientation: number): boolean {
  return orientation >= 5;
}

/** Reads the orientation from an EXIF block. Viewers show a photo whose block is broken as it is stored. */
export function orientationIn(exif: Uint8Array): number {
  const tiff = tagAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif;
  if (tiff.length < 8) return UPRIGHT;
  const view = viewOf(tiff);
  const littleEndian = tagAt(tiff, 0, 2) === 'II';
  const directory = view.getUint32(4, littleEndian);
  if (directory + 2 > tiff.length) return UPRIGHT;
  const end = Math.min(tiff.length, directory + 2 + view.getUint16(directory, littleEndian) * FIELD_BYTES);
  for (let at = directory + 2; at + FIELD_BYTES <= end; at += FIELD_BYTES) {
    const value = view.getUint16(at + 8, littleEndian);
    if (view.getUint16(at, littleEndian) === ORIENTATION_TAG && value >= 1 && value <= 8) return value;
  }
  return UPRIGHT;
}

/** A JPEG segment whose EXIF block holds the orientation and nothing else. */
export function orientationSegment(orientation: number): Uint8Array {
  const header = Array.from('Exif\0\0MM\0*\0\0\0\x08', letter => letter.charCodeAt(0));
  const field = [ORIENTATION_TAG >> 8, ORIENTATION_TAG & 0xff, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const body = [...header, 0, 1, ...field, 0, 0, 0, 0];
  return Uint8Array.of(0xff, 0xe1, 0, body.length + 2, ...body);
}
