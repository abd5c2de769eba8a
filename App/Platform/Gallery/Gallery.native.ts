import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';

import { Fault } from '../../Models/Fault';
import type { GalleryPort } from './GalleryPort';

const MEDIA_TYPES = { image: 'photo', video: 'video', any: 'mixed' } as const;

export const gallery: GalleryPort = {
  async pick(filter) {
    const { didCancel, assets } = await launchImageLibrary({
      mediaType: MEDIA_TYPES[filter],
      selectionLimit: 1,
      // Turns HEIC into JPEG, and on iOS HEVC into H.264, which every classmate's device can show.
      assetRepresentationMode: 'compatible',
      // Below 1, iOS also makes a JPEG of any other photo format. Android would flatten GIFs.
      quality: Platform.OS === 'ios' ? 0.9 : 1,
    });
    if (didCancel) return null;
    // This is the picker's copy in the app's cache, never the user's own file.
    const uri = assets?.[0]?.uri;
    if (!uri) throw new Fault('media.unreadable');
    return { uri, size: (await FileSystem.stat(uri)).size };
  },
};
