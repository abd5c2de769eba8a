import { useCameraDevice, type CameraDevice } from 'react-native-vision-camera';

import type { ViewfinderProps } from './CameraPort';

type Facing = ViewfinderProps['facing'];

/** Some tablets have one camera only. With none, the library is given the position, and reports that as an error. */
export function useLens(facing: Facing): CameraDevice | Facing {
  const wanted = useCameraDevice(facing);
  const other = useCameraDevice(facing === 'back' ? 'front' : 'back');
  return wanted ?? other ?? facing;
}
