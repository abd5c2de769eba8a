import { viewOf } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import type { Characteristic, GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { littleEndian, unsignedAt } from '../../Wireless/Bytes';
import type { Channel, Driver, Session } from '../../Wireless/Driver';
import type { Feed } from '../../Wireless/Feed';
import { requireCharacteristic } from '../../Wireless/Gatt';
import type { Decoder, Source, Timing } from './Source';

/** A source as found on a device. */
interface Tap {
  source: Source;
  data: Characteristic;
  outputs: { channel: Channel; decode: Decoder }[];
}

const SELF_TEST_FAILED = 0xff;

async function tapsOf(link: GattLink, source: Source): Promise<Tap[]> {
  const found = link.characteristics.filter(({ service, uuid }) => service === source.service && uuid === source.uuid);
  if (found.length > 0 && source.power) {
    const [state] = await requireCharacteristic(link, source.power.uuid).read();
    if (state === SELF_TEST_FAILED) return [];
  }
  return found.map((data, instance) => ({
    source,
    data,
    outputs: source.fields.map(({ decode, name, ...facts }, part) => ({
      decode,
      channel: {
        ...facts,
        name: found.length > 1 ? `${name} ${instance + 1}` : name,
        key: `${source.key}.${instance}.${part}`,
        maxRateHz: source.maxRateHz,
      },
    })),
  }));
}

async function agreePeriod(link: GattLink, timing: Timing & { kind: 'period' }, wantedMs: number): Promise<number> {
  const period = requireCharacteristic(link, timing.uuid);
  // Firmware rounds up, and a micro:bit turns 200 ms into 1000, so ask for less until the answer is near.
  for (let steps = Math.round(wantedMs / timing.stepMs); ; steps = Math.floor(steps / 2)) {
    await period.write(Uint8Array.from(littleEndian(steps, timing.size)));
    const reply = await period.read();
    const periodMs = reply.length === timing.size ? unsignedAt(viewOf(reply), 0, timing.size) * timing.stepMs : 0;
    if (periodMs === 0) throw new Fault('sensorLink.garbled');
    if (periodMs < 2 * wantedMs || steps <= 1) return periodMs;
  }
}

class TableSession implements Session {
  readonly channels: Channel[];
  private open: Tap[] = [];

  constructor(
    private readonly link: GattLink,
    private readonly taps: readonly Tap[],
  ) {
    this.channels = taps.flatMap(tap => tap.outputs.map(({ channel }) => channel));
  }

  async start(keys: readonly string[], rateHz: number, feed: Feed): Promise<void> {
    for (const tap of this.taps) {
      const outputs = tap.outputs.filter(({ channel }) => keys.includes(channel.key));
      if (outputs.length === 0) continue;
      this.open.push(tap);
      await this.openTap({ ...tap, outputs }, rateHz, feed);
    }
  }

  async stop(): Promise<void> {
    for (const { data, source } of this.open.splice(0)) {
      if (data.canNotify) await data.unsubscribe();
      await this.switchPower(source, false);
    }
  }

  private async switchPower({ power }: Source, on: boolean): Promise<void> {
    if (!power) return;
    await requireCharacteristic(this.link, power.uuid).write(Uint8Array.from(power.on, byte => (on ? byte : 0)));
  }

  private async openTap(tap: Tap, rateHz: number, feed: Feed): Promise<void> {
    const { data, source } = tap;
    const reporterFor = await this.pace(tap, rateHz, feed);
    const lanes = tap.outputs.map(({ channel, decode }) => ({ decode, report: reporterFor(channel.key) }));
    const receive = (bytes: Uint8Array): void => {
      const view = viewOf(bytes);
      const whole = typeof source.packet === 'number' ? bytes.length === source.packet : source.packet(view);
      if (whole) for (const { decode, report } of lanes) report(decode(view));
    };
    if (data.canNotify) await data.subscribe(receive);
    await this.switchPower(source, true);
    if (source.timing.kind !== 'state') return;
    receive(await data.read());
    // A read that fails is a missed reading, and the feed notices if they all do.
    if (!data.canNotify) feed.every(1000 / source.maxRateHz, () => void data.read().then(receive, () => undefined));
  }

  private async pace(tap: Tap, rateHz: number, feed: Feed): Promise<(key: string) => (value: number) => void> {
    const { timing, maxRateHz } = tap.source;
    if (timing.kind !== 'period') {
      const onChange = timing.kind !== 'stream' && tap.data.canNotify;
      return key => feed.readings(key, onChange ? undefined : 1000 / maxRateHz);
    }
    const periodMs = await agreePeriod(this.link, timing, 1000 / Math.min(rateHz, maxRateHz));
    return key => {
      const counter = feed.counted(key, periodMs);
      return value => counter.push([value]);
    };
  }
}

/** The driver for devices whose characteristics each carry a few numbers at fixed places. */
export function tableDriver(sources: readonly Source[]): Driver {
  return {
    services: [...new Set(sources.map(source => source.service))],
    async open(link) {
      const taps: Tap[] = [];
      for (const source of sources) taps.push(...(await tapsOf(link, source)));
      return new TableSession(link, taps);
    },
  };
}
