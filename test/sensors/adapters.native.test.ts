import { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import type { BackgroundPort } from '../../App/Platform/Background/BackgroundPort';
import type { BluetoothPort, Discovery, GattLink } from '../../App/Platform/Bluetooth/BluetoothPort';
import { sightingOf, WirelessSensor } from '../../App/Sensors/Wireless';
import { handDynamometer } from '../../dev/radio/KymoDevice';
import { pass, settled } from '../support/time';
import { stream } from './streams';

// Both libraries' own JavaScript runs here. Only their native modules are stood in for.

const peripheral = handDynamometer(() => 250).withBattery(60);
const device = { id: peripheral.advertisement.address };
const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
const nativeError = (errorCode: number) =>
  JSON.stringify({ errorCode, attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null });
const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };
let link: GattLink | undefined;
const serviceUuids = () => [...new Set(link!.characteristics.map(({ service }) => service))];

const BlePlx = {
  ...emitter,
  ...Object.fromEntries(
    ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'RestoreStateEvent', 'DisconnectionEvent'].map(name => [name, name]),
  ),
  createClient: jest.fn(),
  state: async () => 'Unknown',
  startDeviceScan: async () => undefined,
  stopDeviceScan: jest.fn(async () => undefined),
  isDeviceConnected: async () => peripheral.connected,
  async connectToDevice() {
    // As on iOS, an attempt on an absent device never ends.
    if (!peripheral.advertising) await new Promise(() => undefined);
    link = peripheral.accept(() => DeviceEventEmitter.emit('DisconnectionEvent', [null, device]));
    return device;
  },
  cancelDeviceConnection: jest.fn(async () => {
    if (!peripheral.connected) throw new Error(nativeError(205));
    await link!.close();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, device]);
    return device;
  }),
  requestConnectionPriorityForDevice: async () => device,
  requestMTUForDevice: () => Promise.reject(new Error(nativeError(206))),
  discoverAllServicesAndCharacteristicsForDevice: async () => device,
  servicesForDevice: async () => serviceUuids().map((uuid, id) => ({ id, uuid })),
  characteristicsForService: async (serviceId: number) =>
    link!.characteristics
      .map(({ service, uuid, canNotify }, id) => ({
        id,
        uuid,
        serviceUUID: service,
        isNotifiable: canNotify,
        isWritableWithResponse: true,
      }))
      .filter(({ serviceUUID }) => serviceUUID === serviceUuids()[serviceId]),
  readCharacteristic: async (id: number) => ({ value: base64(await link!.characteristics[id].read()) }),
  writeCharacteristic: (id: number, value: string) =>
    link!.characteristics[id].write(Uint8Array.from(Buffer.from(value, 'base64'))).then(() => ({})),
  async monitorCharacteristic(id: number, transaction: string) {
    await link!.characteristics[id].subscribe(bytes =>
      DeviceEventEmitter.emit('ReadEvent', [null, { value: base64(bytes) }, transaction]),
    );
    await new Promise(() => undefined);
  },
};
const RNBackgroundActions = { ...emitter, start: jest.fn(async () => undefined), stop: jest.fn(async () => undefined) };
Object.assign(NativeModules, { BlePlx, RNBackgroundActions });

const bluetooth: BluetoothPort = jest.requireActual('../../App/Platform/Bluetooth/Bluetooth.native').bluetooth;
const background: BackgroundPort = jest.requireActual('../../App/Platform/Background/Background.native').background;
const discovery = bluetooth.discovery as Discovery & { kind: 'scan' };
const madeAtImport = BlePlx.createClient.mock.calls.length;

afterEach(() => void (Platform.OS = 'ios'));

test('the radio is not touched at import, and only settled states are reported', async () => {
  const listener = jest.fn();
  const stop = bluetooth.watch(listener);
  await pass(0);
  for (const state of ['Resetting', 'Unauthorized', 'PoweredOff', 'PoweredOn'])
    DeviceEventEmitter.emit('StateChangeEvent', state);
  stop();
  expect([madeAtImport, listener.mock.calls.flat()]).toEqual([0, ['denied', 'off', 'on']]);
});

test('a scan copes with missing fields, and names its failures', () => {
  const [found, failed] = [jest.fn(), jest.fn()];
  const stop = discovery.scan(found, failed);
  const blank = { id: 'a', name: null, localName: null, serviceUUIDs: null, serviceData: null, rssi: 127 };
  DeviceEventEmitter.emit('ScanEvent', [null, blank]);
  DeviceEventEmitter.emit('ScanEvent', [
    null,
    { ...blank, name: 'Old', localName: 'pH #AC1D07', rssi: -61, serviceData: { '180F': 'Vw==' } },
  ]);
  for (const code of [601, 600]) DeviceEventEmitter.emit('ScanEvent', [nativeError(code), null]);
  stop();
  expect(found.mock.calls[0]).toEqual([{ address: 'a', name: '', services: [], serviceData: {} }]);
  expect(sightingOf(found.mock.calls[1][0])).toMatchObject({ id: 'AC1D07', rssi: -61, batteryPct: 87 });
  expect([failed.mock.calls.flat(), BlePlx.stopDeviceScan.mock.calls.length]).toEqual([['locationOff', 'failed'], 1]);
});

test.each(['ios', 'android'] as const)(
  'on %s a sensor streams, comes back after a dropout and disconnects',
  async system => {
    Platform.OS = system;
    const sensor = new WirelessSensor({ bluetooth, clock: () => Date.now() }, sightingOf(peripheral.advertisement));
    await settled(sensor.connect());
    const events: string[] = [];
    sensor.listen(({ type }) => events.push(type));
    const track = (await stream(sensor, 10))['Grip force'];
    peripheral.dropLink();
    await pass(250);
    await settled(sensor.disconnect());
    expect([track.values, events, peripheral.connected]).toEqual([
      [250, 250, 250],
      ['dropped', 'described', 'restored'],
      false,
    ]);
  },
);

test('an attempt on an absent device is cancelled when it is given up', async () => {
  peripheral.setInRange(false);
  BlePlx.cancelDeviceConnection.mockClear();
  const attempt = new AbortController();
  const connecting = bluetooth.connect(device.id, jest.fn(), attempt.signal);
  attempt.abort();
  await expect(connecting).rejects.toThrow('given up');
  expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith(device.id);
});

test('Android opens the page of settings that mends the trouble', async () => {
  Platform.OS = 'android';
  await discovery.openSettings('off');
  await discovery.openSettings('locationOff');
  expect(jest.mocked(Linking.sendIntent).mock.calls.flat()).toEqual([
    'android.settings.BLUETOOTH_SETTINGS',
    'android.settings.LOCATION_SOURCE_SETTINGS',
  ]);
});

describe('recording in the background', () => {
  const notification = { title: 'Recording', text: 'Cooling' };

  test('needs no service on iOS', async () => {
    await background.hold(notification);
    await background.release();
    expect(RNBackgroundActions.start).not.toHaveBeenCalled();
  });

  test('is a connected-device service on Android, which is not stopped before it has begun', async () => {
    Platform.OS = 'android';
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
    const turns = Promise.all([background.hold(notification), background.release()]);
    await pass(100);
    expect(RNBackgroundActions.start).toHaveBeenCalledWith(
      expect.objectContaining({ taskDesc: 'Cooling', foregroundServiceType: ['connectedDevice'] }),
    );
    expect(RNBackgroundActions.stop).not.toHaveBeenCalled();
    await Promise.all([register.mock.calls[0][1]()({}), turns]);
    expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('says so when Android refuses', async () => {
    Platform.OS = 'android';
    RNBackgroundActions.start.mockRejectedValueOnce(new Error('Not allowed'));
    await expect(background.hold(notification)).rejects.toThrow('backgroundRun.refused');
  });
});
