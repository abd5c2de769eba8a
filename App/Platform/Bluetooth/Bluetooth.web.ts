import { Fault } from '../../Models/Fault';
import type { RadioState } from '../../Models/SensorDevice';
import { takingTurns, type InTurn } from '../../Models/Turns';
import type { Advertisement, BluetoothPort, Characteristic, ChooserFilter, GattLink } from './BluetoothPort';
import type { WebBluetooth, WebCharacteristic, WebDevice, WebGattServer } from './WebBluetooth';

/** A page may reach only the devices that the user has picked since it loaded. */
const chosen = new Map<string, WebDevice>();

function radio(): WebBluetooth | undefined {
  return (navigator as { bluetooth?: WebBluetooth }).bluetooth;
}

async function currentState(): Promise<RadioState> {
  if (!isSecureContext) return 'insecure';
  const available = await radio()?.getAvailability();
  if (available === undefined) return 'unsupported';
  // Chromium often says "available" with the radio off. Its chooser then offers to turn it on.
  return available ? 'on' : 'off';
}

function isNotFound(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotFoundError';
}

/** Web Bluetooth rejects where it could give an empty list. */
function orNone(error: unknown): never[] {
  if (isNotFound(error)) return [];
  throw error;
}

async function choose({
  namePrefixes,
  advertisedServices,
  usedServices,
}: ChooserFilter): Promise<Advertisement | null> {
  const filters = [
    ...namePrefixes.map(namePrefix => ({ namePrefix })),
    ...advertisedServices.map(service => ({ services: [service] })),
  ];
  try {
    const device = await radio()?.requestDevice({ filters, optionalServices: usedServices });
    if (!device) return null;
    chosen.set(device.id, device);
    return { address: device.id, name: device.name ?? '', services: [] };
  } catch (error) {
    if (isNotFound(error)) return null;
    throw new Fault('radio.blocked');
  }
}

function bytesOf(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

function characteristicOf(source: WebCharacteristic, queue: InTurn): Characteristic {
  const { properties } = source;
  return {
    service: source.service.uuid,
    uuid: source.uuid,
    canNotify: properties.notify || properties.indicate,
    read: async () => bytesOf(await queue(() => source.readValue())),
    write: bytes =>
      queue(() => (properties.write ? source.writeValueWithResponse(bytes) : source.writeValueWithoutResponse(bytes))),
    async subscribe(listener) {
      source.oncharacteristicvaluechanged = () => {
        if (source.value) listener(bytesOf(source.value));
      };
      await queue(() => source.startNotifications());
    },
    async unsubscribe() {
      source.oncharacteristicvaluechanged = null;
      await queue(() => source.stopNotifications());
    },
  };
}

async function discover(server: WebGattServer): Promise<Characteristic[]> {
  // Browsers refuse an operation on a device while another is under way.
  const queue = takingTurns();
  const found: WebCharacteristic[] = [];
  for (const service of await server.getPrimaryServices().catch(orNone)) {
    found.push(...(await service.getCharacteristics().catch(orNone)));
  }
  return found.map(source => characteristicOf(source, queue));
}

async function connect(address: string, onDropped: () => void, signal: AbortSignal): Promise<GattLink> {
  const device = chosen.get(address);
  if (!device) throw new Error('The device has not been chosen');
  const close = async (): Promise<void> => {
    device.ongattserverdisconnected = null;
    device.gatt.disconnect();
  };
  // Disconnecting is how an attempt is made to fail.
  signal.addEventListener('abort', close);
  try {
    const server = await device.gatt.connect();
    device.ongattserverdisconnected = () => {
      device.ongattserverdisconnected = null;
      onDropped();
    };
    return { characteristics: await discover(server), close };
  } catch (error) {
    await close();
    throw error;
  } finally {
    signal.removeEventListener('abort', close);
  }
}

export const bluetooth: BluetoothPort = {
  discovery: { kind: 'chooser', choose, knows: address => chosen.has(address) },
  watch(listener) {
    let watching = true;
    const report = (state: RadioState): void => void (watching && listener(state));
    const check = (): void => void currentState().then(report, () => report('denied'));
    // There is no event for a change, but the user has to leave the window to make one.
    addEventListener('focus', check);
    check();
    return () => {
      watching = false;
      removeEventListener('focus', check);
    };
  },
  connect,
};
