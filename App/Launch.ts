import { createNavigationContainerRef } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import createSagaMiddleware from 'redux-saga';

import { applyMove, type Router } from './Containers/Root/Moves';
import type { RouteParams } from './Models/Route';
import type { Ports } from './Platform/Ports';
import { everySaga } from './Sagas';
import { navigationSaga } from './Sagas/NavigationSaga';
import { createServices, type Services } from './Services/Services';
import type { RootState } from './Stores/Reducers';
import { openStore } from './Stores/Store';

/** Everything that outlives the screens. */
export interface Kymo {
  services: Services;
  store: Store<RootState>;
  queries: QueryClient;
  router: Router;
}

export function launch(ports: Ports): Kymo {
  const services = createServices(ports);
  // This need not wait for the settings. Home's list tries again, and explains a failure.
  services.vault.ready().catch(() => undefined);
  const router = createNavigationContainerRef<RouteParams>();
  const sagas = createSagaMiddleware();
  const store = openStore(ports.preferences, sagas, () => {
    sagas.run(navigationSaga, move => applyMove(router, move));
    sagas.run(everySaga, services);
  });
  // Nothing is fetched unless the user asks, and a school's server may answer with no internet.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false, refetchOnReconnect: false },
    },
  });
  return { services, store, queries, router };
}
