import fc from 'fast-check';

import { connectBuiltIn } from '../../App/Sensors/BuiltIn';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakeStorage } from '../fakes/storage';
import { ramp } from '../storage/contents';
import { mortal } from '../storage/mortal';
import { DEVICES } from '../storage/stores';
import { newRig, recordingRig } from '../support/rig';
import { pass, settle } from '../support/time';
import { scriptedSensor } from './scriptedSensor';

const isRamp = (values: number[]) => values.every((value, index) => value === index);

/** Lets time pass while the sensor sends 0, 1, 2 and so on at its rate. */
async function stream(sensor: ReturnType<typeof scriptedSensor>, ms: number, stepMs: number, turns = 1) {
  for (let elapsed = 0; elapsed < ms;) {
    const step = Math.min(stepMs, ms - elapsed);
    elapsed += step;
    jest.advanceTimersByTime(step);
    sensor.send(ramp(Math.ceil((elapsed * sensor.rateHz) / 1000) - sensor.index, sensor.index));
    await settle(turns);
  }
}

test.each(DEVICES)(
  'on %s, a kill at any of 100 moments of a run loses at most its last second',
  async (_name, newDevice) => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(1, 7, 100, 1000), fc.noBias(fc.nat(6000)), async (rateHz, killMs) => {
        const launch = newDevice();
        const app = mortal(launch());
        const sensor = scriptedSensor('force');
        const { experimentId } = await recordingRig([sensor], { rateHz }, app.port);
        await stream(sensor, killMs, 90, 3);
        app.kill();
        const killedAt = Date.now();
        jest.clearAllTimers();
        jest.setSystemTime(killedAt);

        const relaunched = newRig({ storage: launch() });
        await relaunched.open(experimentId);
        const { values } = await relaunched.saved();
        expect(isRamp(values.force)).toBe(true);
        expect(sensor.index - values.force.length).toBeLessThanOrEqual(rateHz);
        await pass(3000, 3000);
        await relaunched.act();
        expect(relaunched.state().workspace.runs).toMatchObject([{ number: 1, state: 'stopped' }]);
      }),
    );
  },
);

test('samples are still saved when the system holds every timer back', async () => {
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor], { rateHz: 10 });
  for (let tenth = 0; tenth < 50; tenth++) {
    jest.setSystemTime(Date.now() + 100);
    sensor.send([tenth]);
    await settle();
  }
  expect((await rig.saved()).values.force.length).toBeGreaterThanOrEqual(40);
});

test('one lost connection to the database does not end a run', async () => {
  const storage = fakeStorage();
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor], {}, storage);
  jest.spyOn(storage, 'write').mockRejectedValueOnce(new Error('Connection lost'));
  await stream(sensor, 750, 250);
  expect([rig.state().recording.phase, (await rig.saved()).values.force]).toEqual(['recording', ramp(50)]);
});

test('a full disk stops the run with a message and keeps what was written, and deleting makes room', async () => {
  const storage = fakeStorage();
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor], { rateHz: 1000 }, storage);
  storage.fillDisk(10);
  await stream(sensor, 20_000, 250);
  expect([rig.state().recording.phase, rig.toast(), rig.ports.awake.on]).toEqual(['idle', 'recording.diskFull', false]);
  const { run, values } = await rig.saved();
  expect(values.force.length).toBeGreaterThan(7000);
  expect(isRamp(values.force)).toBe(true);

  await rig.act(workspaceActions.runDeleteRequested(run.id));
  await rig.start();
  await stream(sensor, 2000, 250);
  await rig.stop();
  expect(await rig.saved()).toMatchObject({ run: { number: 2 }, values: { force: ramp(2000) } });
});

test('sixteen hours lose no sample and keep two devices in step', async () => {
  const [even, held] = [scriptedSensor('even'), scriptedSensor('held', {}, { kind: 'onChange' })];
  const rig = await recordingRig([even, held], { rateHz: 10 });
  held.report(0);
  for (let minute = 0; minute < 16 * 60; minute++) {
    even.send(ramp(600, minute * 600));
    await pass(59_950, 59_950);
    held.report(minute + 1);
    await pass(50);
  }
  await rig.stop();
  const { values } = await rig.saved();
  expect([values.even.length, values.held.length, isRamp(values.even)]).toEqual([576_000, 576_001, true]);
  expect(values.even.every(index => values.held[index] === Math.floor(index / 600))).toBe(true);
  expect([rig.recorder.elapsedSeconds(), jest.getTimerCount()]).toEqual([57_600, 0]);
});

test('an experiment records and reopens 100 runs, and refuses the next before it starts', async () => {
  const sensor = scriptedSensor('force');
  const rig = newRig();
  const experimentId = await rig.prepare([sensor]);
  for (let number = 1; number <= 101; number++) {
    await rig.start();
    sensor.send([number]);
    await rig.stop();
  }
  expect(rig.state().recording.notice).toEqual({ key: 'storage.runLimit', values: { limit: 100 } });

  const relaunched = newRig({ storage: rig.ports.storage });
  await relaunched.open(experimentId);
  const { runs } = relaunched.state().workspace;
  expect(runs.map(run => run.number)).toEqual(ramp(100, 1));
  expect(runs.map(run => relaunched.bank.peek(run.id)?.get('force')?.at(0))).toEqual(ramp(100, 1));
});

test("a database connection that drops at Stop costs none of the run's last samples", async () => {
  const rig = newRig();
  await rig.prepare([await connectBuiltIn('ACCELR', rig.ports)]);
  await rig.start();
  await pass(900);
  jest.spyOn(rig.ports.storage, 'write').mockRejectedValueOnce(new Error('Connection lost'));
  await rig.stop();
  expect([rig.toast(), (await rig.saved()).values['ACCELR:z'].length]).toEqual(['recording.saved', 90]);
});
