import createSagaMiddleware, { END } from 'redux-saga';

import { librarySaga } from '../../App/Sagas/LibrarySaga';
import { recordingSaga } from '../../App/Sagas/RecordingSaga';
import { sensorsSaga } from '../../App/Sagas/SensorsSaga';
import { workspaceSaga } from '../../App/Sagas/WorkspaceSaga';
import { createServices } from '../../App/Services/Services';
import { openStore } from '../../App/Stores/Store';
import { fakePorts } from '../fakes/ports';

/** The app without its screens. */
export async function startHeadless(ports = fakePorts()) {
  const services = createServices(ports);
  const sagas = createSagaMiddleware();
  let rehydrated = () => {};
  const store = openStore(ports.preferences, sagas, () => rehydrated());
  await new Promise<void>(resolve => (rehydrated = resolve));
  for (const saga of [librarySaga, workspaceSaga, sensorsSaga, recordingSaga]) sagas.run(saga, services);
  return { ports, services, store, stop: () => store.dispatch(END) };
}
