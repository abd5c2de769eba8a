import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionKind, PermissionsPort } from './PermissionsPort';

const ANDROID_12 = 31;

/** The raw accelerometer needs no permission on either system, and nor does Android's photo picker. */
function systemPermissions(): Record<PermissionKind, Permission[]> {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      bluetooth: [IOS.BLUETOOTH],
      camera: [IOS.CAMERA],
      microphone: [IOS.MICROPHONE],
      photos: [IOS.PHOTO_LIBRARY],
      motion: [],
    };
  }
  // Before Android 12, a scan counts as finding the user's location.
  const bluetooth =
    Platform.Version >= ANDROID_12
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : [ANDROID.ACCESS_FINE_LOCATION];
  return { bluetooth, camera: [ANDROID.CAMERA], microphone: [ANDROID.RECORD_AUDIO], photos: [], motion: [] };
}

function allows(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export const permissions: PermissionsPort = {
  request: async kind => {
    const needed = systemPermissions()[kind];
    const statuses = needed.length > 0 ? Object.values(await requestMultiple(needed)) : [];
    if (statuses.includes('unavailable')) return 'unavailable';
    return statuses.every(allows) ? 'granted' : 'denied';
  },
  isGranted: async kind => {
    const needed = systemPermissions()[kind];
    return needed.length === 0 || Object.values(await checkMultiple(needed)).every(allows);
  },
  canOpenSettings: true,
  openSettings: () => openSettings('application'),
};
