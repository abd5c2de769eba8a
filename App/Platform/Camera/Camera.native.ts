import { lazy } from 'react';
import { FileSystem } from 'react-native-file-access';

import type { CameraPort } from './CameraPort';

// The camera library starts its native side as it loads, so it is loaded at first use.
export const camera: CameraPort = {
  Viewfinder: lazy(() => import('./Viewfinder.native')),
  CodeScanner: lazy(() => import('./CodeScanner.native')),

  async capture() {
    const { captureToFile } = await import('./Viewfinder.native');
    const path = await captureToFile();
    return { uri: encodeURI(`file://${path}`), size: (await FileSystem.stat(path)).size };
  },
};
