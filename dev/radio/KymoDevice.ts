import { viewOf } from '../../App/Models/Bytes';
import { clamp } from '../../App/Models/Clamp';
import { probeKind } from '../../App/Sensors/Catalogue/Catalogue';
import { KYMO_UUIDS } from '../../App/Sensors/Drivers/Kymo/KymoDriver';
import { bitsOf, littleEndian, maskOf, SMALLEST_PACKET } from '../../App/Sensors/Wireless/Bytes';
import { BATTERY_SERVICE } from '../../App/Sensors/Wireless/Gatt';
import { float32, int16, utf8 } from './Encoding';
import { Peripheral, type Signal } from './Peripheral';

/** What is left out comes from the catalogue. Without a signal it sends only what `send` is given. */
interface FakeMeasurement {
  scale: number;
  offset?: number;
  min?: number;
  max?: number;
  maxRateHz?: number;
  name?: string;
  unit?: string;
  signal?: Signal;
}

export interface FakeProbe {
  kindId: string;
  measurements: FakeMeasurement[];
}

interface Options {
  model: string;
  id: string;
  /** An interface unit has ports, and a sensor has a probe of its own. */
  ports?: number;
  probe?: FakeProbe;
  battery?: number;
  packetBytes?: number;
}

interface Slot {
  port: number;
  measurement: FakeMeasurement;
  streaming: boolean;
  sequence: number;
  unsent: number[];
}

const LONGEST_WAIT_MS = 50;

function text(value = ''): number[] {
  return [utf8(value).length, ...utf8(value)];
}

/** A catalogue probe on a converter that reaches a quarter past the probe's range. */
export function catalogueProbe(kindId: string, ...signals: Signal[]): FakeProbe {
  const kind = probeKind(kindId);
  if (!kind) throw new Error(`No probe kind is called ${kindId}`);
  const measurements = kind.parts.map(({ minValid, maxValid }, part) => ({
    scale: Number(((1.25 * Math.max(-minValid, maxValid)) / 32767).toPrecision(2)),
    signal: signals[part],
  }));
  return { kindId, measurements };
}

export function handDynamometer(signal?: Signal): KymoDevice {
  const measurements = [{ scale: 0.05, min: 0, max: 900, maxRateHz: 100, signal }];
  return new KymoDevice({
    model: 'Hand dynamometer',
    id: 'D7A904',
    probe: { kindId: 'hand-dynamometer', measurements },
  });
}

/** A sensor or interface unit that follows docs/sensor-profile.md. */
export class KymoDevice extends Peripheral {
  /** The device's clock can only keep multiples of this. */
  periodStepMicros = 1;
  private readonly kinds = new Map<number, string>();
  /** By measurement index. */
  private readonly slots: (Slot | undefined)[] = [];
  private chosen: number[] = [];
  private periodMicros = 0;

  constructor(private readonly options: Options) {
    super(`${options.model} #${options.id}`, [KYMO_UUIDS.service]);
    const { service } = KYMO_UUIDS;
    this.offer({ service, uuid: KYMO_UUIDS.info, read: () => this.info() });
    this.offer({
      service,
      uuid: KYMO_UUIDS.setup,
      write: bytes => this.setUp(viewOf(bytes)),
      read: () => Uint8Array.of(...littleEndian(maskOf(this.chosen), 4), ...littleEndian(this.periodMicros, 4)),
    });
    this.offer({ service, uuid: KYMO_UUIDS.control, write: ([command]) => this.control(command === 1) });
    this.offer({ service, uuid: KYMO_UUIDS.frames, notifies: true });
    if (options.ports) this.offer({ service, uuid: KYMO_UUIDS.changes, notifies: true });
    if (options.probe) this.plug(0, options.probe);
    if (options.battery !== undefined) this.withBattery(options.battery);
  }

  override withBattery(percent: number): this {
    this.advertisement.serviceData = { [BATTERY_SERVICE]: Uint8Array.of(percent) };
    return super.withBattery(percent);
  }

  /** Without a probe, it empties the port. A new probe takes the lowest free indices. */
  plug(port: number, probe?: FakeProbe): void {
    this.slots.forEach((slot, index) => slot?.port === port && (this.slots[index] = undefined));
    this.kinds.delete(port);
    if (probe) this.kinds.set(port, probe.kindId);
    for (const measurement of probe?.measurements ?? []) {
      const free = this.slots.indexOf(undefined);
      this.slots[free < 0 ? this.slots.length : free] = {
        port,
        measurement,
        streaming: false,
        sequence: 0,
        unsent: [],
      };
    }
    this.notify(KYMO_UUIDS.changes, Uint8Array.of(port));
  }

  /** Sends these values as the measurement's next frame. */
  send(index: number, values: readonly number[]): void {
    const slot = this.slots[index];
    if (!slot?.streaming) return;
    const { scale, offset = 0 } = slot.measurement;
    const raw = int16(...values.map(value => (value - offset) / scale));
    this.notify(KYMO_UUIDS.frames, Uint8Array.of(index, ...littleEndian(slot.sequence++, 2), ...raw));
  }

  private info(): Uint8Array {
    const probes = [...this.kinds]
      .sort(([a], [b]) => a - b)
      .map(([port, kindId]) => {
        const records = this.slots.flatMap((slot, index) => {
          if (slot?.port !== port) return [];
          const { scale, offset = 0, min = 0, max = 0, maxRateHz = 0, name, unit } = slot.measurement;
          return [
            [index, ...float32(scale, offset, min, max), ...littleEndian(maxRateHz, 2), ...text(name), ...text(unit)],
          ];
        });
        return [port, ...text(kindId), records.length, ...records.flat()];
      });
    return Uint8Array.of(1, this.options.ports ?? 0, probes.length, ...probes.flat());
  }

  private setUp(request: DataView): void {
    this.chosen = bitsOf(request.getUint32(0, true)).filter(index => this.slots[index]);
    this.periodMicros = Math.ceil(request.getUint32(4, true) / this.periodStepMicros) * this.periodStepMicros;
  }

  private control(start: boolean): void {
    this.slots.forEach((slot, index) => {
      if (slot) Object.assign(slot, { streaming: start && this.chosen.includes(index), sequence: 0, unsent: [] });
    });
    if (!start) return this.stopSampling(this);
    const periodMs = this.periodMicros / 1000;
    const room = Math.floor(((this.options.packetBytes ?? SMALLEST_PACKET) - 3) / 2);
    const frameSize = clamp(Math.floor(LONGEST_WAIT_MS / periodMs), 1, room);
    this.sample(this, periodMs, atMs =>
      this.slots.forEach((slot, index) => {
        if (!slot?.streaming || !slot.measurement.signal) return;
        if (slot.unsent.push(slot.measurement.signal(atMs)) === frameSize) this.send(index, slot.unsent.splice(0));
      }),
    );
  }
}
