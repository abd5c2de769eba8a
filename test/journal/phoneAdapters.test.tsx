import { render, waitFor } from '@testing-library/react-native';
import * as mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath as mockPathOf, pathToFileURL } from 'node:url';
import { Suspense } from 'react';
import { Platform, View } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Dirs, FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import { Camera, useObjectOutput, usePhotoOutput } from 'react-native-vision-camera';

import { applyPatches } from '../../App/Models/BytePatch';
import { camera } from '../../App/Platform/Camera/Camera.native';
import { gallery } from '../../App/Platform/Gallery/Gallery.native';
import { mediaFiles } from '../../App/Platform/MediaFiles/MediaFiles.native';
import { pdf } from '../../App/Platform/Pdf/Pdf.native';
import { video } from '../../App/Platform/Video/Video.native';
import { pixelsOf } from './pixels';
import { sample } from './samples';

// A real folder, with the stricter of the two systems' behaviour for each call.
jest.mock('react-native-file-access', () => {
  const at = path => (path.includes('://') ? mockPathOf(path) : path);
  return {
    Dirs: {},
    FileSystem: {
      exists: async path => mockFs.existsSync(at(path)),
      mkdir: async path => mockFs.mkdirSync(path),
      ls: async path => mockFs.readdirSync(path),
      stat: async path => mockFs.statSync(at(path)),
      unlink: async path => mockFs.unlinkSync(at(path)),
      mv: async (from, to) => mockFs.renameSync(from, to),
      readFile: async path => mockFs.readFileSync(at(path), 'base64'),
      readFileChunk: async (path, from, length) =>
        mockFs.readFileSync(at(path)).toString('base64', from, from + length),
      writeFile: async (path, data, encoding) => mockFs.writeFileSync(path, data, encoding),
      appendFile: async (path, data, encoding) => mockFs.statSync(path) && mockFs.appendFileSync(path, data, encoding),
    },
  };
});
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: position => (position === 'front' ? { position } : undefined),
  usePhotoOutput: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: object => 'value' in object,
}));

let root: string;
const mocked = (library: unknown) => library as jest.Mock;

function cached(name: string, content: Uint8Array | string) {
  const path = join(Dirs.CacheDir, name);
  mockFs.writeFileSync(path, content);
  return { path, uri: pathToFileURL(path).href, size: content.length };
}

async function show(view) {
  render(
    <View>
      <Suspense>{view}</Suspense>
    </View>,
  );
  await waitFor(() => expect(Camera).toHaveBeenCalled());
  return mocked(Camera).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  root = mockFs.mkdtempSync(join(tmpdir(), 'kymo media '));
  Object.assign(Dirs, { DocumentDir: join(root, 'Documents'), CacheDir: join(root, 'Caches') });
  for (const folder of Object.values(Dirs)) mockFs.mkdirSync(folder);
});
afterEach(() => mockFs.rmSync(root, { recursive: true }));

test('files are found again after iOS moves the app’s folder', async () => {
  expect(await mediaFiles.list()).toEqual([]);
  await Promise.all(['a.jpg', 'b.jpg'].map(name => mediaFiles.write(name, sample('located.jpg'))));
  mockFs.renameSync(Dirs.DocumentDir, (Dirs.DocumentDir = join(root, 'Moved')));

  expect(await mediaFiles.uriOf('a.jpg')).toBe(pathToFileURL(join(root, 'Moved/media/a.jpg')).href);
  expect(await mediaFiles.read('a.jpg')).toEqual(sample('located.jpg'));
  await mediaFiles.remove('a.jpg');
  expect([await mediaFiles.uriOf('a.jpg'), await mediaFiles.list()]).toEqual([null, ['b.jpg']]);
});

test('a large file is copied in steps with its patches, or not at all', async () => {
  const bytes = Uint8Array.from({ length: 1_700_001 }, (_, at) => 1 + (at % 251));
  const picked = cached('picked.mp4', bytes);
  const patches = [
    { offset: 524_000, bytes: new Uint8Array(1000) },
    { offset: 1_700_000, bytes: new Uint8Array(1) },
  ];
  await mediaFiles.copyPicked(picked, 'whole.mp4', patches);
  expect(Buffer.compare(await mediaFiles.read('whole.mp4'), applyPatches(bytes, patches))).toBe(0);
  expect(await mediaFiles.readPicked(picked, 3, 5)).toEqual(Uint8Array.of(4, 5));

  jest.spyOn(FileSystem, 'appendFile').mockRejectedValueOnce(new Error('No space'));
  await expect(mediaFiles.copyPicked(picked, 'cut.mp4', [])).rejects.toThrow('No space');
  await mediaFiles.discardPicked(picked);
  expect([await mediaFiles.list(), mockFs.readdirSync(Dirs.CacheDir)]).toEqual([['whole.mp4'], []]);
});

test('a PDF is printed on white A4, and its temporary file is removed', async () => {
  mocked(generatePDF).mockImplementation(async ({ fileName, html }) => ({ filePath: cached(fileName, html).path }));
  const bytes = await pdf.render({ language: 'en', title: '', byline: [], sections: [] }, () => '<p>page</p>');
  expect(Buffer.from(bytes).toString()).toBe('<p>page</p>');
  expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }));
  expect(mockFs.readdirSync(Dirs.CacheDir)).toEqual([]);
});

describe.each(['ios', 'android'] as const)('on %s', system => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', system));

  test('the gallery asks for common formats, and tells a failure from a cancel', async () => {
    const { uri, size } = cached('picked.gif', 'GIF89a');
    for (const reply of [{ assets: [{ uri }] }, { didCancel: true }, { errorCode: 'others' }])
      mocked(launchImageLibrary).mockResolvedValueOnce(reply);
    expect(await gallery.pick('any')).toEqual({ uri, size });
    expect(mocked(launchImageLibrary).mock.lastCall[0]).toMatchObject({
      mediaType: 'mixed',
      assetRepresentationMode: 'compatible',
      quality: system === 'ios' ? 0.9 : 1,
    });
    expect(await gallery.pick('image')).toBeNull();
    await expect(gallery.pick('video')).rejects.toThrow('media.unreadable');
  });

  test('a thumbnail is asked for in the form that the system reads', async () => {
    const [film, frame] = [cached('film.mp4', 'film'), cached('frame', 'frame')];
    const form = system === 'ios' ? 'path' : 'uri';
    mocked(createThumbnail).mockResolvedValue({ path: frame[form] });
    expect(Buffer.from(await video.firstFrame(film.uri)).toString()).toBe('frame');
    expect(mocked(createThumbnail).mock.lastCall[0].url).toBe(film[form]);
    expect(mockFs.existsSync(frame.path)).toBe(false);
  });

  test('a QR code in view is read', async () => {
    const link = 'https://school.example/join/K7M4PQ';
    const onCode = jest.fn();
    const { CodeScanner } = camera as Required<typeof camera>;
    const { ref } = await show(<CodeScanner onCode={onCode} onError={jest.fn()} />);
    if (system === 'ios') {
      mocked(useObjectOutput).mock.lastCall[0].onObjectsScanned([{ faceID: 1 }, { value: link }]);
    } else {
      const { pixels, ...size } = pixelsOf(sample('code.png'));
      const snapshot = {
        ...size,
        dispose: jest.fn(),
        toRawPixelDataAsync: async () => ({ ...size, buffer: pixels.buffer }),
      };
      ref.current = { takeSnapshot: async () => ({ ...snapshot, resizeAsync: async () => snapshot }) };
      expect(useObjectOutput).not.toHaveBeenCalled();
    }
    await waitFor(() => expect(onCode).toHaveBeenCalledWith(link));
  });
});

test('a tablet with only a front camera takes an unmirrored JPEG with it', async () => {
  await expect(camera.capture()).rejects.toThrow('media.cameraFailed');
  const { path, ...picked } = cached('photo.jpg', sample('located.jpg'));
  mocked(usePhotoOutput).mockReturnValue({ capturePhotoToFile: async () => ({ filePath: path }) });
  const props = await show(<camera.Viewfinder facing="back" onReady={jest.fn()} onError={jest.fn()} />);
  expect(props).toMatchObject({ device: { position: 'front' }, mirrorMode: 'off' });
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
  expect(await waitFor(camera.capture)).toEqual(picked);
});
