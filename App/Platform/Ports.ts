import type { AwakePort } from './Awake/AwakePort';
import type { BackgroundPort } from './Background/BackgroundPort';
import type { BluetoothPort } from './Bluetooth/BluetoothPort';
import type { CameraPort } from './Camera/CameraPort';
import type { ClockPort } from './Clock/ClockPort';
import type { DevicePort } from './Device/DevicePort';
import type { DocumentsPort } from './Documents/DocumentsPort';
import type { DrawingPort } from './Drawing/DrawingPort';
import type { FontsPort } from './Fonts/FontsPort';
import type { GalleryPort } from './Gallery/GalleryPort';
import type { KeychainPort } from './Keychain/KeychainPort';
import type { LeavingPort } from './Leaving/LeavingPort';
import type { MediaFilesPort } from './MediaFiles/MediaFilesPort';
import type { MicrophonePort } from './Microphone/MicrophonePort';
import type { MotionPort } from './Motion/MotionPort';
import type { OriginPort } from './Origin/OriginPort';
import type { PdfPort } from './Pdf/PdfPort';
import type { PermissionsPort } from './Permissions/PermissionsPort';
import type { PreferencesPort } from './Preferences/PreferencesPort';
import type { SocketPort } from './Socket/SocketPort';
import type { StoragePort } from './Storage/StoragePort';
import type { VideoPort } from './Video/VideoPort';

/** Everything that the app asks of a device. The entry file hands it in. */
export interface Ports {
  awake: AwakePort;
  background: BackgroundPort;
  bluetooth: BluetoothPort;
  camera: CameraPort;
  clock: ClockPort;
  device: DevicePort;
  documents: DocumentsPort;
  drawing: DrawingPort;
  fonts: FontsPort;
  gallery: GalleryPort;
  keychain: KeychainPort;
  leaving: LeavingPort;
  mediaFiles: MediaFilesPort;
  microphone: MicrophonePort;
  motion: MotionPort;
  origin: OriginPort;
  pdf: PdfPort;
  permissions: PermissionsPort;
  preferences: PreferencesPort;
  socket: SocketPort;
  storage: StoragePort;
  video: VideoPort;
}
