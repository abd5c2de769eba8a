import type { PickedMedia } from '../../Models/MediaItem';

/** What the camera and the gallery have handed over. A picked file stays on disk until a part of it is read. */
const pickedBlobs = new Map<string, Blob>();
let picks = 0;

export function pickedFrom(blob: Blob): PickedMedia {
  const uri = `picked:${++picks}`;
  pickedBlobs.set(uri, blob);
  return { uri, size: blob.size };
}

export function blobOf({ uri }: PickedMedia): Blob {
  const blob = pickedBlobs.get(uri);
  if (!blob) throw new Error('The picked file was already discarded');
  return blob;
}

export function forget({ uri }: PickedMedia): void {
  pickedBlobs.delete(uri);
}
