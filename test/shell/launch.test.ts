import createSagaMiddleware, { END } from 'redux-saga';

import { newId } from '../../App/Models/Id';
import { restarting } from '../../App/Sagas/Guard';
import { recordingSaga } from '../../App/Sagas/RecordingSaga';
import { workspaceSaga } from '../../App/Sagas/WorkspaceSaga';
import { createServices } from '../../App/Services/Services';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { sensorsActions } from '../../App/Stores/Sensors/Slice';
import { settingsActions } from '../../App/Stores/Settings/Slice';
import { openStore } from '../../App/Stores/Store';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakePorts } from '../fakes/ports';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function openTab(ports = fakePorts()) {
  const services = createServices(ports);
  const sagas = createSagaMiddleware();
  const store = openStore(ports.preferences, sagas, () =>
    [workspaceSaga, recordingSaga].map(saga => sagas.run(restarting(saga), services)),
  );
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
