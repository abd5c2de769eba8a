import { useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { mainRouteOf } from '../../Models/Route';

/** Gives the function that shows an experiment's main screen, going back to it if it is further down the stack. */
export function useReturnTo(experimentId: string): () => void {
  const routes = useRoutes();
  const route = useAppSelector(({ experiments }) =>
    mainRouteOf(experiments.recent?.find(({ id }) => id === experimentId) ?? {}),
  );
  return () => routes.navigate(route, { experimentId }, { pop: true });
}
