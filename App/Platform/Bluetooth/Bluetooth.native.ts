import { fromByteArray, toByteArray } from 'base64-js';
import { Linking, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  fullUUID,
  ScanMode,
  type BleError,
  type Characteristic as PlxCharacteristic,
  type Device,
  type State,
  type Subscription,
} from 'react-native-ble-plx';

import type { RadioState } from '../../Models/SensorDevice';
import type { Advertisement, BluetoothPort, Characteristic, GattLink } from './BluetoothPort';

// Unknown and Resetting pass within moments, so they are not reported.
const STATES: Partial<Record<keyof typeof State, RadioState>> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, RadioState>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** The largest that fits one radio packet. iOS negotiates by itself. */
const WANTED_MTU = 247;

let sharedManager: BleManager | undefined;

/** Made at first use, since making it raises the permission prompt on iOS. */
function manager(): BleManager {
  return (sharedManager ??= new BleManager({
    restoreStateIdentifier: 'kymo-sensors',
    // iOS ended the app, and its run with it. Letting go frees the sensors for the next scan.
    restoreStateFunction: restored => restored?.connectedPeripherals.forEach(device => void hangUp(device.id)),
  }));
}

function ignore(): void {}

/** Also gives up an attempt to connect. The library rejects if there is nothing to end. */
function hangUp(address: string): Promise<void> {
  return manager().cancelDeviceConnection(address).then(ignore, ignore);
}

function advertisementOf({ id, localName, name, serviceUUIDs, serviceData, rssi }: Device): Advertisement {
  const data = Object.entries(serviceData ?? {}).map(([uuid, value]) => [fullUUID(uuid), toByteArray(value)] as const);
  return {
    address: id,
    // `name` can be one that the system remembers from an earlier connection.
    name: localName ?? name ?? '',
    services: (serviceUUIDs ?? []).map(fullUUID),
    serviceData: Object.fromEntries(data),
    // iOS gives 127 when it could not measure the signal.
    rssi: rssi !== null && rssi < 0 ? rssi : undefined,
  };
}

function scan(onFound: (found: Advertisement) => void, onFailure: (state: RadioState) => void): () => void {
  const fail = (error: BleError): void => onFailure(SCAN_FAILURES[error.errorCode] ?? 'failed');
  manager()
    .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) fail(error);
      else if (device) onFound(advertisementOf(device));
    })
    .catch(fail);
  return () => void manager().stopDeviceScan().catch(ignore);
}

function characteristicOf(source: PlxCharacteristic): Characteristic {
  let monitor: Subscription | undefined;
  return {
    service: fullUUID(source.serviceUUID),
    uuid: fullUUID(source.uuid),
    canNotify: source.isNotifiable || source.isIndicatable,
    read: async () => toByteArray((await source.read()).value ?? ''),
    async write(bytes) {
      const value = fromByteArray(bytes);
      await (source.isWritableWithResponse ? source.writeWithResponse(value) : source.writeWithoutResponse(value));
    },
    // The library queues operations in order, so notifications are on before a later write goes out.
    async subscribe(listener) {
      monitor?.remove();
      // A monitor also ends with an error when it is removed or the link drops. Silence covers any other cause.
      monitor = source.monitor((_error, update) => {
        if (update?.value) listener(toByteArray(update.value));
      });
    },
    async unsubscribe() {
      monitor?.remove();
      monitor = undefined;
    },
  };
}

async function discover(device: Device): Promise<Characteristic[]> {
  if (Platform.OS === 'android') {
    // Both only add speed, and some sensors refuse them.
    await device.requestConnectionPriority(ConnectionPriority.High).catch(ignore);
    await device.requestMTU(WANTED_MTU).catch(ignore);
  }
  await device.discoverAllServicesAndCharacteristics();
  const found = await Promise.all((await device.services()).map(service => service.characteristics()));
  return found.flat().map(characteristicOf);
}

async function connect(address: string, onDropped: () => void, signal: AbortSignal): Promise<GattLink> {
  let dropWatch: Subscription | undefined;
  const close = (): Promise<void> => {
    dropWatch?.remove();
    return hangUp(address);
  };
  // iOS waits for an absent device without end, so giving up cannot rely on the attempt failing.
  const abandoned = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The attempt to connect was given up')));
  });
  try {
    const device = await Promise.race([manager().connectToDevice(address), abandoned]);
    dropWatch = device.onDisconnected(() => {
      dropWatch?.remove();
      onDropped();
    });
    return { characteristics: await Promise.race([discover(device), abandoned]), close };
  } catch (error) {
    await close();
    throw error;
  }
}

function openSettings(state: RadioState): Promise<void> {
  // iOS has no public link to its Bluetooth page.
  if (Platform.OS !== 'android') return Linking.openSettings();
  const page = state === 'locationOff' ? 'LOCATION_SOURCE_SETTINGS' : 'BLUETOOTH_SETTINGS';
  return Linking.sendIntent(`android.settings.${page}`);
}

export const bluetooth: BluetoothPort = {
  discovery: { kind: 'scan', scan, openSettings },
  watch(listener) {
    const subscription = manager().onStateChange(state => {
      const known = STATES[state];
      if (known) listener(known);
    }, true);
    return () => subscription.remove();
  },
  connect,
};
