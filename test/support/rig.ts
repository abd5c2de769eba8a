import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { inputFor, type Setup } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import type { StoragePort } from '../../App/Platform/Storage/StoragePort';
import { experimentsSaga } from '../../App/Sagas/ExperimentsSaga';
import { recordingSaga } from '../../App/Sagas/RecordingSaga';
import { workspaceSaga } from '../../App/Sagas/WorkspaceSaga';
import type { Sensor } from '../../App/Sensors/Sensor';
import { createServices } from '../../App/Services/Services';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { REDUCERS } from '../../App/Stores/Reducers';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakePorts } from '../fakes/ports';
import { openVault, storedColumns } from '../storage/contents';
import { settle } from './time';

export const RECORDING_SAGAS = [workspaceSaga, recordingSaga, experimentsSaga];

/** The app's services and store on fake ports and a fake clock, with some of its sagas and no screens. */
export function newRig({
  storage: given,
  sagas = RECORDING_SAGAS,
}: { storage?: StoragePort; sagas?: typeof RECORDING_SAGAS } = {}) {
  const ports = { ...fakePorts(), ...(given && { storage: given }) };
  const { storage } = ports;
  const services = createServices(ports);
  const { vault, bank, hub, recorder } = services;
  const effects = createSagaMiddleware();
  const store = configureStore({
    reducer: REDUCERS,
    middleware: defaults => defaults({ serializableCheck: false, immutableCheck: false }).concat(effects),
  });
  for (const saga of sagas) effects.run(saga, services);

  const rig = {
    ports,
    services,
    store,
    vault,
    bank,
    hub,
    recorder,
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
  const rig = newRig({ storage });
  const experimentId = await rig.prepare(sensors, setup);
  await rig.start();
  return { ...rig, experimentId };
}
