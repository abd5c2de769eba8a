import { Fault } from '../../Models/Fault';
import type { Characteristic, GattLink } from '../../Platform/Bluetooth/BluetoothPort';

/** How long a sensor may stay silent, or away, before it is given up. */
export const PATIENCE_MS = 5000;

/** The full form of a UUID that the Bluetooth SIG assigned. */
export function sigUuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}

export const BATTERY_SERVICE = sigUuid('180f');
export const BATTERY_LEVEL = sigUuid('2a19');

export function batteryIn(bytes: Uint8Array | undefined): number | undefined {
  return bytes?.length === 1 && bytes[0] <= 100 ? bytes[0] : undefined;
}

export function characteristicOf(link: GattLink, uuid: string): Characteristic | undefined {
  return link.characteristics.find(characteristic => characteristic.uuid === uuid);
}

export function requireCharacteristic(link: GattLink, uuid: string): Characteristic {
  const characteristic = characteristicOf(link, uuid);
  if (!characteristic) throw new Fault('sensorLink.garbled');
  return characteristic;
}

export function pause(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

export function answeredWithin<Value>(ms: number, answer: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Fault('sensorLink.silent')), ms);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
