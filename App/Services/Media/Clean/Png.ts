import { partAt, tagAt, uint32At, type Stripped } from './Bytes';
import { orientationIn, UPRIGHT } from './Exif';

const SIGNATURE_BYTES = 8;
const PICTURE_CHUNKS = new Set('IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT acTL fcTL fdAT'.split(' '));

export function stripPng(bytes: Uint8Array): Stripped {
  const parts = [bytes.subarray(0, SIGNATURE_BYTES)];
  let orientation = UPRIGHT;
  for (let at = SIGNATURE_BYTES, name = ''; name !== 'IEND';) {
    const chunk = partAt(bytes, at, 12 + uint32At(bytes, at));
    name = tagAt(chunk, 4);
    if (name === 'eXIf') orientation = orientationIn(chunk.subarray(8));
    if (PICTURE_CHUNKS.has(name)) parts.push(chunk);
    at += chunk.length;
  }
  return { parts, orientation };
}
