import { fakeAwake } from './awake';
import { fakeBackground } from './background';
import { fakeBluetooth } from './bluetooth';
import { fakeCamera } from './camera';
import { fakeClock } from './clock';
import { fakeDevice } from './device';
import { fakeDocuments } from './documents';
import { fakeDrawing } from './drawing';
import { fakeFonts } from './fonts';
import { fakeGallery } from './gallery';
import { fakeKeychain } from './keychain';
import { fakeLeaving } from './leaving';
import { fakeMediaFiles } from './mediaFiles';
import { fakeMicrophone } from './microphone';
import { fakeMotion } from './motion';
import { fakeOrigin } from './origin';
import { fakePdf } from './pdf';
import { fakePermissions } from './permissions';
import { fakePreferences } from './preferences';
import { fakeSocket } from './socket';
import { fakeStorage } from './storage';
import { fakeVideo } from './video';

export function fakePorts() {
  return {
    awake: fakeAwake(),
    background: fakeBackground(),
    bluetooth: fakeBluetooth(),
    camera: fakeCamera(),
    clock: fakeClock(),
    device: fakeDevice(),
    documents: fakeDocuments(),
    drawing: fakeDrawing(),
    fonts: fakeFonts(),
    gallery: fakeGallery(),
    keychain: fakeKeychain(),
    leaving: fakeLeaving(),
    mediaFiles: fakeMediaFiles(),
    microphone: fakeMicrophone(),
    motion: fakeMotion(),
    origin: fakeOrigin(),
    pdf: fakePdf(),
    permissions: fakePermissions(),
    preferences: fakePreferences(),
    socket: fakeSocket(),
    storage: fakeStorage(),
    video: fakeVideo(),
  };
}

export type FakePorts = ReturnType<typeof fakePorts>;
