import { useEffect } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { recordingActions } from '../../Stores/Recording/Slice';
import { useInFront } from './InFront';

/** Keeps the open experiment's sensors streaming, for live readings and overload, while the caller's screen is in front. */
export function useObserving(): void {
  const dispatch = useAppDispatch();
  const inFront = useInFront();
  useEffect(() => {
    if (!inFront) return undefined;
    dispatch(recordingActions.viewerJoined());
    return () => void dispatch(recordingActions.viewerLeft());
  }, [dispatch, inFront]);
}
