import type { BytePatch } from '../../../Models/BytePatch';
import { Fault } from '../../../Models/Fault';
import type { PixelSize } from '../../../Models/MediaItem';
import { boxFrom, childrenOf, LONGEST_BOX_HEADER, type Box } from './Boxes';
import { damaged } from './Bytes';
import { kindOfTrack, sampleSpansOf, shownSizeOf, type Span } from './Tracks';

/** The boxes that playing needs, under each parent. Makers put locations in many others, so all others go. */
const NEEDED = new Map([
  ['file', ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp']],
  ['moov', ['mvhd', 'iods', 'trak', 'mvex']],
  ['trak', ['tkhd', 'tapt', 'edts', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'elng', 'minf']],
]);
const PADDING_TYPE = Array.from('free', letter => letter.charCodeAt(0));
const MAX_TOP_BOXES = 50_000;

export interface ByteSource {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

export interface CleanVideo extends PixelSize {
  patches: BytePatch[];
}

/** Bytes to set to zero, or to `text` if there is one. */
type Erasure = Span & { text?: number[] };

async function topBoxesOf({ size, read }: ByteSource): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= size;) {
    const box = boxFrom(await read(at, Math.min(size, at + LONGEST_BOX_HEADER)), at, size);
    if (boxes.push(box) > MAX_TOP_BOXES) throw damaged();
    at = box.end;
  }
  return boxes;
}

/** Turns a box into padding of the same size, so that no offset in the file changes. */
function asPadding(box: Box, origin: number): Erasure[] {
  return [
    { start: origin + box.start + 4, end: origin + box.start + 8, text: PADDING_TYPE },
    { start: origin + box.body, end: origin + box.end },
  ];
}

function isDataTrack(movie: Uint8Array, box: Box): boolean {
  return box.type === 'trak' && !['vide', 'soun'].includes(kindOfTrack(movie, box));
}

function unneededIn(movie: Uint8Array, parent: Box): Box[] {
  const needed = NEEDED.get(parent.type);
  if (!needed) return [];
  return childrenOf(movie, parent).flatMap(box =>
    needed.includes(box.type) && !isDataTrack(movie, box) ? unneededIn(movie, box) : box,
  );
}

function asPatches(erasures: Erasure[], fileSize: number): BytePatch[] {
  let reached = 0;
  const inOrder = erasures.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start);
  return inOrder.map(({ start, end, text }) => {
    if (start < reached || end > fileSize) throw damaged();
    reached = end;
    return { offset: start, bytes: text ? Uint8Array.from(text) : new Uint8Array(end - start) };
  });
}

/**
 * Finds what to erase from an MP4 or QuickTime file: its tags, and the data tracks
 * in which action cameras and drones log their position. It reads only the file's index.
 */
export async function cleanVideo(source: ByteSource): Promise<CleanVideo> {
  const top = await topBoxesOf(source);
  const index = top.find(box => box.type === 'moov');
  if (!index) throw damaged();
  const movie = await source.read(index.start, index.end);
  const root = boxFrom(movie, 0, movie.length);
  const tracks = childrenOf(movie, root).filter(box => box.type === 'trak');
  const picture = tracks.find(track => kindOfTrack(movie, track) === 'vide');
  const dataTracks = tracks.filter(track => isDataTrack(movie, track));
  if (!picture) throw new Fault('media.unsupported');
  // The index of a fragmented file does not say where a track's samples are.
  if (dataTracks.length > 0 && top.some(box => box.type === 'moof')) throw new Fault('media.locationStays');

  const unneeded = top.filter(box => (box.type === 'moov' ? box !== index : !NEEDED.get('file')?.includes(box.type)));
  const erasures = [
    ...unneeded.flatMap(box => asPadding(box, 0)),
    ...unneededIn(movie, root).flatMap(box => asPadding(box, index.start)),
    ...dataTracks.flatMap(track => sampleSpansOf(movie, track)),
  ];
  return { ...shownSizeOf(movie, picture), patches: asPatches(erasures, source.size) };
}
