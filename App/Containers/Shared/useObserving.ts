import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { recordingActions } from '../../Stores/Recording/Slice';

/** Keeps the open experiment's sensors streaming, for live readings and overload, while the caller's screen is in front. */
export function useObserving(): void {
  const dispatch = useAppDispatch();
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return undefined;
    dispatch(recordingActions.viewerJoined());
    return () => void dispatch(recordingActions.viewerLeft());
  }, [dispatch, inFront]);
}
