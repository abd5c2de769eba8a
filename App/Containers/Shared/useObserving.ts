import { useEffect } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { recordingActions } from '../../Stores/Recording/Slice';

/** Keeps the open experiment's sensors streaming, for live readings and overload, while the caller is mounted. */
export function useObserving(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(recordingActions.viewerJoined());
    return () => {
      dispatch(recordingActions.viewerLeft());
    };
  }, [dispatch]);
}
