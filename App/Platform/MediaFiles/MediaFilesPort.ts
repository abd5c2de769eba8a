import type { BytePatch } from '../../Models/BytePatch';
import type { PickedMedia, PixelSize } from '../../Models/MediaItem';

/** The app's media folder. A file appears in it whole or not at all. */
export interface MediaFilesPort {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Gives null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** A JPEG of a stored photo under RGBA pixels, where the platform has a codec that does not hold the screen. */
  overlaid?(uri: string, rgba: Uint8Array, size: PixelSize): Promise<Uint8Array>;

  readPicked(picked: PickedMedia, start: number, end: number): Promise<Uint8Array>;
  /** Copies a picked file in without holding all of it in memory. The patches are in order and do not overlap. */
  copyPicked(picked: PickedMedia, name: string, patches: readonly BytePatch[]): Promise<void>;
  discardPicked(picked: PickedMedia): Promise<void>;
}
