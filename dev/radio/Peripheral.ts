import type { Advertisement, Characteristic, GattLink } from '../../App/Platform/Bluetooth/BluetoothPort';
import { SMALLEST_PACKET } from '../../App/Sensors/Wireless/Bytes';
import { BATTERY_LEVEL, BATTERY_SERVICE } from '../../App/Sensors/Wireless/Gatt';
import { sampleEvery } from './Sampling';

/** A physical value at a moment, in milliseconds as `Date.now()` counts them. */
export type Signal = (atMs: number) => number;

/** A characteristic, seen from the device. */
export interface Attribute {
  service: string;
  uuid: string;
  notifies?: boolean;
  read?(): Uint8Array;
  write?(bytes: Uint8Array): void;
  onSubscribed?(): void;
}

let made = 0;

/** The device's end of a Bluetooth link. Each fake sensor is firmware on top of it. */
export class Peripheral {
  readonly advertisement: Advertisement;
  /** It stays connected but sends nothing. */
  silent = false;
  /** Stands for the air: what it returns is delivered in place of each notification. */
  interference: (packet: Uint8Array) => Uint8Array[] = packet => [packet];
  private inRange = true;
  private readonly attributes: Attribute[] = [];
  private central?: { onDropped(): void; listeners: Map<Attribute, (bytes: Uint8Array) => void> };
  private readonly samplers = new Map<unknown, () => void>();

  constructor(name: string, services: readonly string[] = []) {
    this.advertisement = { address: `peripheral-${++made}`, name, services, rssi: -55 };
  }

  get advertising(): boolean {
    return this.inRange && !this.central;
  }

  get connected(): boolean {
    return this.central !== undefined;
  }

  offer(attribute: Attribute): Attribute {
    this.attributes.push(attribute);
    return attribute;
  }

  withBattery(percent: number): this {
    this.offer({ service: BATTERY_SERVICE, uuid: BATTERY_LEVEL, notifies: true, read: () => Uint8Array.of(percent) });
    return this;
  }

  withSignal(rssi: number): this {
    this.advertisement.rssi = rssi;
    return this;
  }

  setInRange(inRange: boolean): void {
    this.inRange = inRange;
    if (!inRange) this.dropLink();
  }

  dropLink(): void {
    const { central } = this;
    this.reset();
    central?.onDropped();
  }

  /** Takes the attribute, or the UUID of the first one that has it. */
  notify(source: Attribute | string, bytes: Uint8Array): void {
    const attribute = typeof source === 'string' ? this.attributes.find(({ uuid }) => uuid === source) : source;
    const listener = attribute && this.central?.listeners.get(attribute);
    if (listener && !this.silent) for (const packet of this.interference(bytes)) listener(packet);
  }

  accept(onDropped: () => void): GattLink {
    const central = (this.central = { onDropped, listeners: new Map() });
    const demand = (allowed: unknown): void => {
      if (this.central !== central) throw new Error('Not connected');
      if (!allowed) throw new Error('Not permitted');
    };
    const characteristics = this.attributes.map((attribute): Characteristic => ({
      service: attribute.service,
      uuid: attribute.uuid,
      canNotify: attribute.notifies ?? false,
      async read() {
        demand(attribute.read);
        return attribute.read?.() ?? new Uint8Array();
      },
      async write(bytes) {
        demand(attribute.write && bytes.length <= SMALLEST_PACKET);
        attribute.write?.(bytes.slice());
      },
      async subscribe(listener) {
        demand(attribute.notifies);
        central.listeners.set(attribute, listener);
        attribute.onSubscribed?.();
      },
      async unsubscribe() {
        demand(attribute.notifies);
        central.listeners.delete(attribute);
      },
    }));
    return { characteristics, close: async () => void (this.central === central && this.reset()) };
  }

  /** Calls `take` with the exact time of each sample, until `stopSampling(task)` or the end of the link. */
  sample(task: unknown, periodMs: number, take: (atMs: number) => void): void {
    this.stopSampling(task);
    this.samplers.set(task, sampleEvery(periodMs, take));
  }

  stopSampling(task: unknown): void {
    this.samplers.get(task)?.();
    this.samplers.delete(task);
  }

  private reset(): void {
    this.central = undefined;
    for (const task of this.samplers.keys()) this.stopSampling(task);
  }
}
