import type { Annotation } from '../../../contracts/media';
import type { MediaItem, PickedMedia } from '../../Models/MediaItem';
import type { ReportPicture } from '../../Models/Report';

/**
 * Kymo's own copies of photos, videos and GIFs. Every way in removes location data,
 * so whatever `read` gives may leave the device.
 */
export interface Media {
  addPicked(picked: PickedMedia): Promise<MediaItem>;
  addBytes(bytes: Uint8Array): Promise<MediaItem>;
  /** Stores an item from a file or a session under its own id. An item that is already here stays as it is. */
  restore(item: MediaItem, bytes: Uint8Array): Promise<void>;
  /** Gives a new item over the same file, so other users of the old item are not affected. */
  annotate(item: MediaItem, annotations: Annotation[]): Promise<MediaItem>;
  get(id: string): Promise<MediaItem | undefined>;
  read(item: MediaItem): Promise<Uint8Array>;
  /** The file's address for an image or a player. It holds until the app closes, so never store it. */
  uriOf(item: MediaItem): Promise<string>;
  /** The address of a still: a photo itself, or the first frame of a video or a GIF. */
  stillUriOf(item: MediaItem): Promise<string>;
  /** That still, upright and at a size for printing. */
  pictureOf(item: MediaItem): Promise<ReportPicture>;
  /** A new item is spared for a day, while its page or import is unfinished. This ends that time early. */
  settle(id: string): Promise<void>;
  /** Removes what no journal entry, experiment or activity uses. */
  sweep(): Promise<void>;
}
