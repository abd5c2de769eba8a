import { viewOf } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import { rateCapHz } from '../../../Models/Measurement';
import type { Characteristic, GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { littleEndian, maskOf } from '../../Wireless/Bytes';
import type { Channel, Driver, DriverContext, Session } from '../../Wireless/Driver';
import type { Feed } from '../../Wireless/Feed';
import { characteristicOf, requireCharacteristic } from '../../Wireless/Gatt';
import { parseDeviceInfo, type DeviceInfo } from './DeviceInfo';
import { FrameSequencer } from './FrameSequencer';

function kymoUuid(part: string): string {
  return `6b79${part}-8c1d-4f5e-a7b3-52d09e41c6f8`;
}

export const KYMO_UUIDS = {
  service: kymoUuid('0001'),
  info: kymoUuid('0002'),
  setup: kymoUuid('0003'),
  control: kymoUuid('0004'),
  frames: kymoUuid('0005'),
  // Apart from `info`, because browsers report each read of a characteristic as a notification too.
  changes: kymoUuid('0006'),
};

const START = 1;
const STOP = 0;

class KymoSession implements Session {
  private info: DeviceInfo = { isInterface: false, channels: [] };
  /** By measurement index. */
  private lanes: ({ key: string; sequencer: FrameSequencer } | undefined)[] = [];
  private readonly setup: Characteristic;
  private readonly control: Characteristic;

  constructor(private readonly link: GattLink) {
    this.setup = requireCharacteristic(link, KYMO_UUIDS.setup);
    this.control = requireCharacteristic(link, KYMO_UUIDS.control);
  }

  get channels(): Channel[] {
    return this.info.channels.map(({ channel }) => channel);
  }

  get facts(): Session['facts'] {
    return { transport: this.info.isInterface ? 'interface' : 'ble' };
  }

  async open(context: DriverContext): Promise<Session> {
    const info = requireCharacteristic(this.link, KYMO_UUIDS.info);
    // If the new description cannot be read, the device has still stopped the measurements that changed.
    const reread = (): void => void this.readInfo(info).then(context.changed, () => undefined);
    await characteristicOf(this.link, KYMO_UUIDS.changes)?.subscribe(reread);
    await this.readInfo(info);
    const frames = requireCharacteristic(this.link, KYMO_UUIDS.frames);
    await frames.subscribe(frame => this.lanes[frame[0]]?.sequencer.push(frame));
    return this;
  }

  async start(keys: readonly string[], rateHz: number, feed: Feed): Promise<void> {
    const chosen = this.info.channels.filter(({ channel }) => keys.includes(channel.key));
    const cappedHz = Math.min(rateHz, rateCapHz(chosen.map(({ channel }) => channel)));
    const periodMs = await this.agreePeriod(maskOf(chosen.map(({ index }) => index)), cappedHz);
    const startedAt = feed.clock();
    const samplesDue = (): number => (feed.clock() - startedAt) / periodMs;
    for (const { index, scaling, channel } of chosen) {
      const sequencer = feed.periodic(channel.key, periodMs, outlet => new FrameSequencer(scaling, samplesDue, outlet));
      this.lanes[index] = { key: channel.key, sequencer };
    }
    await this.control.write(Uint8Array.of(START));
  }

  stop(): Promise<void> {
    this.lanes = [];
    return this.control.write(Uint8Array.of(STOP));
  }

  private async readInfo(info: Characteristic): Promise<void> {
    this.info = parseDeviceInfo(await info.read());
    const keyAt = new Map(this.info.channels.map(({ index, channel }) => [index, channel.key]));
    this.lanes = this.lanes.map((lane, index) => (lane?.key === keyAt.get(index) ? lane : undefined));
  }

  private async agreePeriod(mask: number, rateHz: number): Promise<number> {
    const askedMicros = Math.round(1e6 / rateHz);
    await this.setup.write(Uint8Array.of(...littleEndian(mask, 4), ...littleEndian(askedMicros, 4)));
    const agreed = viewOf(await this.setup.read());
    if (agreed.byteLength !== 8) throw new Fault('sensorLink.garbled');
    const micros = agreed.getUint32(4, true);
    if (agreed.getUint32(0, true) !== mask || micros === 0) throw new Fault('sensorLink.refused');
    return micros / 1000;
  }
}

export const kymoDriver: Driver = {
  services: [KYMO_UUIDS.service],
  open: async (link, context) => new KymoSession(link).open(context),
};
