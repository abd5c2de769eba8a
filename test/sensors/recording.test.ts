import { PROBE_KINDS } from '../../App/Sensors/Catalogue/Catalogue';
import { GoDirectDevice } from '../../dev/radio/GoDirectDevice';
import { catalogueProbe, KymoDevice } from '../../dev/radio/KymoDevice';
import { microBit } from '../../dev/radio/MicroBit';
import { uartBoard } from '../../dev/radio/StreamingBoards';
import { newRig, recordingRig } from '../support/rig';
import { pass } from '../support/time';
import { connect } from './streams';

test('every kind of probe is recorded through an interface unit', async () => {
  const unit = new KymoDevice({ model: 'Link', id: 'A1B2C3', ports: 1 });
  const sensor = await connect(unit);
  const rig = newRig();
  for (const { id, parts } of PROBE_KINDS) {
    const levels = parts.map(({ maxValid }, part) => maxValid / (2 + part));
    unit.plug(1, catalogueProbe(id, ...levels.map(level => () => level)));
    await pass(0);
    await rig.prepare([sensor], { rateHz: 1000 });
    await rig.start();
    await pass(200);
    await rig.stop();

    const { run, values } = await rig.saved();
    expect([id, run.rateHz]).toEqual([id, Math.min(...parts.map(part => part.maxRateHz))]);
    expect(run.columns).toMatchObject(parts.map(({ name, unit, quantity }) => ({ name, unit, quantity })));
    run.columns.forEach((column, part) => expect(values[column.id][0] / levels[part]).toBeCloseTo(1, 3));
  }
});

test('devices of different protocols share one clock', async () => {
  const origin = Date.now();
  const seconds = (atMs: number) => (atMs - origin) / 1000;
  const devices = [
    new KymoDevice({ model: 'Force', id: 'F00001', probe: catalogueProbe('force', seconds) }),
    new GoDirectDevice('GDX-FOR', '071000U9', [
      { number: 1, sensorId: 1, name: 'Force', unit: 'N', min: -50, max: 50, signal: seconds },
    ]),
    uartBoard('ESP32', 20, atMs => `${seconds(atMs)}\n`),
  ];
  const sensors = [];
  for (const device of devices) sensors.push(await connect(device));
  const rig = await recordingRig(sensors, { rateHz: 50 });
  await pass(3000);
  await rig.stop();

  const [kymo, ...others] = Object.values((await rig.saved()).values).map(values => values.slice(2, 140));
  expect(kymo[100] - kymo[0]).toBeCloseTo(2, 2);
  for (const values of others)
    expect(Math.max(...values.map((value, index) => Math.abs(value - kymo[index])))).toBeLessThan(0.02);
});

test('a micro:bit asked for 30 Hz gives a run at 25 Hz', async () => {
  const sensor = await connect(microBit('tuvep', () => [0, 0, 9.8]));
  sensor.measurements = sensor.measurements.slice(0, 3);
  const rig = await recordingRig([sensor], { rateHz: 30 });
  await pass(1000);
  await rig.stop();
  expect((await rig.saved()).run.rateHz).toBe(25);
});

test('a dropout of three seconds is a gap of three seconds, and later samples keep their time', async () => {
  let origin: number | undefined;
  const device = new KymoDevice({
    model: 'Force',
    id: 'F00001',
    probe: catalogueProbe('force', atMs => (atMs - (origin ??= atMs)) / 1000),
  });
  const rig = await recordingRig([await connect(device)], { rateHz: 10 });
  await pass(1050);
  device.setInRange(false);
  await pass(3000);
  device.setInRange(true);
  await pass(2000);
  await rig.stop();

  const [values] = Object.values((await rig.saved()).values);
  expect(values.filter(Number.isNaN).length).toBeCloseTo(30, -0.5);
  expect(Math.abs(values[55] - 5.5)).toBeLessThan(0.06);
});

test('a probe that is unplugged during a run leaves a gap until it is back, and the other port records on', async () => {
  const unit = new KymoDevice({ model: 'Link', id: 'A1B2C3', ports: 2 });
  const electrode = catalogueProbe('ph', () => 7);
  unit.plug(1, electrode);
  unit.plug(
    2,
    catalogueProbe('force', () => 1),
  );
  const rig = await recordingRig([await connect(unit)], { rateHz: 10 });
  await pass(1050);
  unit.plug(1);
  await pass(8000);
  unit.plug(1, electrode);
  await pass(1000);
  await rig.stop();

  const gaps = Object.values((await rig.saved()).values).map(values => values.filter(Number.isNaN).length);
  expect(gaps).toEqual([expect.closeTo(80, -0.5), 0]);
});
