import type { Pacing } from '../../App/Sensors/Sensor';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { newRig } from '../support/rig';
import { pass } from '../support/time';
import { scriptedSensor } from './scriptedSensor';

async function watching(pacing?: Pacing) {
  const sensor = scriptedSensor('force', { minValid: -5, maxValid: 900 }, pacing);
  const rig = newRig();
  await rig.prepare([sensor], { rateHz: 10 });
  await rig.act(recordingActions.viewerJoined());
  return { sensor, rig, overloads: () => rig.state().recording.overloads };
}

test('three flagged samples in a row raise the warning before Start, and a second in range clears it', async () => {
  const { sensor, overloads } = await watching();
  sensor.send([950, 950, 900, 950, 950, NaN, 950, 950]);
  sensor.index += 4;
  sensor.send([950, 950]);
  expect(overloads()).toEqual([]);
  sensor.send([950]);
  expect(overloads()).toMatchObject([{ model: 'Dynamometer', limit: 900, measurement: { name: 'Force', unit: 'N' } }]);

  await pass(5000);
  sensor.send([100]);
  await pass(900);
  sensor.send([950, 100]);
  await pass(999);
  expect(overloads()).toHaveLength(1);
  await pass(1);
  expect(overloads()).toEqual([]);
});

test('the warning names the lower limit, lasts through Start, and goes with the sensor', async () => {
  const { sensor, rig, overloads } = await watching();
  sensor.send([-6, -6, -6]);
  await rig.start();
  expect(overloads()).toMatchObject([{ limit: -5 }]);
  await rig.hub.detach(sensor.device.id);
  expect(overloads()).toEqual([]);
});

test('a held value counts once in every period', async () => {
  const { sensor, overloads } = await watching({ kind: 'onChange' });
  sensor.report(950);
  await pass(199);
  expect(overloads()).toEqual([]);
  await pass(1);
  expect(overloads()).toHaveLength(1);
});
