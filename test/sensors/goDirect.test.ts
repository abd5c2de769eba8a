import fc from 'fast-check';

import { parseChannelInfo } from '../../App/Sensors/Drivers/GoDirect/Channels';
import { GO_DIRECT_UUIDS } from '../../App/Sensors/Drivers/GoDirect/Conversation';
import { commandFrame, samplesIn } from '../../App/Sensors/Drivers/GoDirect/Frames';
import { requireCharacteristic } from '../../App/Sensors/Wireless/Gatt';
import { GoDirectDevice, type FakeChannel } from '../../dev/radio/GoDirectDevice';
import { pass, settled } from '../support/time';
import { connect, hex, stream } from './streams';

function dynamometer(force: Partial<FakeChannel> = {}, ...more: FakeChannel[]) {
  return new GoDirectDevice('GDX-HD', '151000C1', [
    {
      number: 1,
      sensorId: 501,
      name: 'Force',
      unit: 'N',
      min: 0,
      max: 600,
      isDefault: true,
      signal: () => 12.5,
      ...force,
    },
    { number: 2, sensorId: 502, name: 'X-axis acceleration', unit: 'm/s²', min: -157, max: 157, signal: () => -9.75 },
    ...more,
  ]);
}

const GATE = { number: 4, sensorId: 504, name: 'Gate State', unit: '', min: 0, max: 1 };

/** Counts periods of 20 ms from the first sample. */
function counting() {
  let first: number | undefined;
  return (atMs: number) => (atMs - (first ??= atMs)) / 20;
}

test('the fake satisfies Vernier’s own client', async () => {
  // Loaded here because it keeps the timers that it finds, and never cancels them.
  const { default: godirect } = await import('@vernier/godirect');
  const link = dynamometer({}, { ...GATE, number: 3, sensorId: 0 }).accept(() => undefined);
  const adapter = {
    godirectAdapter: true,
    maxPacketLength: 20,
    setup: ({ onResponse }: { onResponse(view: DataView): void }) =>
      requireCharacteristic(link, GO_DIRECT_UUIDS.response).subscribe(piece =>
        onResponse(new DataView(piece.slice().buffer)),
      ),
    writeCommand: (bytes: Uint8Array) => requireCharacteristic(link, GO_DIRECT_UUIDS.command).write(bytes),
    close: link.close,
  };
  const client = await settled(godirect.createDevice(adapter, { open: true, startMeasurements: false }));
  const battery = await settled(client.getBatteryLevel());
  for (const channel of client.sensors) channel.setEnabled(true);
  client.start(20);
  await pass(300);
  await settled(client.close());

  expect(client).toMatchObject({ orderCode: 'GDX-HD', serialNumber: '151000C1', name: 'GDX-HD 151000C1' });
  expect(battery).toBe(87);
  expect(client.sensors).toMatchObject([
    {
      number: 1,
      name: 'Force',
      unit: 'N',
      specs: { measurementInfo: { minValue: 0, maxValue: 600, minPeriod: 1, granularity: 1 } },
    },
    { number: 2, unit: 'm/s²' },
  ]);
  expect(client.sensors[0].values.slice(0, 5)).toEqual(Array(5).fill(12.5));
  expect(client.sensors[1].values.slice(0, 5)).toEqual(Array(5).fill(-9.75));
});

test('the driver’s commands are the ones that Vernier’s client sends', async () => {
  const device = dynamometer();
  const sensor = await connect(device);
  await stream(sensor, 50);
  await settled(sensor.disconnect());
  const known = [
    '58 19 FE 3F 1A A5 4A 06 49 07 48 08 47 09 46 0A 45 0B 44 0C 43 0D 42 0E 41',
    '58 05 FD 6A 10',
    '58 06 F9 A8 50 01',
    '58 0F F5 E4 1B FF 00 20 4E 00 00 00 00 00 00',
    '58 13 F4 7D 18 FF 01 06 00 00 00 00 00 00 00 00 00 00 00',
    '58 0B F3 6A 19 FF 00 FF FF FF FF',
    '58 05 F2 A3 54',
  ].map(hex);
  for (const frame of known) {
    const sent = device.commands.find(command => command[4] === frame[4])!;
    expect(commandFrame(sent[4], frame[2], [...sent.subarray(5)])).toEqual(frame);
  }
  expect(device.commands.map(command => command[2])).toEqual(device.commands.map((_, step) => 0xfe - step));
});

test.each([
  ['20 19 00 7D 06 06 00 02 00 00 00 48 41 00 00 1C C1 00 00 50 41 00 00 00 3F', { 1: [12.5, 13], 2: [-9.75, 0.5] }],
  ['20 0F 00 6A 07 02 00 00 00 01 00 00 80 6D 44', { 1: [950] }],
  ['20 0C 00 34 0B 00 02 01 FD FF FF FF', { 2: [-3] }],
])('the packet %s is decoded', (bytes, samples) => {
  expect(Object.fromEntries(samplesIn(hex(bytes)))).toEqual(samples);
});

test('channels are described, and one with no sensor is skipped', async () => {
  const sensor = await connect(dynamometer({ shortestMicros: 100_000 }, { ...GATE, sensorId: 0 }));
  expect(sensor.device).toMatchObject({ id: '1000C1', model: 'GDX-HD', batteryPct: 87 });
  expect(sensor.measurements).toMatchObject([
    { name: 'Force', quantity: 'force', maxRateHz: 10, secondary: false },
    { quantity: 'acceleration', component: 'x', maxRateHz: 100, secondary: true },
  ]);
});

test('a clipped reading is an overload, and resting noise is not', async () => {
  const sensor = await connect(dynamometer({ signal: () => 950 }));
  const { Force } = await stream(sensor, 10);
  await pass(200);
  expect(Force.values[0]).toBeGreaterThan(sensor.measurements[0].maxValid);
  expect(sensor.measurements[0].minValid).toBeLessThan(-10);
});

test('samples that the device drops leave a gap of their length', async () => {
  const device = dynamometer({ signal: counting() });
  const { Force } = await stream(await connect(device), 50, ['Force']);
  await pass(1000);
  for (const note of [0x0c, 0x0e]) device.sendPacket(note, [1, 2, 3, 4]);
  device.dropSamples(4);
  await pass(2000);
  expect(Math.abs(Force.values.filter(Number.isNaN).length - 4)).toBeLessThanOrEqual(1);
  expect(Math.abs(Force.values.at(-1)! - (Force.values.length - 1))).toBeLessThanOrEqual(1);
});

test('channels above 15, events and exclusions work', async () => {
  const high = { number: 17, sensorId: 517, name: 'High', unit: 'V', min: -5, max: 5, signal: () => 2 };
  const device = dynamometer({ excludes: [2] }, GATE, high);
  const tracks = await stream(await connect(device), 10);
  device.sendEvent(4, 1);
  await pass(150);
  expect(tracks['Gate State']).toMatchObject({ pacings: [{ kind: 'onChange' }], values: [1] });
  expect([tracks.High.values, tracks['X-axis acceleration'].pacings]).toEqual([[2, 2], []]);
});

test('a refusal to start and a silent device each give their message', async () => {
  await expect(stream(await connect(Object.assign(dynamometer(), { refusesStart: true })), 10)).rejects.toThrow(
    'sensorLink.refused',
  );
  await expect(connect(Object.assign(dynamometer(), { silent: true }))).rejects.toThrow('sensorLink.silent');
});

test('after a dropout the stream resumes without asking for the channels again', async () => {
  const device = dynamometer();
  const { Force } = await stream(await connect(device), 10);
  device.commands.length = 0;
  device.dropLink();
  await pass(300);
  expect(device.commands.map(command => command[4])).toEqual([0x1a, 0x10, 0x1b, 0x18]);
  expect(Force.values).toContain(12.5);
});

test('the counter wraps', async () => {
  const sensor = await connect(dynamometer());
  for (let restart = 0; restart < 90; restart++) await stream(sensor, 10);
  const { Force } = await stream(sensor, 10);
  await pass(50);
  expect(Force.values).toEqual([12.5]);
});

test('lost pieces and stray bytes never produce a wrong reading', async () => {
  const fates = fc.array(fc.oneof(fc.constant('kept'), fc.constant('kept'), fc.constant('lost')), {
    minLength: 30,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(fates, fc.array(fc.uint8Array({ maxLength: 20 })), async (fate, strays) => {
      const device = dynamometer();
      const sensor = await connect(device);
      const tracks = await stream(sensor, 50);
      device.interference = piece => (fate.shift() === 'lost' ? [] : [piece]);
      await pass(1300);
      for (const stray of strays) device.notify(GO_DIRECT_UUIDS.response, stray);
      await pass(200);
      await settled(sensor.disconnect());
      expect(new Set([NaN, ...tracks.Force.values])).toEqual(new Set([NaN, 12.5]));
    }),
    { numRuns: 40 },
  );
});

test('a device that never fills in its checksums is read all the same', async () => {
  const device = dynamometer();
  device.interference = piece => [[0x20, 0x98].includes(piece[0]) ? piece.with(3, 0) : piece];
  const { Force } = await stream(await connect(device), 10, ['Force']);
  await pass(950);
  expect(Force.values).toEqual(Array(10).fill(12.5));
});

test('any channel info gives finite limits and a usable rate, and a short one is refused', () => {
  expect(() => parseChannelInfo(new Uint8Array(153))).toThrow('sensorLink.garbled');
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 154, maxLength: 154 }), reply => {
      const { minValid = 0, maxValid = 1, maxRateHz = 1 } = parseChannelInfo(reply)?.channel ?? {};
      return minValid < maxValid && Number.isFinite(maxValid - minValid) && maxRateHz >= 1 && maxRateHz <= 100;
    }),
  );
});
