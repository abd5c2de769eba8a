import { viewOf } from '../../../Models/Bytes';
import type { GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { UNLIMITED } from '../../Catalogue/Limits';
import { meaningOf } from '../../Catalogue/Meaning';
import type { Clock } from '../../Sensor';
import type { Channel, Driver, Session } from '../../Wireless/Driver';
import type { Feed } from '../../Wireless/Feed';
import { requireCharacteristic } from '../../Wireless/Gatt';
import { PaceSurvey, rateOfInterval } from '../../Wireless/PaceSurvey';
import { fetchDescription, PHYPHOX_UUIDS } from './Description';
import type { Output } from './Outputs';

const PACKETS = 'packets';

/** The unit is part of the key, since another sketch on the same board may send something else in this place. */
function keyOf({ offset, unit }: Output): string {
  return `float${offset}.${unit}`;
}

function samplesOf({ offset, stride }: Output, packetBytes: number): number {
  if (offset + 4 > packetBytes) return 0;
  return stride > 0 ? Math.floor((packetBytes - offset - 4) / stride) + 1 : 1;
}

class PhyphoxSession implements Session {
  private readonly survey: PaceSurvey;
  private packetBytes = 0;
  private lanes: { output: Output; report(...values: number[]): void }[] = [];

  constructor(
    private readonly outputs: readonly Output[],
    clock: Clock,
  ) {
    this.survey = new PaceSurvey(clock);
  }

  get channels(): Channel[] {
    const sent = this.outputs.filter(output => samplesOf(output, this.packetBytes) > 0);
    return sent.map(output => ({
      ...UNLIMITED,
      ...meaningOf(output.name, output.unit),
      key: keyOf(output),
      maxRateHz: rateOfInterval(this.survey.intervalMs(PACKETS) / samplesOf(output, this.packetBytes)),
      secondary: !output.shown,
      bare: true,
    }));
  }

  async open(link: GattLink): Promise<Session> {
    await this.resume(link);
    await this.survey.finished();
    return this;
  }

  async resume(link: GattLink): Promise<Session> {
    await requireCharacteristic(link, PHYPHOX_UUIDS.readings).subscribe(packet => this.receive(packet));
    return this;
  }

  async start(keys: readonly string[], _rateHz: number, feed: Feed): Promise<void> {
    this.lanes = this.outputs
      .filter(output => keys.includes(keyOf(output)))
      .map(output => ({ output, report: feed.readings(keyOf(output), this.survey.intervalMs(PACKETS)) }));
  }

  async stop(): Promise<void> {
    this.lanes = [];
  }

  private receive(packet: Uint8Array): void {
    if (packet.length === 0 || packet.length % 4 !== 0) return;
    if (!this.survey.knows(PACKETS)) this.packetBytes = Math.max(this.packetBytes, packet.length);
    this.survey.heard(PACKETS);
    const view = viewOf(packet);
    for (const { output, report } of this.lanes) {
      const length = samplesOf(output, packet.length);
      const values = Array.from({ length }, (_, sample) =>
        view.getFloat32(output.offset + sample * output.stride, true),
      );
      if (length > 0) report(...values);
    }
  }
}

export const phyphoxDriver: Driver = {
  services: [PHYPHOX_UUIDS.experimentService, PHYPHOX_UUIDS.dataService],
  async open(link, { clock }) {
    const { outputsIn } = await import('./Outputs');
    return new PhyphoxSession(outputsIn(await fetchDescription(link)), clock).open(link);
  },
};
