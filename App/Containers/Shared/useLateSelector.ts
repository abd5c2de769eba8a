import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { subscribeLate } from '../../Helpers/AfterPaint';
import type { RootState } from '../../Stores/Reducers';

/** For what may trail a tap's answer by a frame. */
export function useLateSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const subscribe = useCallback((hear: () => void) => subscribeLate(store, hear), [store]);
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
