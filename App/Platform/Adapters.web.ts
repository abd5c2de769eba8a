import { awake } from './Awake/Awake.web';
import { background } from './Background/Background.web';
import { bluetooth } from './Bluetooth/Bluetooth.web';
import { camera } from './Camera/Camera.web';
import { clock } from './Clock/Clock';
import { device } from './Device/Device.web';
import { documents } from './Documents/Documents.web';
import { drawing } from './Drawing/Drawing.web';
import { fonts } from './Fonts/Fonts.web';
import { gallery } from './Gallery/Gallery.web';
import { keychain } from './Keychain/Keychain.web';
import { leaving } from './Leaving/Leaving.web';
import { mediaFiles } from './MediaFiles/MediaFiles.web';
import { microphone } from './Microphone/Microphone.web';
import { motion } from './Motion/Motion.web';
import { origin } from './Origin/Origin.web';
import { pdf } from './Pdf/Pdf.web';
import { permissions } from './Permissions/Permissions.web';
import { preferences } from './Preferences/Preferences';
import { socket } from './Socket/Socket';
import { storage } from './Storage/Storage.web';
import { video } from './Video/Video.web';
import type { Ports } from './Ports';

export const webPorts: Ports = {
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
