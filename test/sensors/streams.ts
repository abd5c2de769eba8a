import type { Pacing, SampleSink, Sensor, SensorEvent } from '../../App/Sensors/Sensor';
import { sightingOf, WirelessSensor } from '../../App/Sensors/Wireless';
import type { ChannelLabels } from '../../App/Sensors/Wireless/Labels';
import { FakeRadio } from '../../dev/radio/FakeRadio';
import type { Peripheral } from '../../dev/radio/Peripheral';
import { pass, settled } from '../support/time';

export function hex(text: string) {
  return Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));
}

export async function connect(peripheral: Peripheral, labels?: ChannelLabels) {
  const bluetooth = new FakeRadio();
  bluetooth.add(peripheral);
  const sensor = new WirelessSensor(
    { bluetooth, clock: () => Date.now() },
    sightingOf(peripheral.advertisement),
    labels,
  );
  await settled(sensor.connect());
  const events: SensorEvent[] = [];
  sensor.listen(event => events.push(event));
  return Object.assign(sensor, { heard: events });
}

export interface Track {
  /** One for each time that the stream began. */
  pacings: Pacing[];
  /** Since the last beginning, with NaN for a gap. */
  values: number[];
  times: number[];
}

/** Streams the named measurements, or all of them, and gives what arrives by name. */
export async function stream(sensor: Sensor, rateHz: number, names?: string[]) {
  const chosen = sensor.measurements.filter(({ name }) => names?.includes(name) ?? true);
  const tracks = new Map(chosen.map(({ id }): [string, Track] => [id, { pacings: [], values: [], times: [] }]));
  const sink: SampleSink = {
    begin(id, pacing) {
      tracks.get(id)!.pacings.push(pacing);
      tracks.get(id)!.values = [];
    },
    batch(id, startIndex, batch) {
      const { values } = tracks.get(id)!;
      if (startIndex < values.length) throw new Error('An index ran backwards');
      while (values.length < startIndex) values.push(NaN);
      values.push(...Array.from(batch));
    },
    reading(id, atMs, value) {
      tracks.get(id)!.values.push(value);
      tracks.get(id)!.times.push(atMs);
    },
  };
  await settled(sensor.start([...tracks.keys()], rateHz, sink));
  return Object.fromEntries(chosen.map(({ id, name }) => [name, tracks.get(id)!]));
}

/** Each measurement's last value after a few seconds, to six digits. */
export async function readingsOf(peripheral: Peripheral) {
  const tracks = await stream(await connect(peripheral), 1);
  await pass(2100);
  return Object.fromEntries(
    Object.entries(tracks).map(([name, { values }]) => [name, Number(values.at(-1)?.toPrecision(6))]),
  );
}
