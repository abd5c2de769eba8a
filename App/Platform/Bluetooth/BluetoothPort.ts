import type { RadioState } from '../../Models/SensorDevice';

// Every UUID that crosses this port is in full and in lower case.

export interface Advertisement {
  /** What the platform calls the device. It differs between phones, and between visits in a browser. */
  address: string;
  /** Empty when the device gives none. */
  name: string;
  services: readonly string[];
  serviceData?: Readonly<Record<string, Uint8Array>>;
  rssi?: number;
}

export interface Characteristic {
  readonly service: string;
  readonly uuid: string;
  /** True for indications too. */
  readonly canNotify: boolean;
  read(): Promise<Uint8Array>;
  /** At most 20 bytes. */
  write(bytes: Uint8Array): Promise<void>;
  /** A characteristic has one listener at a time. */
  subscribe(listener: (bytes: Uint8Array) => void): Promise<void>;
  unsubscribe(): Promise<void>;
}

export interface GattLink {
  /** In the device's order. One UUID may occur several times. */
  readonly characteristics: readonly Characteristic[];
  /** Never fails: a link that is already gone counts as closed. */
  close(): Promise<void>;
}

/** A chooser lists the devices that match any name prefix or any advertised service. */
export interface ChooserFilter {
  namePrefixes: readonly string[];
  advertisedServices: readonly string[];
  /** Every service that may be used once connected. */
  usedServices: readonly string[];
}

export type Discovery =
  | {
      kind: 'scan';
      /** Returns the function that stops the scan. */
      scan(onFound: (found: Advertisement) => void, onFailure: (state: RadioState) => void): () => void;
      /** Opens the system's page that mends this state. */
      openSettings(state: RadioState): Promise<void>;
    }
  | {
      kind: 'chooser';
      /** Must follow a tap. Null when the user picks nothing. */
      choose(filter: ChooserFilter): Promise<Advertisement | null>;
      /** False for a device that has to be chosen again before it can be connected. */
      knows(address: string): boolean;
    };

export interface BluetoothPort {
  readonly discovery: Discovery;
  /** Reports the state now and at each change. Returns the function that stops watching. */
  watch(listener: (state: RadioState) => void): () => void;
  /** `onDropped` is called once if the link ends by any means but `close`. `signal` gives up the attempt. */
  connect(address: string, onDropped: () => void, signal: AbortSignal): Promise<GattLink>;
}
