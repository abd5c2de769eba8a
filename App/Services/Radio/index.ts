import { Fault } from '../../Models/Fault';
import type { ProbeKind } from '../../Models/ProbeKind';
import type { RadioState, Sighting } from '../../Models/SensorDevice';
import type { Discovery } from '../../Platform/Bluetooth/BluetoothPort';
import type { Ports } from '../../Platform/Ports';
import { BUILT_IN_DEVICES, connectBuiltIn, isAllowedBuiltIn } from '../../Sensors/BuiltIn';
import type { Sensor } from '../../Sensors/Sensor';
import type { WirelessSensor } from '../../Sensors/Wireless';
import type { ChannelLabels } from '../../Sensors/Wireless/Labels';
import { search, watchRadio, type SearchEvent } from './Search';

export type { Sensor } from '../../Sensors/Sensor';

interface Needs {
  ports: Pick<Ports, 'bluetooth' | 'clock' | 'microphone' | 'motion' | 'permissions'>;
}

/** Finds sensors and connects them. Once connected, they belong to the hub. */
export interface Radio {
  readonly discovery: Discovery['kind'];
  /** A built-in sensor's address is its id. */
  readonly builtIn: readonly Sighting[];
  search(listener: (event: SearchEvent) => void): () => void;
  /** Opens a browser's chooser, narrowed to one name if given. Null when nothing is picked. */
  choose(name?: string): Promise<Sighting | null>;
  /** In a browser, a sensor from an earlier visit has to be chosen again. */
  needsChoosing(address: string): boolean;
  /** A built-in sensor that connects without a question to the user. */
  isAtHand(address: string): Promise<boolean>;
  connect(sighting: Sighting): Promise<Sensor>;
  /** Also gives up an attempt to connect. */
  disconnect(address: string): Promise<void>;
  setLabels(labels: ChannelLabels): void;
  probeKinds(): Promise<readonly ProbeKind[]>;
  openSettings(state: RadioState): Promise<void>;
}

function loadDrivers(): Promise<typeof import('../../Sensors/Wireless')> {
  return import('../../Sensors/Wireless');
}

function isBuiltIn(address: string): boolean {
  return BUILT_IN_DEVICES.some(({ id }) => id === address);
}

export function createRadio({ ports }: Needs): Radio {
  const { bluetooth, clock } = ports;
  const { discovery } = bluetooth;
  /** By address. An entry has no sensor while the drivers load and the radio wakes. */
  const wanted = new Map<string, { sensor?: WirelessSensor }>();
  let labels: ChannelLabels = {};
  let choosing = false;

  async function requireRadio(): Promise<void> {
    let watching: Promise<() => void> | undefined;
    const state = await new Promise<RadioState>((resolve, reject) => {
      watching = watchRadio(ports, resolve);
      watching.catch(reject);
    });
    (await watching)?.();
    if (state !== 'on') throw new Fault(`radio.${state}`);
  }

  async function connectWireless(sighting: Sighting): Promise<Sensor> {
    const entry: { sensor?: WirelessSensor } = {};
    wanted.set(sighting.address, entry);
    const [drivers] = await Promise.all([loadDrivers(), requireRadio()]);
    if (wanted.get(sighting.address) !== entry) throw new Fault('common.cancelled');
    // Two makers, or two of one maker's products, can end their serial numbers alike.
    const taken = [...wanted.values()].some(({ sensor }) => sensor?.device.id === sighting.id);
    const id = taken ? drivers.idFromAddress(sighting.address) : sighting.id;
    entry.sensor = new drivers.WirelessSensor({ bluetooth, clock: clock.now }, { ...sighting, id }, labels);
    await entry.sensor.connect();
    return entry.sensor;
  }

  return {
    discovery: discovery.kind,
    builtIn: BUILT_IN_DEVICES.map(({ id, model }) => ({ id, model, address: id, name: '', supported: true })),
    search: listener => search(ports, loadDrivers(), listener),
    async choose(name) {
      if (discovery.kind !== 'chooser' || choosing) return null;
      choosing = true;
      try {
        const { CHOOSER_FILTER, sightingOf } = await loadDrivers();
        const filter = name ? { ...CHOOSER_FILTER, namePrefixes: [name], advertisedServices: [] } : CHOOSER_FILTER;
        const chosen = await discovery.choose(filter);
        return chosen && sightingOf(chosen);
      } finally {
        choosing = false;
      }
    },
    needsChoosing: address => discovery.kind === 'chooser' && !isBuiltIn(address) && !discovery.knows(address),
    isAtHand: address => isAllowedBuiltIn(address, ports),
    connect: sighting => (isBuiltIn(sighting.address) ? connectBuiltIn(sighting.id, ports) : connectWireless(sighting)),
    async disconnect(address) {
      const sensor = wanted.get(address)?.sensor;
      wanted.delete(address);
      await sensor?.disconnect();
    },
    setLabels(next) {
      labels = next;
      for (const { sensor } of wanted.values()) sensor?.relabel(labels);
    },
    probeKinds: async () => (await loadDrivers()).PROBE_KINDS,
    async openSettings(state) {
      if (state === 'denied' || discovery.kind !== 'scan') await ports.permissions.openSettings();
      else await discovery.openSettings(state);
    },
  };
}
