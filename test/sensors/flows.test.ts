import type { UnknownAction } from '@reduxjs/toolkit';

import { newExperiment, type Experiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { sensorsSaga } from '../../App/Sagas/SensorsSaga';
import { withAdjustment } from '../../App/Signal/Binding';
import { convert } from '../../App/Signal/Units';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { sensorsActions } from '../../App/Stores/Sensors/Slice';
import { settingsActions } from '../../App/Stores/Settings/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { catalogueProbe, handDynamometer, KymoDevice } from '../../dev/radio/KymoDevice';
import type { Peripheral } from '../../dev/radio/Peripheral';
import { uartBoard } from '../../dev/radio/StreamingBoards';
import { newRig } from '../support/rig';
import { pass } from '../support/time';

/** The sensors' sagas and services, with an experiment open and no screens. */
function newApp() {
  const { ports, hub, store } = newRig({ sagas: [sensorsSaga] });
  const app = {
    ...ports,
    hub,
    state: store.getState,
    sensors: () => store.getState().sensors,
    inputs: () => store.getState().workspace.experiment!.inputs,
    act: (action: UnknownAction, ms = 0) => (store.dispatch(action), pass(ms)),
    open: (experiment: Experiment = newExperiment(newId(), 'Lab', new Date())) =>
      store.dispatch(workspaceActions.opened({ experiment, runs: [], fits: [], draft: false })),
    async pick<Device extends Peripheral>(device: Device) {
      ports.bluetooth.add(device);
      await app.act(sensorsActions.searchStarted(), 25);
      await app.act(sensorsActions.connectRequested(device.advertisement.address), 1500);
      return device;
    },
  };
  app.open();
  return app;
}

test('Bluetooth is not asked for before a search, and a denial leaves the built-in sensors working', async () => {
  const app = newApp();
  app.permissions.answers.bluetooth = 'denied';
  expect(app.permissions.asked).toEqual([]);
  await app.act(sensorsActions.searchStarted(), 25);
  await app.act(sensorsActions.connectRequested('SOUNDL'));
  expect([app.sensors().radio, app.inputs()]).toMatchObject(['denied', [{ name: 'Sound level' }]]);
});

test('the scan ends with the search', async () => {
  const app = newApp();
  await app.act(sensorsActions.searchStarted(), 500);
  await app.act(sensorsActions.searchStopped(), 25);
  expect(jest.getTimerCount()).toBe(0);
});

test('a lost sensor is taken up again by itself, and is given up after five minutes', async () => {
  const app = newApp();
  const device = await app.pick(handDynamometer());
  const { address } = device.advertisement;
  await app.act(sensorsActions.searchStopped());
  device.setInRange(false);
  await pass(30_000);
  expect([app.sensors().links[address], app.sensors().connected]).toEqual(['lost', []]);
  device.setInRange(true);
  await pass(1500);
  expect(app.hub.find(app.inputs()[0].boundTo!)).toBeDefined();

  device.setInRange(false);
  await pass(306_000);
  expect([app.sensors().links, app.sensors().failures[address], jest.getTimerCount()]).toEqual([
    {},
    { key: 'sensorLink.lost' },
    0,
  ]);
});

test('an attempt that is cancelled does not connect later', async () => {
  const app = newApp();
  const device = app.bluetooth.add(handDynamometer());
  const { address } = device.advertisement;
  await app.act(sensorsActions.searchStarted(), 25);
  device.setInRange(false);
  await app.act(sensorsActions.connectRequested(address), 1000);
  await app.act(sensorsActions.disconnectRequested(address));
  device.setInRange(true);
  await pass(1000);
  expect([device.connected, app.sensors().links, app.sensors().failures]).toEqual([false, {}, {}]);
});

test('disconnecting frees the sensor, and one action reconnects all that a reopened experiment used', async () => {
  const app = newApp();
  const device = await app.pick(handDynamometer());
  await app.act(sensorsActions.connectRequested('SOUNDL'));
  const saved = app.state().workspace.experiment!;
  for (const { address } of app.sensors().connected) await app.act(sensorsActions.disconnectRequested(address), 25);
  expect([device.connected, app.hub.sensors(), app.inputs()]).toEqual([false, [], []]);

  await app.act(sensorsActions.searchStopped());
  app.open(saved);
  await app.act(sensorsActions.reconnectRequested(), 25);
  expect(app.inputs().map(({ boundTo }) => app.hub.find(boundTo!)?.measurement.name)).toEqual([
    'Grip force',
    'Sound level',
  ]);
});

test.each([
  ['granted', ['Sound level']],
  ['denied', []],
] as const)('with the microphone %s, a reopened experiment connects %j by itself', async (answer, models) => {
  const app = newApp();
  await app.pick(handDynamometer());
  await app.act(sensorsActions.connectRequested('SOUNDL'));
  const saved = app.state().workspace.experiment!;
  for (const { address } of app.sensors().connected) await app.act(sensorsActions.disconnectRequested(address), 25);

  app.permissions.answers.microphone = answer;
  app.open(saved);
  await pass(25);
  expect(app.sensors().connected.map(({ device }) => device.model)).toEqual(models);
  expect(app.sensors().failures).toEqual({});
});

test('an activity is bound, as it opens, to a sensor that is already connected', async () => {
  const app = newApp();
  await app.pick(handDynamometer());
  const [{ boundTo }] = app.inputs();
  const pull = {
    id: 'pull',
    name: 'Pull',
    unit: 'kgf',
    quantity: 'force' as const,
    boundTo: null,
    zero: 0,
    reversed: false,
  };
  app.open({ ...newExperiment(newId(), 'Lab', new Date()), labActivityId: newId(), inputs: [pull] });
  expect(app.inputs()).toEqual([{ ...pull, boundTo }]);
});

test('two sensors with the same ID are kept apart', async () => {
  const app = newApp();
  await app.pick(handDynamometer());
  await app.pick(handDynamometer());
  expect([app.hub.sensors().length, new Set(app.inputs().map(input => input.boundTo)).size]).toEqual([2, 2]);
});

test('probes are selected and dropped as they are plugged while picking, and keep their column afterwards', async () => {
  const app = newApp();
  const unit = await app.pick(new KymoDevice({ model: 'Link', id: 'A1B2C3', ports: 2 }));
  const plug = (port: number, kind?: string) => (unit.plug(port, kind ? catalogueProbe(kind) : undefined), pass(0));
  await plug(1, 'force');
  await plug(1, 'ph');
  const [input] = app.inputs();
  expect(app.inputs()).toMatchObject([{ name: 'pH' }]);

  await app.act(sensorsActions.searchStopped());
  await plug(1, 'force');
  await plug(2, 'ph');
  expect(app.inputs()).toEqual([{ ...input, boundTo: app.sensors().connected[0].measurements[1].id }]);
});

test('labelling a bare channel renames its column, and the label is there at the next connection', async () => {
  const app = newApp();
  const { address } = (await app.pick(uartBoard('ESP32', 50, () => '20\n'))).advertisement;
  const bareId = app.sensors().connected[0].measurements[0].bareId!;
  for (const name of ['Bath', 'Beaker']) {
    await app.act(sensorsActions.labelled({ bareId, label: { name, unit: '°C' } }));
    expect(app.inputs()).toMatchObject([{ name, quantity: 'temperature' }]);
  }
  await app.act(sensorsActions.disconnectRequested(address), 25);
  await app.act(sensorsActions.connectRequested(address), 1500);
  expect(app.inputs()).toMatchObject([{ name: 'Beaker' }]);
});

test('a zero is taken after calibration, and is refused during a run or with no reading', async () => {
  const app = newApp();
  const device = await app.pick(handDynamometer(() => 5));
  const [{ id }] = app.inputs();
  const calibration = { slope: 2, intercept: 1, madeAt: new Date().toISOString() };
  await app.act(sensorsActions.calibrated({ measurementId: id, calibration }));
  await app.act(sensorsActions.zeroRequested(id), 500);
  expect(app.inputs()[0].zero).toBe(11);

  device.silent = true;
  await app.act(sensorsActions.zeroRequested(id), 3500);
  expect(app.state().ui.toast?.phrase.key).toBe('calibration.noReading');
  await app.act(recordingActions.starting({ experimentId: app.state().workspace.experiment!.id }));
  await app.act(sensorsActions.zeroRequested(id));
  expect([app.state().ui.toast?.phrase.key, app.inputs()[0].zero]).toEqual(['calibration.recording', 11]);
});

test.each([
  ['°C', false],
  ['K', false],
  ['°F', true],
])('a thermometer that is zeroed in %s reads 0 in it', async (unit, reversed) => {
  const app = newApp();
  const device = new KymoDevice({ model: 'Link', id: 'A1B2C3', ports: 1 });
  device.plug(
    1,
    catalogueProbe('temperature', () => 21),
  );
  await app.pick(device);
  const [{ id, boundTo }] = app.inputs();
  await app.act(settingsActions.unitChosen({ quantity: 'temperature', unit }));
  await app.act(workspaceActions.edited(withAdjustment(app.state().workspace.experiment!, id, { reversed })));
  app.hub.observe([boundTo!], 10);
  await app.act(sensorsActions.zeroRequested(id), 2000);
  expect(convert(app.hub.reading(app.inputs()[0]), '°C', unit)).toBeCloseTo(0, 6);
});
