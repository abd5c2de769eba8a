import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, type CameraPhotoOutput } from 'react-native-vision-camera';

import { Fault } from '../../Models/Fault';
import type { ViewfinderProps } from './CameraPort';
import { useLens } from './useLens.native';

let onScreen: CameraPhotoOutput | null = null;

/** Gives the photo's path. The library adds a location only if it is handed one. */
export async function captureToFile(): Promise<string> {
  if (!onScreen) throw new Fault('media.cameraFailed');
  return (await onScreen.capturePhotoToFile({ flashMode: 'off' }, {})).filePath;
}

export default function Viewfinder({ facing, onReady, onError }: ViewfinderProps): ReactElement {
  // The default container is HEIC on iOS, which most other devices cannot show.
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [photos], [photos]);

  useEffect(() => {
    onScreen = photos;
    return () => {
      onScreen = null;
    };
  }, [photos]);

  return (
    <Camera
      isActive
      device={useLens(facing)}
      outputs={outputs}
      // A ruler must read the right way round from the front camera too.
      mirrorMode="off"
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
