import { viewOf } from '../../../Models/Bytes';
import { damaged, partAt, tagAt, type Stripped } from './Bytes';
import { orientationIn, orientationSegment, UPRIGHT } from './Exif';

const MARK = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP_0 = 0xe0;
const APP_1 = 0xe1;
/** The only application segments that affect the picture: they describe its colours. */
const COLOUR_SEGMENTS: Record<number, string> = { [APP_0]: 'JFIF', 0xe2: 'ICC_', 0xee: 'Adob' };

/** Inside a scan, a mark is followed only by a zero or a restart number. */
function endOfScan(bytes: Uint8Array, start: number): number {
  for (let at = bytes.indexOf(MARK, start); at >= 0; at = bytes.indexOf(MARK, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  throw damaged();
}

/** It also drops what follows the picture, such as the video of a motion photo, which has a location too. */
export function stripJpeg(bytes: Uint8Array): Stripped {
  const parts = [bytes.subarray(0, 2)];
  let orientation: number | undefined;
  let at = 2;
  for (;;) {
    // Some cameras leave stray bytes between segments, which every decoder skips.
    at = bytes.indexOf(MARK, at);
    if (at < 0) throw damaged();
    while (bytes[at + 1] === MARK) at++;
    const marker = bytes[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) break;
    const segment = partAt(bytes, at, 2 + viewOf(partAt(bytes, at + 2, 2)).getUint16(0));
    const end = marker === START_OF_SCAN ? endOfScan(bytes, at + segment.length) : at + segment.length;
    const name = tagAt(segment, 4);
    if (marker === APP_1 && name === 'Exif') orientation ??= orientationIn(segment.subarray(4));
    if (marker < APP_0 || COLOUR_SEGMENTS[marker] === name) parts.push(bytes.subarray(at, end));
    at = end;
  }
  orientation ??= UPRIGHT;
  if (orientation !== UPRIGHT) parts.splice(parts[1]?.[1] === APP_0 ? 2 : 1, 0, orientationSegment(orientation));
  return { parts: [...parts, Uint8Array.of(MARK, END_OF_IMAGE)], orientation };
}
