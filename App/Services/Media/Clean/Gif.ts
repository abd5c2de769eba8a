import { damaged, tagAt, type Stripped } from './Bytes';
import { UPRIGHT } from './Exif';

const EXTENSION = 0x21;
const FRAME = 0x2c;
const TRAILER = 0x3b;
const FRAME_TIMING = 0xf9;

function paletteBytes(flags = 0): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0;
}

function endOfSubBlocks(bytes: Uint8Array, start: number): number {
  let at = start;
  for (let length = bytes[at]; length !== 0; length = bytes[at]) {
    if (length === undefined) throw damaged();
    at += 1 + length;
  }
  return at + 1;
}

/** Keeps the frames, their timing and the loop count. Comments and XMP go. */
export function stripGif(bytes: Uint8Array): Stripped {
  let at = 13 + paletteBytes(bytes[10]);
  const parts = [bytes.subarray(0, at)];
  while (at < bytes.length && bytes[at] !== TRAILER) {
    const isFrame = bytes[at] === FRAME;
    if (!isFrame && bytes[at] !== EXTENSION) throw damaged();
    const end = endOfSubBlocks(bytes, at + (isFrame ? 11 + paletteBytes(bytes[at + 9]) : 2));
    const affectsPlay = bytes[at + 1] === FRAME_TIMING || tagAt(bytes, at + 3, 11) === 'NETSCAPE2.0';
    if (isFrame || affectsPlay) parts.push(bytes.subarray(at, end));
    at = end;
  }
  return { parts: [...parts, Uint8Array.of(TRAILER)], orientation: UPRIGHT };
}
