import type { GalleryPort } from '../../App/Platform/Gallery/GalleryPort';
import { pickedOf } from './mediaFiles';

/** Picks the first of `toPick`, or nothing when that is empty. */
export function fakeGallery() {
  const toPick: Uint8Array[] = [];
  const port: GalleryPort = {
    async pick() {
      const bytes = toPick.shift();
      return bytes ? pickedOf(bytes) : null;
    },
  };
  return { ...port, toPick };
}
