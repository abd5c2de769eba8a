import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { cloudSaga } from '../../App/Sagas/CloudSaga';
import { importSaga } from '../../App/Sagas/ImportSaga';
import { createApi } from '../../App/Services/Api';
import type { Services } from '../../App/Services/Services';
import { cloudActions, cloudSlice } from '../../App/Stores/Cloud/Slice';
import { exportActions, exportSlice } from '../../App/Stores/Export/Slice';
import { importSlice } from '../../App/Stores/Import/Slice';
import { fakeKeychain } from '../fakes/keychain';
import { fakeOrigin } from '../fakes/origin';
import { eventually, startTestServer, type TestServer } from '../support/server';
import { newDevice } from './device';
import { contentsOf, storeFullExperiment } from './fullExperiment';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function signedInDevice({ email, password }: { email: string; password: string }) {
  const device = newDevice();
  const api = createApi({ ports: { keychain: fakeKeychain(), origin: fakeOrigin(server.address) } });
  await api.signIn({ email, password });
  const sagas = createSagaMiddleware();
  const reducer = { cloud: cloudSlice.reducer, export: exportSlice.reducer, import: importSlice.reducer };
  const { dispatch, getState } = configureStore({ reducer, middleware: usual => usual().concat(sagas) });
  for (const saga of [cloudSaga, importSaga]) sagas.run(saga, { ...device, api } as unknown as Services);
  return {
    ...device,
    api,
    dispatch,
    getState,
    save: (experimentId: string) => dispatch(cloudActions.saveRequested({ experimentId, title: 'Swing' })),
    saved: () => eventually(() => getState().export.job === null),
    versions: async () => (await api.listFiles()).map(file => file.version).sort(),
    async openFirst() {
      dispatch(cloudActions.openRequested((await api.listFiles())[0]));
      return eventually(() => Object.keys(getState().cloud.copies)[0]);
    },
  };
}

/** The tablet saves an experiment. The laptop opens it and saves over it. Then the tablet saves again. */
async function conflict() {
  const account = await server.newAccount();
  const [tablet, laptop] = [await signedInDevice(account), await signedInDevice(account)];
  const id = await storeFullExperiment(tablet);
  tablet.save(id);
  await tablet.saved();
  const copy = await laptop.openFirst();
  expect(await contentsOf(laptop, copy)).toEqual(await contentsOf(tablet, id));
  laptop.save(copy);
  await laptop.saved();
  tablet.save(id);
  await eventually(() => tablet.getState().export.conflict);
  return tablet;
}

test.each([
  ['Cancel', exportActions.ended(), [2]],
  ['Keep both', exportActions.conflictResolved('keepBoth'), [1, 2]],
  ['Replace', exportActions.conflictResolved('replace'), [3]],
])('a save over a newer copy asks first: %s', async (_answer, action, versions) => {
  const tablet = await conflict();
  expect(await tablet.versions()).toEqual([2]);
  tablet.dispatch(action);
  await tablet.saved();
  expect(await tablet.versions()).toEqual(versions);
});

test('a file keeps its new name when saved again, is hidden from other accounts, and is made anew once deleted', async () => {
  const device = await signedInDevice(await server.newAccount());
  const experimentId = await storeFullExperiment(device);
  device.save(experimentId);
  const { id } = await eventually(() => device.getState().cloud.files?.[0]);
  device.dispatch(cloudActions.renameRequested({ id, name: 'Group 4' }));
  await eventually(() => device.getState().cloud.files?.[0].name === 'Group 4');
  device.save(experimentId);
  await device.saved();
  expect(await device.api.listFiles()).toMatchObject([{ name: 'Group 4', version: 2 }]);
  expect(await (await signedInDevice(await server.newAccount())).versions()).toEqual([]);

  device.dispatch(cloudActions.deleteRequested({ id }));
  await eventually(() => device.getState().cloud.files?.length === 0);
  device.save(experimentId);
  await device.saved();
  expect(await device.api.listFiles()).toMatchObject([{ name: 'Swing', version: 1 }]);
});

test('an upload that fails keeps its file for Retry', async () => {
  const device = await signedInDevice(await server.newAccount());
  const write = jest.spyOn(device.ports.documents, 'write');
  await server.stop();
  device.save(await storeFullExperiment(device));
  expect(await eventually(() => device.getState().export.job?.failure)).toMatchObject({
    key: 'serverErrors.unreachable',
  });
  await server.restart();
  device.dispatch(exportActions.retried());
  await device.saved();
  expect(await device.versions()).toEqual([1]);
  expect(write).toHaveBeenCalledTimes(1);
});
