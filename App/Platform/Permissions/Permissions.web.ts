import type { PermissionAnswer, PermissionKind, PermissionsPort } from './PermissionsPort';

interface MotionGate {
  requestPermission?: () => Promise<PermissionState>;
}

/** Opening the device is the only way to ask for it. */
async function askForMedia(constraints: MediaStreamConstraints): Promise<PermissionAnswer> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  for (const track of stream.getTracks()) track.stop();
  return 'granted';
}

async function askForMotion(): Promise<PermissionAnswer> {
  return (await (DeviceMotionEvent as MotionGate).requestPermission?.()) === 'denied' ? 'denied' : 'granted';
}

// The browser's own choosers do the asking for Bluetooth and photos.
const ASKERS: Record<PermissionKind, () => Promise<PermissionAnswer> | PermissionAnswer> = {
  bluetooth: () => ('bluetooth' in navigator ? 'granted' : 'unavailable'),
  camera: () => askForMedia({ video: true }),
  microphone: () => askForMedia({ audio: true }),
  photos: () => 'granted',
  motion: askForMotion,
};

export const permissions: PermissionsPort = {
  request: async kind => {
    try {
      return await ASKERS[kind]();
    } catch (error) {
      // Any other error means no such device, or no such interface, as on a plain-HTTP address.
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
  isGranted: async kind => {
    const name = (kind === 'motion' ? 'accelerometer' : kind) as PermissionName;
    try {
      return (await navigator.permissions.query({ name })).state === 'granted';
    } catch {
      // A browser throws for a name that it does not know.
      return false;
    }
  },
  canOpenSettings: false,
  openSettings: () => Promise.resolve(),
};
