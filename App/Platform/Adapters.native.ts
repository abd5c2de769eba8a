import { awake } from './Awake/Awake.native';
import { background } from './Background/Background.native';
import { bluetooth } from './Bluetooth/Bluetooth.native';
import { camera } from './Camera/Camera.native';
import { clock } from './Clock/Clock';
import { device } from './Device/Device.native';
import { documents } from './Documents/Documents.native';
import { drawing } from './Drawing/Drawing.native';
import { fonts } from './Fonts/Fonts.native';
import { gallery } from './Gallery/Gallery.native';
import { keychain } from './Keychain/Keychain.native';
import { leaving } from './Leaving/Leaving.native';
import { mediaFiles } from './MediaFiles/MediaFiles.native';
import { microphone } from './Microphone/Microphone.native';
import { motion } from './Motion/Motion.native';
import { origin } from './Origin/Origin.native';
import { pdf } from './Pdf/Pdf.native';
import { permissions } from './Permissions/Permissions.native';
import { preferences } from './Preferences/Preferences';
import { socket } from './Socket/Socket';
import { storage } from './Storage/Storage.native';
import { video } from './Video/Video.native';
import type { Ports } from './Ports';

export const nativePorts: Ports = {
  awake,
  background,
  bluetooth,
  camera,
  clock,
  device,
  documents,
  drawing,
  fonts,
  gallery,
  keychain,
  leaving,
  mediaFiles,
  microphone,
  motion,
  origin,
  pdf,
  permissions,
  preferences,
  socket,
  storage,
  video,
};
