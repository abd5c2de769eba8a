import type { Dispatch } from '@reduxjs/toolkit';
import { startTransition, useEffect, useEffectEvent, useReducer } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from './Reducers';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For what may trail a change by a frame. It renders in slices, after the tap's answer, and lets sensor readings through. */
export function useLateSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const value = select(store.getState());
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const check = useEffectEvent(() => select(store.getState()) !== value && startTransition(renderAgain));
  useEffect(() => {
    check();
    return store.subscribe(() => check());
  }, [store, value]);
  return value;
}
