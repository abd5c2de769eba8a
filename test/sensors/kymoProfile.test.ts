import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { Fault } from '../../App/Models/Fault';
import { parseDeviceInfo } from '../../App/Sensors/Drivers/Kymo/DeviceInfo';
import { KYMO_UUIDS } from '../../App/Sensors/Drivers/Kymo/KymoDriver';
import { catalogueProbe, handDynamometer, KymoDevice } from '../../dev/radio/KymoDevice';
import { pass, settled } from '../support/time';
import { connect, hex, stream } from './streams';

const INFO = '01 00 01 00 05 66 6F 72 63 65 01 00 0A D7 23 3C 00 00 00 00 00 00 48 C2 00 00 48 42 E8 03 00 00';

function forceSensor(options = {}) {
  let taken = 0;
  const probe = { kindId: 'force', measurements: [{ scale: 1, signal: () => taken++ }] };
  return new KymoDevice({ model: 'Force', id: 'F00001', battery: 64, probe, ...options });
}

function interfaceUnit() {
  return new KymoDevice({ model: 'Link', id: 'A1B2C3', ports: 2 });
}

test('the example and the UUIDs in the profile’s page are the ones that the driver uses', () => {
  const page = readFileSync('docs/sensor-profile.md', 'utf8');
  for (const fact of [INFO, ...Object.values(KYMO_UUIDS)]) expect(page).toContain(fact);
  expect(parseDeviceInfo(hex(INFO)).channels).toMatchObject([
    {
      index: 0,
      scaling: { scale: 0.01, offset: 0 },
      channel: { name: 'Force', unit: 'N', minValid: -50, maxValid: 50, maxRateHz: 1000 },
    },
  ]);
});

test('a sensor describes itself', async () => {
  const sensor = await connect(forceSensor());
  expect(sensor.device).toMatchObject({ id: 'F00001', model: 'Force', transport: 'ble', batteryPct: 64 });
  expect(sensor.measurements).toMatchObject([{ deviceId: 'F00001', name: 'Force', quantity: 'force' }]);
});

test.each([20, 244])('every sample of 1000 Hz arrives once, in packets of %d bytes', async packetBytes => {
  const { Force } = await stream(await connect(forceSensor({ packetBytes })), 1000);
  await pass(2000);
  expect(Force.pacings).toEqual([{ kind: 'periodic', periodMs: 1 }]);
  expect(Force.values.length).toBeGreaterThan(1900);
  expect(Force.values).toEqual(Force.values.map((_, index) => index));
});

test('samples are timed by the period that the device reads back', async () => {
  const device = forceSensor();
  device.periodStepMicros = 10_000;
  expect((await stream(await connect(device), 30)).Force.pacings).toEqual([{ kind: 'periodic', periodMs: 40 }]);
});

test('the rate is capped by the slowest measurement chosen', async () => {
  const unit = interfaceUnit();
  unit.plug(
    1,
    catalogueProbe('force', () => 1),
  );
  unit.plug(
    2,
    catalogueProbe('ph', () => 7),
  );
  const sensor = await connect(unit);
  expect((await stream(sensor, 500)).Force.pacings).toEqual([{ kind: 'periodic', periodMs: 100 }]);
  expect((await stream(sensor, 500, ['Force'])).Force.pacings).toEqual([{ kind: 'periodic', periodMs: 2 }]);
});

test('a value exactly at its limit is not past it', async () => {
  const measurements = [{ scale: 0.1, min: -0.3, max: 0.3, signal: () => 0.3 }];
  const sensor = await connect(forceSensor({ probe: { kindId: 'force', measurements } }));
  const { Force } = await stream(sensor, 10);
  await pass(100);
  expect(Force.values[0]).toBe(sensor.measurements[0].maxValid);
});

test('a value that clips at the end of int16 is past the limit, whatever the device claims', async () => {
  const sensor = await connect(
    forceSensor({ probe: { kindId: 'force', measurements: [{ scale: 0.001, signal: () => 45 }] } }),
  );
  const { Force } = await stream(sensor, 10);
  await pass(100);
  expect(Force.values[0]).toBeGreaterThan(sensor.measurements[0].maxValid);
});

describe('an interface unit', () => {
  test('names each probe as it is plugged in and out', async () => {
    const unit = interfaceUnit();
    const sensor = await connect(unit);
    expect([sensor.device.transport, sensor.measurements]).toEqual(['interface', []]);
    unit.plug(2, catalogueProbe('voltage-current'));
    await pass(0);
    expect(sensor.measurements).toMatchObject(
      ['Voltage', 'Current'].map(name => ({ name, socket: { port: 2, probe: 'Voltage-current' } })),
    );
    unit.plug(2);
    await pass(0);
    expect([sensor.measurements, sensor.heard.length]).toEqual([[], 2]);
  });

  test('never passes another probe’s values off as those of the one that left its port', async () => {
    const unit = interfaceUnit();
    unit.plug(
      1,
      catalogueProbe('ph', () => 7),
    );
    const sensor = await connect(unit);
    const [{ id }] = sensor.measurements;
    const { pH } = await stream(sensor, 10);
    await pass(500);
    unit.plug(
      1,
      catalogueProbe('temperature', () => 90),
    );
    await pass(0);
    const count = pH.values.length;
    unit.notify(KYMO_UUIDS.frames, Uint8Array.of(0, count, 0, 1, 1));
    await pass(8000);
    expect(sensor.measurements[0].id).not.toBe(id);
    expect([pH.values.length, sensor.heard]).toEqual([count, [{ type: 'described' }]]);

    unit.plug(
      1,
      catalogueProbe('ph', () => 4),
    );
    await pass(500);
    expect(pH.pacings).toHaveLength(2);
    expect(pH.values.at(-1)).toBeCloseTo(4, 2);
  });
});

describe('the link', () => {
  test('comes back within five seconds and streams on', async () => {
    const device = forceSensor();
    const sensor = await connect(device);
    const { Force } = await stream(sensor, 10);
    device.setInRange(false);
    await pass(4700);
    device.setInRange(true);
    await pass(6000);
    expect(sensor.heard.map(({ type }) => type)).toEqual(['dropped', 'described', 'restored']);
    expect(Force.pacings).toHaveLength(2);
    expect(Force.values.length).toBeGreaterThan(50);
  });

  test('is lost after five seconds, and is not taken up again', async () => {
    const device = forceSensor();
    const sensor = await connect(device);
    device.setInRange(false);
    await pass(4975);
    expect(sensor.heard).toEqual([{ type: 'dropped' }]);
    await pass(50);
    expect(sensor.heard[1]).toEqual({ type: 'lost', reason: { key: 'sensorLink.lost' } });
    device.setInRange(true);
    await pass(1000);
    expect([device.connected, jest.getTimerCount()]).toEqual([false, 0]);
  });

  test('times out when the device falls silent', async () => {
    const device = forceSensor();
    const sensor = await connect(device);
    await stream(sensor, 1);
    await pass(20_000);
    expect(sensor.heard).toEqual([]);
    device.silent = true;
    await pass(7000);
    expect([sensor.heard, device.connected]).toEqual([[{ type: 'lost', reason: { key: 'sensorLink.silent' } }], false]);
  });

  test('cannot be made to a device that is away', async () => {
    const device = forceSensor();
    device.setInRange(false);
    await expect(connect(device)).rejects.toThrow('sensorLink.unreachable');
  });

  test('hands over held frames at Stop without waiting, and leaves no timer after disconnecting', async () => {
    const device = handDynamometer();
    const sensor = await connect(device);
    const track = (await stream(sensor, 10))['Grip force'];
    device.notify(KYMO_UUIDS.frames, hex('00 0000 1400'));
    device.notify(KYMO_UUIDS.frames, hex('00 0200 2800'));
    void sensor.stop();
    expect(track.values).toEqual([1, NaN, 2]);
    await settled(sensor.disconnect());
    expect([device.connected, jest.getTimerCount()]).toEqual([false, 0]);
  });
});

test('device info that is cut or altered is refused with a cause, or describes something usable', () => {
  const whole = hex(INFO);
  for (let length = 0; length < whole.length; length++)
    expect(() => parseDeviceInfo(whole.slice(0, length))).toThrow(Fault);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 4 }), changes => {
      const bytes = whole.slice();
      for (const [place, byte] of changes) bytes[place] = byte;
      let info;
      try {
        info = parseDeviceInfo(bytes);
      } catch (error) {
        return error instanceof Fault;
      }
      return info.channels.every(
        ({ channel }) => Number.isFinite(channel.maxValid - channel.minValid) && channel.maxRateHz >= 1,
      );
    }),
    { numRuns: 2000 },
  );
});
