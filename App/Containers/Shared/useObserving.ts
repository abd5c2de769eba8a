import { useCallback } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { recordingActions } from '../../Stores/Recording/Slice';
import { useWhileInFront } from './useWhileInFront';

/** Keeps the open experiment's sensors streaming, for live readings and overload, while the caller's screen is in front. */
export function useObserving(): void {
  const dispatch = useAppDispatch();
  useWhileInFront(
    useCallback(() => {
      dispatch(recordingActions.viewerJoined());
      return () => void dispatch(recordingActions.viewerLeft());
    }, [dispatch]),
  );
}
