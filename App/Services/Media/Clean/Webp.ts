import { joined, viewOf } from '../../../Models/Bytes';
import { partAt, tagAt, uint32At, type Stripped } from './Bytes';
import { orientationIn, UPRIGHT } from './Exif';

const HEADER_BYTES = 12;
const FLAGS_AT = 20;
const EXIF_AND_XMP_FLAGS = 0b1100;
const PICTURE_CHUNKS = new Set(['VP8 ', 'VP8L', 'VP8X', 'ALPH', 'ANIM', 'ANMF', 'ICCP']);

export function stripWebp(file: Uint8Array): Stripped {
  const bytes = partAt(file, 0, 8 + uint32At(file, 4, true));
  const parts = [bytes.subarray(0, HEADER_BYTES)];
  let orientation = UPRIGHT;
  for (let at = HEADER_BYTES; at < bytes.length;) {
    const length = uint32At(bytes, at + 4, true);
    const chunk = partAt(bytes, at, 8 + length + (length % 2));
    if (tagAt(chunk, 0) === 'EXIF') orientation = orientationIn(chunk.subarray(8));
    if (PICTURE_CHUNKS.has(tagAt(chunk, 0))) parts.push(chunk);
    at += chunk.length;
  }
  const whole = joined(parts);
  const header = viewOf(partAt(whole, 0, FLAGS_AT + 1));
  header.setUint32(4, whole.length - 8, true);
  if (tagAt(whole, HEADER_BYTES) === 'VP8X') header.setUint8(FLAGS_AT, header.getUint8(FLAGS_AT) & ~EXIF_AND_XMP_FLAGS);
  return { parts: [whole], orientation };
}
