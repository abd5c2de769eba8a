// The part of Web Bluetooth that Kymo uses. TypeScript's DOM types leave the standard out.

export interface WebCharacteristic {
  readonly uuid: string;
  readonly service: { readonly uuid: string };
  readonly properties: Readonly<Record<'write' | 'notify' | 'indicate', boolean>>;
  readonly value: DataView | null;
  oncharacteristicvaluechanged: (() => void) | null;
  readValue(): Promise<DataView>;
  writeValueWithResponse(bytes: Uint8Array): Promise<void>;
  writeValueWithoutResponse(bytes: Uint8Array): Promise<void>;
  startNotifications(): Promise<unknown>;
  stopNotifications(): Promise<unknown>;
}

export interface WebGattServer {
  connect(): Promise<WebGattServer>;
  disconnect(): void;
  getPrimaryServices(): Promise<{ getCharacteristics(): Promise<WebCharacteristic[]> }[]>;
}

export interface WebDevice {
  readonly id: string;
  readonly name?: string | null;
  readonly gatt: WebGattServer;
  ongattserverdisconnected: (() => void) | null;
}

export interface WebBluetooth {
  getAvailability(): Promise<boolean>;
  requestDevice(options: {
    filters: ({ namePrefix: string } | { services: string[] })[];
    optionalServices: readonly string[];
  }): Promise<WebDevice>;
}
