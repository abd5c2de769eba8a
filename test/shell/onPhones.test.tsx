import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { BackHandler, Image, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MenuProvider } from 'react-native-popup-menu';

import { Dialog } from '../../App/Components/Dialog';
import { MenuLayer } from '../../App/Components/Menu/MenuAnchor';
import { PopupMenu } from '../../App/Components/PopupMenu';
import { WordsProvider } from '../../App/Helpers/useWords';
import { awake } from '../../App/Platform/Awake/Awake.native';
import { fonts } from '../../App/Platform/Fonts/Fonts.native';
import { preferences } from '../../App/Platform/Preferences/Preferences';
import { storage } from '../../App/Platform/Storage/Storage.native';
import { video } from '../../App/Platform/Video/Video.native';
import { scaled } from '../../App/Services/Media/Redraw';
import { startApp, unfold } from '../support/app';

jest.mock('../../node_modules/@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: (name: string) => ({ name }) }));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => 'Video');

afterEach(() => jest.restoreAllMocks());

async function openMenu(name: string) {
  await unfold(name);
  await screen.findAllByRole('menuitem');
  // The library places the sheet only once it has measured the trigger and the options.
  const { instance } = screen.UNSAFE_getByType(MenuProvider);
  const box = { x: 0, y: 0, width: 44, height: 44 };
  instance._menuRegistry.updateLayoutInfo(instance.openedMenu.name, { triggerLayout: box, optionsLayout: box });
  await act(() => instance._notify(true));
}

test('Android’s Back closes an open menu, and does not leave the screen', async () => {
  await startApp();
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openMenu('Menu');
  await act(async () => expect(listening.mock.lastCall![1]()).toBe(true));
  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('a placed menu acts once on a choice, closes, and opens again', async () => {
  const onSelect = jest.fn();
  render(
    <MenuLayer>
      <PopupMenu label="Axis" items={[{ label: 'Time', onSelect }]} />
    </MenuLayer>,
  );
  for (const choices of [1, 2]) {
    await openMenu('Axis');
    await act(async () => fireEvent.press(screen.getByRole('menuitem')));
    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(onSelect).toHaveBeenCalledTimes(choices);
  }
});

test('a dialog has its own gesture root, and Back closes its menu before the dialog', async () => {
  const onCancel = jest.fn();
  render(
    <WordsProvider>
      <Dialog title="Graph" onCancel={onCancel}>
        <PopupMenu label="Axis" items={[{ label: 'Time', onSelect: jest.fn() }]} />
      </Dialog>
    </WordsProvider>,
  );
  const back = () => act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.UNSAFE_getByType(Modal).findAllByType(GestureHandlerRootView)).toHaveLength(1);
  await openMenu('Axis');
  await back();
  expect([screen.queryByRole('menuitem'), onCancel.mock.calls.length]).toEqual([null, 0]);
  await back();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the screen is kept on, and let go', () => {
  const native = jest.requireMock('../../node_modules/@sayem314/react-native-keep-awake/NativeKCKeepAwake');
  const calls = () => [native.activate.mock.calls.length, native.deactivate.mock.calls.length];
  awake.keep(true);
  expect(calls()).toEqual([1, 0]);
  awake.keep(false);
  expect(calls()).toEqual([1, 1]);
});

test('a video has controls, leaves the microphone’s audio session alone, and reports a failure', async () => {
  const onError = jest.fn();
  await renderAsync(
    <Suspense>
      <video.Player uri="file:///swing.mp4" label="Swing" onError={onError} />
    </Suspense>,
  );
  const player = await screen.findByLabelText('Swing');
  expect(player.props).toMatchObject({
    source: { uri: 'file:///swing.mp4' },
    controls: true,
    disableAudioSessionManagement: true,
  });
  fireEvent(player, 'error');
  expect(onError).toHaveBeenCalledTimes(1);
});

test('the stores keep their names, and the database opens only at first use', async () => {
  const { open } = jest.requireMock('react-native-nitro-sqlite');
  expect(open).not.toHaveBeenCalled();
  open.mockReturnValue({ executeAsync: () => Promise.reject(new Error('database or disk is full')) });
  await expect(storage.usedBytes()).rejects.toMatchObject({ phrase: { key: 'storage.full' } });
  expect([open.mock.lastCall[0], preferences]).toEqual([{ name: 'kymo.sqlite' }, { name: 'kymo-preferences' }]);
});

test('graphs take both weights of their font from the app’s assets', () => {
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(path => ({ uri: `asset:${path}` }) as never);
  const [face] = fonts.facesFor('温度', 'ja');
  expect(face.regular).toMatch(/^asset:.*NotoSans-Regular\.ttf$/);
  expect(face.bold).toMatch(/^asset:.*NotoSans-Bold\.ttf$/);
});

test('a picture that is part of a larger buffer is decoded, though Skia on phones reads the whole buffer', () => {
  const png = Skia.Surface.Make(4, 4)!.makeImageSnapshot().encodeToBytes();
  const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
  jest.spyOn(Skia.Data, 'fromBytes').mockImplementation(bytes => fromBytes(new Uint8Array(bytes.buffer)));
  const view = Uint8Array.of(0, ...png).subarray(1);
  expect(scaled(view, { width: 4, height: 4 }, 0.5, 'png')).toMatchObject({ width: 2, height: 2 });
});
