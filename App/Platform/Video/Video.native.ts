import { toByteArray } from 'base64-js';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

import type { VideoPort } from './VideoPort';

const FRAME_EDGE = 1280;

export const video: VideoPort = {
  Player: lazy(() => import('./Player.native')),

  async firstFrame(uri) {
    const { createThumbnail } = await import('react-native-create-thumbnail');
    // The library reads a local file from a plain path on iOS, and from a file address on Android.
    const url = Platform.OS === 'ios' ? decodeURI(uri.replace('file://', '')) : uri;
    const { path } = await createThumbnail({ url, format: 'jpeg', maxWidth: FRAME_EDGE, maxHeight: FRAME_EDGE });
    try {
      return toByteArray(await FileSystem.readFile(path, 'base64'));
    } finally {
      await FileSystem.unlink(path);
    }
  },
};
