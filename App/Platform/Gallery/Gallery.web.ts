import { MEDIA_FORMATS } from '../../Models/MediaItem';
import { chooseFile } from '../Documents/ChooseFile.web';
import { pickedFrom } from '../MediaFiles/Picked.web';
import type { GalleryPort } from './GalleryPort';

export const gallery: GalleryPort = {
  async pick(filter) {
    // Safari converts a HEIC photo to JPEG when the accepted types leave HEIC out.
    const accepted = Object.values(MEDIA_FORMATS).filter(({ mime }) => filter === 'any' || mime.startsWith(filter));
    const file = await chooseFile(accepted.map(({ mime }) => mime).join());
    return file && pickedFrom(file);
  },
};
