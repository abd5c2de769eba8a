import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { recordingActions } from '../../Stores/Recording/Slice';

/** Keeps the open experiment's sensors streaming, for live readings and overload, while the caller's screen is in front. */
export function useObserving(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(recordingActions.viewerJoined());
      return () => {
        dispatch(recordingActions.viewerLeft());
      };
    }, [dispatch]),
  );
}
