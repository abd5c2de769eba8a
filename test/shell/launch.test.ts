import createSagaMiddleware, { END } from 'redux-saga';

import { newId } from '../../App/Models/Id';
import { everySaga } from '../../App/Sagas';
import { createServices } from '../../App/Services/Services';
import { analysisActions } from '../../App/Stores/Analysis/Slice';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { sensorsActions } from '../../App/Stores/Sensors/Slice';
import { settingsActions } from '../../App/Stores/Settings/Slice';
import { openStore } from '../../App/Stores/Store';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakePorts } from '../fakes/ports';
import { storeRamps } from '../storage/contents';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function openTab(ports = fakePorts()) {
  const services = createServices(ports);
  const sagas = createSagaMiddleware();
  const store = openStore(ports.preferences, sagas, () => sagas.run(everySaga, services));
  async function act(...actions) {
    actions.forEach(action => store.dispatch(action));
    await jest.advanceTimersByTimeAsync(50);
  }
  await act();
  return { ...store, ports, services, act };
}

test("two tabs never undo each other's calibrations and settings", async () => {
  const first = await openTab();
  const line = { slope: 2, intercept: 1, madeAt: new Date().toISOString() };
  const calibrated = (measurementId, calibration) => sensorsActions.calibrated({ measurementId, calibration });
  await first.act(calibrated('old', line));
  const second = await openTab(first.ports);

  await first.act(calibrated('ph', line), calibrated('old', null), settingsActions.rateChosen({ slow: 5 }));
  await second.act(calibrated('force', line), settingsActions.unitChosen({ quantity: 'temperature', unit: 'K' }));
  const { sensors, settings } = (await openTab(first.ports)).getState();
  expect(sensors.calibrations).toEqual({ ph: line, force: line });
  expect(settings).toMatchObject({ rates: { slow: 5 }, units: { temperature: 'K' } });
});

test('a fault in a saga is shown, and its topic goes on answering', async () => {
  const tab = await openTab();
  jest.spyOn(tab.services.hub, 'observe').mockImplementation(() => {
    throw new Error('Unforeseen');
  });
  await tab.act(workspaceActions.openRequested({ experimentId: newId(), draftTitle: 'Lab' }));
  await tab.act(recordingActions.viewerJoined(), recordingActions.viewerLeft());
  expect(tab.getState().ui.toast?.phrase.values).toEqual({ cause: 'Unforeseen' });
  await tab.act(recordingActions.startRequested());
  expect(tab.getState().recording.notice).toEqual({ key: 'recording.notConnected' });
  await tab.act({ ...END });
});

test("a saved fit follows a formula that a session's host or another tab changes", async () => {
  const tab = await openTab();
  const { vault } = tab.services;
  const { experiment, runs } = await storeRamps(vault, [100]);
  const inputs = [{ symbol: 'F', columnId: 'force', unit: 'N' }];
  const formulas = expression => ({
    formulas: [{ id: 'f', name: 'f', unit: 'N', quantity: 'force', expression, inputs }],
  });
  await vault.edit(experiment.id, formulas('2 * F'));
  await tab.act(workspaceActions.openRequested({ experimentId: experiment.id }));
  await tab.act(
    analysisActions.fitRequested({ runId: runs[0].id, measurementId: 'f', xId: null, type: 'linear', range: null }),
  );
  await vault.edit(experiment.id, formulas('3 * F'));
  await tab.act();
  expect(tab.getState().workspace.fits.find(fit => fit.measurementId === 'f').params[0]).toBeCloseTo(300);
});
