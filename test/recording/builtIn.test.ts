import { steadyClock } from '../../App/Platform/Clock/SteadyClock';
import type { AudioListener } from '../../App/Platform/Microphone/MicrophonePort';
import { connectBuiltIn } from '../../App/Sensors/BuiltIn';
import { soundHardware } from '../../App/Sensors/BuiltIn/SoundLevel';
import { ramp } from '../storage/contents';
import { newRig } from '../support/rig';
import { pass } from '../support/time';

async function recording(...deviceIds: string[]) {
  const rig = newRig();
  await rig.prepare(await Promise.all(deviceIds.map(id => connectBuiltIn(id, rig.ports))));
  await rig.start();
  return rig;
}

test('the accelerometer gives 100 samples a second of x, y, z and magnitude, and is then switched off', async () => {
  const rig = await recording('ACCELR');
  rig.ports.motion.accelerationAt = () => [2, -3, 6];
  await pass(3000);
  expect(rig.ports.background.notification).toBeNull();
  await rig.stop();
  const { run, values } = await rig.saved();
  expect(Object.values(values)).toEqual([2, -3, 6, 7].map(value => new Array(300).fill(value)));
  expect([run.rateHz, rig.ports.motion.streams, rig.ports.permissions.asked]).toEqual([100, 0, ['motion']]);
});

test('sound caps the rate at 20 Hz, reads −9.0 dB for a half-scale tone, and is finite in silence', async () => {
  const rig = await recording('ACCELR', 'SOUNDL');
  await pass(1000);
  rig.ports.microphone.amplitude = 0;
  await pass(1000);
  await rig.stop();
  const { run, values } = await rig.saved();
  expect(values['SOUNDL:level'].map(level => level.toFixed(1))).toEqual(
    ramp(40).map(index => (index < 20 ? '-9.0' : '-100.0')),
  );
  expect([run.rateHz, values['ACCELR:z'].length, rig.ports.microphone.streams]).toEqual([20, 40, 0]);
});

test.each([
  ['ACCELR', 'motion', 'ACCELR:z', 100],
  ['SOUNDL', 'microphone', 'SOUNDL:level', 20],
] as const)('the time for which %s is suspended is a gap', async (deviceId, port, columnId, rateHz) => {
  const rig = await recording(deviceId);
  await pass(1000);
  rig.ports[port].suspended = true;
  await pass(10_000);
  expect(rig.hub.latest(columnId)).toBeNaN();
  rig.ports[port].suspended = false;
  await pass(1000);
  await rig.stop();
  const gaps = (await rig.saved()).values[columnId].map(Number.isNaN);
  expect(gaps).toEqual(ramp(12 * rateHz).map(index => index >= rateHz && index < 11 * rateHz));
});

test('a weekend asleep ends the run instead of filling the memory', async () => {
  const rig = await recording('ACCELR');
  await pass(1000);
  jest.setSystemTime(Date.now() + 60 * 3_600_000);
  await pass(200);
  expect(rig.toast()).toBe('recording.longPause');
  expect((await rig.saved()).values['ACCELR:x']).toHaveLength(100);
});

test('a denial or a missing sensor is named, and the other sensor still works', async () => {
  const { ports } = newRig();
  ports.permissions.answers.microphone = 'denied';
  await expect(connectBuiltIn('SOUNDL', ports)).rejects.toThrow('builtIn.microphoneDenied');
  await expect(connectBuiltIn('ACCELR', ports)).resolves.toMatchObject({ device: { transport: 'builtin' } });
  ports.motion.present = false;
  await expect(connectBuiltIn('ACCELR', ports)).rejects.toThrow('builtIn.noAccelerometer');
});

test('audio that a busy app takes late keeps its true times, at any sample rate and despite a bias', async () => {
  let hear: AudioListener = () => undefined;
  let nowMs = 0;
  const heard: string[] = [];
  const start = async (listener: AudioListener) => ((hear = listener), () => undefined);
  await soundHardware({ start }, () => nowMs)((stampMs, [level]) => heard.push(`${stampMs} ${level.toFixed(1)}`));
  const twentyMs = Float32Array.from({ length: 441 }, (_, index) => 0.2 + 0.5 * Math.sin((2 * Math.PI * index) / 21));
  for (const index of ramp(500, 1)) {
    nowMs = index < 25 ? index * 20 : Math.max(index * 20, 4000 + index * 3);
    hear(twentyMs, 22_050);
  }
  expect(heard).toEqual(ramp(200).map(index => `${index * 50} -9.0`));
});

test('the clock counts sleep, and does not go back with the calendar', () => {
  let awakeMs = 500;
  const clock = steadyClock(() => awakeMs);
  const after = (calendarMs: number) => {
    jest.setSystemTime(Date.now() + calendarMs);
    awakeMs += 10;
    return clock.now();
  };
  expect([clock.now(), after(10), after(60_010), after(-3_600_000), after(10)]).toEqual([
    500, 510, 60_520, 60_530, 60_540,
  ]);
});

test('an accelerometer that tells its range is overloaded where it clips', async () => {
  const rig = newRig();
  Object.assign(rig.ports.motion, { range: 19.6133, accelerationAt: () => [19.6, 0, 9.81] });
  await rig.prepare([await connectBuiltIn('ACCELR', rig.ports)]);
  await rig.start();
  await pass(100);
  expect(rig.state().recording.overloads).toMatchObject([{ measurement: { component: 'x' } }]);
});
