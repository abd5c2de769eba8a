import { CommonActions, StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RouteParams } from '../../Models/Route';
import type { Move } from '../../Stores/Ui/Slice';

export type Router = NavigationContainerRefWithCurrent<RouteParams>;

export function applyMove(router: Router, move: Move): void {
  if (!router.isReady()) return;
  if (move.how === 'back') {
    if (router.canGoBack()) router.goBack();
    return;
  }
  const { name, params } = move.to;
  if (name === 'Home') router.dispatch(StackActions.popTo('Home'));
  else if (move.how === 'open') router.dispatch(CommonActions.navigate(name, params));
  // The stack keeps its key, or a browser's history would keep the screens that are gone.
  else
    router.dispatch(state =>
      CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] as never }),
    );
}
