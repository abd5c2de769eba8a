import { runSchema } from '../../contracts/run';
import { Fault } from '../../App/Models/Fault';
import { experimentsActions } from '../../App/Stores/Experiments/Slice';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { ramp } from '../storage/contents';
import { newRig, recordingRig } from '../support/rig';
import { pass, settle } from '../support/time';
import { scriptedSensor } from './scriptedSensor';

const gap = (length: number) => new Array(length).fill(NaN);

test('a run holds what came between Start and Stop, with the device kept awake meanwhile', async () => {
  const sensor = scriptedSensor('force', { maxRateHz: 50 });
  const rig = newRig();
  await rig.prepare([sensor]);
  await rig.act(recordingActions.viewerJoined());
  sensor.send([-1, -2]);
  await rig.start();
  sensor.send([1, 2, 3]);
  await pass(1500);
  await rig.act(recordingActions.markerRequested({ label: 'Let go' }));
  expect([rig.state().recording.phase, rig.ports.awake.on]).toEqual(['recording', true]);
  expect(rig.ports.background.notification).toMatchObject({ text: 'Lab' });
  await rig.stop();

  const { run, values } = await rig.saved();
  expect(values).toEqual({ force: [1, 2, 3] });
  expect(runSchema.parse(run)).toMatchObject({
    number: 1,
    rateHz: 50,
    state: 'stopped',
    markers: [{ seconds: 1.5, label: 'Let go' }],
  });
  expect(rig.state().workspace).toMatchObject({ runs: [run], loadedRunIds: [run.id] });
  expect([rig.toast(), rig.ports.awake.on, rig.ports.background.notification]).toEqual([
    'recording.saved',
    false,
    null,
  ]);
  sensor.send([7]);
  expect(rig.hub.latest('force')).toBe(7);
  await rig.act(recordingActions.viewerLeft());
  expect(sensor.sink).toBeNull();
});

test('Stop takes what a sensor still holds, and does not wait for it', async () => {
  const sensor = scriptedSensor('force');
  sensor.stop = () => new Promise(() => sensor.send([2]));
  const rig = await recordingRig([sensor]);
  sensor.send([1]);
  await rig.stop();
  expect((await rig.saved()).values.force).toEqual([1, 2]);
  expect(rig.state().recording.phase).toBe('idle');
});

test('a value is calibrated, converted, zeroed and signed, and overload is judged before all four', async () => {
  const sensor = scriptedSensor('heat', { unit: '°C', quantity: 'temperature', minValid: 0, maxValid: 50 });
  const rig = newRig();
  await rig.prepare([sensor]);
  const input = { ...rig.state().workspace.experiment!.inputs[0], unit: '°F', zero: 12, reversed: true };
  const calibration = { slope: 2, intercept: 10, madeAt: '2027-01-07T09:00:00.000Z' };
  rig.hub.setCalibrations({ heat: calibration });
  await rig.act(workspaceActions.edited({ inputs: [input] }), recordingActions.startRequested());
  sensor.send([0, 50, 55, NaN, Infinity, 45]);
  expect(rig.hub.reading(input)).toBeCloseTo(-200);
  await rig.stop();
  const { run, values } = await rig.saved();
  expect(values.heat).toEqual([-38, -218, -236, NaN, NaN, -200]);
  expect(run.columns).toMatchObject([{ unit: '°F', sensor: { calibration, zero: 12, reversed: true, maxValid: 50 } }]);
  expect(rig.bank.peek(run.id)?.get('heat')?.overloadedIndices(0, 4)).toEqual([2]);
});

describe('timing', () => {
  test('follows the period that the slowest device read back', async () => {
    const slow = scriptedSensor('slow', {}, { kind: 'periodic', periodMs: 40 });
    const fast = scriptedSensor('fast', {}, { kind: 'periodic', periodMs: 32 });
    const rig = await recordingRig([slow, fast], { rateHz: 30 });
    slow.send([5, 6, 7, 8, 9]);
    fast.send([0, 32, 64, 96, 128, 160]);
    await rig.stop();
    expect(await rig.saved()).toMatchObject({
      run: { rateHz: 25 },
      values: { slow: [5, 6, 7, 8, 9], fast: [0, 40, 80, 120, 160] },
    });
  });

  test('starts every device at the moment that the last one did', async () => {
    const [quick, late] = [scriptedSensor('quick'), scriptedSensor('late')];
    const { start } = late;
    late.start = (...order) => new Promise(resolve => setTimeout(() => resolve(start(...order)), 300));
    const rig = await recordingRig([quick, late], { rateHz: 10 });
    quick.send([0, 1, 2]);
    expect(rig.state().recording.phase).toBe('starting');
    await pass(300);
    quick.send([3, 4]);
    late.send([3, 4]);
    await rig.stop();
    expect((await rig.saved()).values).toEqual({ quick: [3, 4], late: [3, 4] });
  });

  test("keeps one device's measurements in step when the app stalls while they begin", async () => {
    const sensor = scriptedSensor('push');
    sensor.measurements.push({ ...sensor.measurements[0], id: 'pull' });
    const { begin } = sensor;
    sensor.begin = () => {
      begin();
      jest.setSystemTime(Date.now() + 50);
      sensor.sink?.begin('pull', { kind: 'periodic', periodMs: 1 });
    };
    const rig = await recordingRig([sensor], { rateHz: 1000 });
    const values = Array.from({ length: 60 }, (_, index) => index);
    for (const id of ['push', 'pull']) sensor.sink?.batch(id, 0, values);
    await rig.stop();
    expect((await rig.saved()).values).toEqual({ push: values, pull: values });
  });

  test('invents no samples for a board that reports every five seconds', async () => {
    const sensor = scriptedSensor('board', {}, { kind: 'free', intervalMs: 5000 });
    const rig = await recordingRig([sensor], { rateHz: 1 });
    for (const value of [1, 2, null, 4]) {
      if (value) sensor.report(value);
      await pass(5000, 1000);
    }
    await rig.stop();
    expect(await rig.saved()).toMatchObject({ run: { rateHz: 0.2 }, values: { board: [1, 2, NaN, 4] } });
  });

  test('holds a value that is reported only on change, but not while the device sleeps', async () => {
    const sensor = scriptedSensor('door', {}, { kind: 'onChange' });
    const rig = await recordingRig([sensor], { rateHz: 1 });
    sensor.report(1);
    await pass(2500);
    jest.setSystemTime(Date.now() + 120_000);
    sensor.report(0);
    await pass(2000);
    await rig.stop();
    expect((await rig.saved()).values.door).toEqual([1, 1, 1, ...gap(120), 0, 0]);
  });
});

describe('a threshold start', () => {
  const threshold = { kind: 'threshold', measurementId: 'force', level: 5, preTriggerSeconds: 0.2 } as const;

  test.each([
    ['rising', [9, 8, 1, 2, NaN, 5, 6, 7, 8], [2, NaN, 5, 6, 7]],
    ['falling', [1, 2, 9, 8, 7, 4, 3, 2, 1], [8, 7, 4, 3, 2]],
  ] as const)('waits for a %s crossing, and keeps what came just before', async (direction, sent, kept) => {
    const [force, ahead] = [scriptedSensor('force'), scriptedSensor('ahead')];
    const rig = await recordingRig([force, ahead], {
      rateHz: 10,
      start: { ...threshold, direction },
      stop: { kind: 'count', samples: 3 },
    });
    ahead.send(ramp(20));
    force.send(sent.slice(0, 5));
    await pass(500);
    expect(rig.state()).toMatchObject({ recording: { phase: 'armed' }, workspace: { runs: [] } });
    force.send(sent.slice(5));
    await settle();
    expect((await rig.saved()).values).toEqual({ force: kept, ahead: [3, 4, 5, 6, 7] });
    expect(rig.state().recording.phase).toBe('idle');
  });

  test('that is cancelled leaves no run and uses no number', async () => {
    const rig = await recordingRig([scriptedSensor('force')], { start: { ...threshold, direction: 'rising' } });
    await rig.act(experimentsActions.deleteRequested(rig));
    expect(rig.toast()).toBe('storage.stillRecording');
    await rig.stop();
    expect(await rig.vault.open(rig.experimentId)).toMatchObject({ runs: [], experiment: { nextRunNumber: 1 } });
    expect([rig.state().recording.phase, rig.ports.awake.on]).toEqual(['idle', false]);
  });
});

test.each([
  ['a sensor that keeps up', 300, ramp(200)],
  ['a sensor that falls silent', 50, [...ramp(50), ...gap(150)]],
])('a timed stop gives the exact length with %s', async (_case, sent, expected) => {
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor], { stop: { kind: 'timed', seconds: 2 } });
  sensor.send(ramp(sent));
  await pass(5000);
  expect((await rig.saved()).values.force).toEqual(expected);
  expect([rig.state().recording.phase, rig.recorder.elapsedSeconds()]).toEqual(['idle', 2]);
});

test('a dropout is a gap, and a lost sensor ends the run with its message', async () => {
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor], { rateHz: 10 });
  sensor.send([1, 2]);
  sensor.index += 2;
  sensor.send([3]);
  sensor.emit({ type: 'dropped' });
  await pass(3000);
  expect([rig.state().recording.dropouts.length, rig.hub.latest('force')]).toEqual([1, NaN]);
  sensor.begin();
  sensor.emit({ type: 'restored' });
  sensor.send([4]);
  sensor.emit({ type: 'lost', reason: { key: 'gone' } });
  await settle();
  expect((await rig.saved()).values.force).toEqual([1, 2, NaN, NaN, 3, ...gap(25), 4]);
  expect(rig.state().recording).toMatchObject({
    phase: 'idle',
    dropouts: [],
    notice: { key: 'recording.disconnected' },
  });

  await rig.start();
  expect(rig.toast()).toBe('recording.notConnected');
  rig.hub.attach(scriptedSensor('force'));
  await rig.start();
  expect(rig.state().workspace.runs).toMatchObject([{ state: 'stopped' }, { state: 'recording', number: 2 }]);
});

test('a sensor that refuses to start leaves no run, and says why', async () => {
  const sensor = scriptedSensor('force');
  sensor.start = () => Promise.reject(new Fault('refused'));
  const rig = await recordingRig([sensor]);
  expect(rig.state()).toMatchObject({
    recording: { phase: 'idle', notice: { key: 'refused' } },
    workspace: { runs: [] },
  });
});

test('recording goes on undisturbed while another experiment is open', async () => {
  const sensor = scriptedSensor('force');
  const rig = await recordingRig([sensor]);
  sensor.send([1]);
  await rig.prepare([]);
  rig.hub.observe(['force'], 5);
  sensor.send([2]);
  await rig.start();
  expect([rig.toast(), rig.state().workspace.runs, sensor.rateHz]).toEqual(['recording.busy', [], 100]);
  await rig.open(rig.experimentId);
  sensor.send([3]);
  expect(rig.bank.peek(rig.state().workspace.loadedRunIds[0])?.get('force')?.length).toBe(3);
  await rig.stop();
  expect((await rig.saved()).values.force).toEqual([1, 2, 3]);
  expect(sensor.rateHz).toBe(5);
});

test('a run that starts is on show by the time the screens render, and is let go once hidden', async () => {
  const sensor = scriptedSensor('force');
  const rig = newRig();
  await rig.prepare([sensor]);
  const unloaded = new Set<number>();
  const render = ({ runs, loadedRunIds } = rig.state().workspace) => unloaded.add(runs.length - loadedRunIds.length);
  const stop = rig.store.subscribe(() => Promise.resolve(undefined).then(render));
  await rig.start();
  sensor.send([1]);
  await rig.stop();
  stop();
  expect([...unloaded]).toEqual([0]);

  const [{ id }] = rig.state().workspace.runs;
  await rig.act(workspaceActions.runToggled(id));
  expect(rig.bank.peek(id)).toBeUndefined();
});
