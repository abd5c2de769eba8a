import type { Measurement } from '../../Models/Measurement';
import type { SensorDevice } from '../../Models/SensorDevice';
import type { GattLink } from '../../Platform/Bluetooth/BluetoothPort';
import type { Clock } from '../Sensor';
import type { Feed } from './Feed';

/** A measurement as its driver knows it, before it has a device id or a user's label. */
export interface Channel extends Omit<Measurement, 'id' | 'deviceId' | 'bareId'> {
  /** Unique on the device, and the same at each connection. `excludes` holds keys too. */
  key: string;
  bare?: boolean;
}

export interface DriverContext {
  clock: Clock;
  /** To call when the session's channels have changed. */
  changed(): void;
}

/** One protocol spoken over one link. */
export interface Session {
  readonly channels: readonly Channel[];
  readonly facts?: Partial<Pick<SensorDevice, 'transport' | 'batteryPct'>>;
  /** `keys` are some of this session's. Starts and stops take turns, and never overlap. */
  start(keys: readonly string[], rateHz: number, feed: Feed): Promise<void>;
  stop(): Promise<void>;
  /** A parting word to the device, before the link is closed. */
  close?(): Promise<void>;
  /** Carries on over a new link without asking again what takes seconds to learn. */
  resume?(link: GattLink): Promise<Session>;
}

export interface Driver {
  /** The driver serves a device that has any of these. */
  readonly services: readonly string[];
  open(link: GattLink, context: DriverContext): Promise<Session>;
}
