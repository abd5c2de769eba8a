import type { PickedMedia } from '../../Models/MediaItem';

export type GalleryFilter = 'image' | 'video' | 'any';

export interface GalleryPort {
  /** Gives null if the user picks nothing. HEIC photos arrive as JPEG wherever the system can read them. */
  pick(filter: GalleryFilter): Promise<PickedMedia | null>;
}
