import { Emitter } from '../../App/Models/Emitter';
import type { RadioState } from '../../App/Models/SensorDevice';
import type { Advertisement, BluetoothPort, Discovery, GattLink } from '../../App/Platform/Bluetooth/BluetoothPort';
import { pause } from '../../App/Sensors/Wireless/Gatt';
import type { Peripheral } from './Peripheral';

const ADVERTISING_MS = 100;

/** A room of Bluetooth devices. It stands under the drivers, so they run just as they do on hardware. */
export class FakeRadio implements BluetoothPort {
  /** The states for which the system's settings were opened. */
  readonly settingsOpened: RadioState[] = [];
  state: RadioState = 'on';
  private readonly peripherals: Peripheral[] = [];
  private readonly states = new Emitter<RadioState>();

  readonly discovery: Discovery = {
    kind: 'scan',
    scan: onFound => this.scan(onFound),
    openSettings: async state => void this.settingsOpened.push(state),
  };

  add<Device extends Peripheral>(peripheral: Device): Device {
    this.peripherals.push(peripheral);
    return peripheral;
  }

  setState(state: RadioState): void {
    this.state = state;
    if (state !== 'on') for (const peripheral of this.peripherals) peripheral.dropLink();
    this.states.emit(state);
  }

  watch(listener: (state: RadioState) => void): () => void {
    listener(this.state);
    return this.states.listen(listener);
  }

  /** Like a real radio, it waits for a device that is away until the attempt is given up. */
  async connect(address: string, onDropped: () => void, signal: AbortSignal): Promise<GattLink> {
    while (this.state === 'on' && !signal.aborted) {
      const peripheral = this.peripherals.find(({ advertisement }) => advertisement.address === address);
      if (peripheral?.advertising) return peripheral.accept(onDropped);
      await pause(ADVERTISING_MS);
    }
    throw new Error('Could not connect');
  }

  private scan(onFound: (found: Advertisement) => void): () => void {
    const listen = (): void => {
      for (const peripheral of this.peripherals) if (peripheral.advertising) onFound({ ...peripheral.advertisement });
    };
    listen();
    const timer = setInterval(listen, ADVERTISING_MS);
    return () => clearInterval(timer);
  }
}
