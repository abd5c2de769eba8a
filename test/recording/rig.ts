import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { Emitter } from '../../App/Models/Emitter';
import { inputFor, type Setup } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import type { Measurement } from '../../App/Models/Measurement';
import type { StoragePort } from '../../App/Platform/Storage/StoragePort';
import { experimentsSaga } from '../../App/Sagas/ExperimentsSaga';
import { recordingSaga } from '../../App/Sagas/RecordingSaga';
import { workspaceSaga } from '../../App/Sagas/WorkspaceSaga';
import type { Pacing, SampleSink, Sensor, SensorEvent } from '../../App/Sensors/Sensor';
import { createHub } from '../../App/Services/Hub';
import { createRecorder } from '../../App/Services/Recorder';
import { experimentsSlice } from '../../App/Stores/Experiments/Slice';
import { recordingActions, recordingSlice } from '../../App/Stores/Recording/Slice';
import { uiSlice } from '../../App/Stores/Ui/Slice';
import { workspaceActions, workspaceSlice } from '../../App/Stores/Workspace/Slice';
import { fakeAwake } from '../fakes/awake';
import { fakeBackground } from '../fakes/background';
import { fakeClock } from '../fakes/clock';
import { fakeMicrophone } from '../fakes/microphone';
import { fakeMotion } from '../fakes/motion';
import { fakePermissions } from '../fakes/permissions';
import { fakeStorage } from '../fakes/storage';
import { openVault, storedColumns } from '../storage/contents';

// IndexedDB's stand-in needs the real setImmediate.
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => void jest.useRealTimers());

export async function settle(turns = 1) {
  for (let turn = 0; turn < turns; turn++) await new Promise(resolve => setImmediate(resolve));
}

export async function pass(ms: number, stepMs = 100) {
  for (let left = ms; left > 0; left -= stepMs) {
    jest.advanceTimersByTime(Math.min(stepMs, left));
    await settle();
  }
}

/** A wireless sensor with one measurement, named `id`, whose stream the test writes. */
export function scriptedSensor(id: string, facts: Partial<Measurement> = {}, pacing?: Pacing) {
  const events = new Emitter<SensorEvent>();
  const deviceId = id.padEnd(6, '0').toUpperCase();
  const limits = { minValid: -1e9, maxValid: 1e9, maxRateHz: 1000 };
  const sensor = {
    device: { id: deviceId, model: 'Dynamometer', transport: 'ble' as const, lastConnected: '' },
    measurements: [{ id, deviceId, name: 'Force', unit: 'N', quantity: 'force' as const, ...limits, ...facts }],
    sink: null as SampleSink | null,
    rateHz: 0,
    index: 0,
    listen: events.listen,
    emit: events.emit,
    begin() {
      sensor.index = 0;
      sensor.sink?.begin(id, pacing ?? { kind: 'periodic', periodMs: 1000 / sensor.rateHz });
    },
    async start(_ids: readonly string[], rateHz: number, sink: SampleSink) {
      Object.assign(sensor, { sink, rateHz });
      sensor.begin();
    },
    async stop() {
      sensor.sink = null;
    },
    disconnect: async () => undefined,
    send(values: ArrayLike<number>) {
      sensor.sink?.batch(id, sensor.index, values);
      sensor.index += values.length;
    },
    report: (value: number) => sensor.sink?.reading(id, Date.now(), value),
  };
  return sensor;
}

/** The recording core with its slices and sagas, and no screens. */
export function newRig(storage: StoragePort = fakeStorage()) {
  const ports = {
    storage,
    clock: fakeClock(),
    awake: fakeAwake(),
    background: fakeBackground(),
    microphone: fakeMicrophone(),
    motion: fakeMotion(),
    permissions: fakePermissions(),
  };
  const { vault, bank } = openVault(storage);
  const hub = createHub({ ports });
  const services = {
    ports,
    vault,
    bank,
    hub,
    recorder: createRecorder({ ports, bank, hub }),
    media: { sweep: jest.fn() },
  };
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: {
      workspace: workspaceSlice.reducer,
      recording: recordingSlice.reducer,
      experiments: experimentsSlice.reducer,
      ui: uiSlice.reducer,
    },
    middleware: defaults => defaults({ serializableCheck: false, immutableCheck: false }).concat(sagas),
  });
  for (const saga of [workspaceSaga, recordingSaga, experimentsSaga]) sagas.run(saga, services as never);

  const rig = {
    ...services,
    state: store.getState,
    async act(...actions: UnknownAction[]) {
      actions.forEach(action => store.dispatch(action));
      await settle(storage.tabs ? 100 : 1);
    },
    start: () => rig.act(recordingActions.startRequested()),
    stop: () => rig.act(recordingActions.stopRequested()),
    open: (experimentId: string) => rig.act(workspaceActions.openRequested({ experimentId })),
    toast: () => store.getState().ui.toast?.phrase.key,
    /** Opens a new, stored experiment that uses every measurement of these sensors. */
    async prepare(sensors: Sensor[], setup: Partial<Setup> = {}) {
      const experimentId = newId();
      sensors.forEach(hub.attach);
      await rig.act(workspaceActions.openRequested({ experimentId, draftTitle: 'Lab' }));
      const inputs = sensors.flatMap(sensor => sensor.measurements.map(inputFor));
      const edit = { inputs, setup: { ...store.getState().workspace.experiment!.setup, ...setup } };
      await rig.act(workspaceActions.edited(edit), workspaceActions.draftKept());
      return experimentId;
    },
    /** The open experiment's last run, as a later launch would read it. */
    async saved() {
      const relaunched = openVault(storage).vault;
      const run = (await relaunched.open(store.getState().workspace.experiment!.id))!.runs.at(-1)!;
      return { run, values: await storedColumns(relaunched, run) };
    },
  };
  return rig;
}

export async function recordingRig(sensors: Sensor[], setup: Partial<Setup> = {}, storage?: StoragePort) {
  const rig = newRig(storage);
  const experimentId = await rig.prepare(sensors, setup);
  await rig.start();
  return { ...rig, experimentId };
}
