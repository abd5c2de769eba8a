import type { PixelSize } from '../../../Models/MediaItem';
import { contentAt, type Box } from './Boxes';
import { damaged, tagAt, uint32At, uint64At } from './Bytes';

const TABLES = 'mdia/minf/stbl';

export interface Span {
  start: number;
  end: number;
}

function required(movie: Uint8Array, track: Box, path: string): Uint8Array {
  const content = contentAt(movie, track, path);
  if (!content) throw damaged();
  return content;
}

/** 'vide' and 'soun' are picture and sound. */
export function kindOfTrack(movie: Uint8Array, track: Box): string {
  return tagAt(required(movie, track, 'mdia/hdlr'), 8);
}

export function shownSizeOf(movie: Uint8Array, track: Box): PixelSize {
  const header = required(movie, track, 'tkhd');
  const matrixAt = header[0] === 1 ? 52 : 40;
  const width = uint32At(header, matrixAt + 36) >>> 16;
  const height = uint32At(header, matrixAt + 40) >>> 16;
  if (!width || !height) throw damaged();
  const quarterTurned = uint32At(header, matrixAt) === 0;
  return quarterTurned ? { width: height, height: width } : { width, height };
}

/** Where a track's samples lie in the file: one span for each chunk. */
export function sampleSpansOf(movie: Uint8Array, track: Box): Span[] {
  const sizes = required(movie, track, `${TABLES}/stsz`);
  const groups = required(movie, track, `${TABLES}/stsc`);
  const wideOffsets = contentAt(movie, track, `${TABLES}/co64`);
  const offsets = wideOffsets ?? required(movie, track, `${TABLES}/stco`);
  const commonSize = uint32At(sizes, 4);
  const spans: Span[] = [];
  for (let chunk = 0, group = 0, sample = 0; chunk < uint32At(offsets, 4); chunk++) {
    while (group + 1 < uint32At(groups, 4) && uint32At(groups, 8 + (group + 1) * 12) <= chunk + 1) group++;
    const count = uint32At(groups, 12 + group * 12);
    const start = wideOffsets ? uint64At(offsets, 8 + chunk * 8) : uint32At(offsets, 8 + chunk * 4);
    let end = start + count * commonSize;
    for (let taken = 0; commonSize === 0 && taken < count; taken++) end += uint32At(sizes, 12 + 4 * sample++);
    spans.push({ start, end });
  }
  return spans;
}
