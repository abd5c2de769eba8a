import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { mainRouteOf } from '../../Models/Route';
import { uiActions } from '../../Stores/Ui/Slice';

/** Gives the function that shows an experiment's main screen, going back to it if it is further down the stack. */
export function useReturnTo(experimentId: string): () => void {
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const route = useAppSelector(({ experiments }) =>
    mainRouteOf(experiments.recent?.find(({ id }) => id === experimentId) ?? {}),
  );
  return () => {
    // One experiment is open at a time. Another's screens are left, not covered, so that they ask about unsaved work.
    const leavesAnother = routes
      .getState()
      .routes.some(({ params }) => params && 'experimentId' in params && params.experimentId !== experimentId);
    if (leavesAnother) dispatch(uiActions.moved({ how: 'restart', to: { name: route, params: { experimentId } } }));
    else routes.navigate(route, { experimentId }, { pop: true });
  };
}
