import type { MediaItem } from '../../contracts/media';

export type { MediaItem } from '../../contracts/media';

/** The formats that Kymo keeps, by the ending of their file names. */
export const MEDIA_FORMATS = {
  jpg: { type: 'photo', mime: 'image/jpeg' },
  png: { type: 'photo', mime: 'image/png' },
  webp: { type: 'photo', mime: 'image/webp' },
  gif: { type: 'gif', mime: 'image/gif' },
  mp4: { type: 'video', mime: 'video/mp4' },
  mov: { type: 'video', mime: 'video/quicktime' },
} as const;
export type MediaFormat = keyof typeof MEDIA_FORMATS;

export interface PixelSize {
  width: number;
  height: number;
}

/** A file from the camera or the gallery that is not yet in Kymo's storage. */
export interface PickedMedia {
  uri: string;
  size: number;
}

export function formatOf({ localUri }: MediaItem): MediaFormat {
  return localUri.slice(localUri.lastIndexOf('.') + 1) as MediaFormat;
}

export function mimeOfFile(name: string): string {
  const known = Object.entries(MEDIA_FORMATS).find(([ending]) => name.endsWith(`.${ending}`));
  return known?.[1].mime ?? 'application/octet-stream';
}

export function mimeOf(item: MediaItem): string {
  return mimeOfFile(item.localUri);
}

/** The factor that makes `size` as large as it can be inside `box`. */
export function scaleToFit(size: PixelSize, box: PixelSize): number {
  return Math.min(box.width / size.width, box.height / size.height);
}
