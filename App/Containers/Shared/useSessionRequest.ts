import { useEffect } from 'react';
import { usePhrase } from '../../Helpers/usePhrase';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { sessionActions } from '../../Stores/Session/Slice';

/** How a screen's request to start, join or end a session is going. Its refusal goes with the screen. */
export function useSessionRequest(): { busy: boolean; error?: string } {
  const say = usePhrase();
  const dispatch = useAppDispatch();
  const { busy, refusal } = useAppSelector(state => state.session);
  useEffect(() => () => void dispatch(sessionActions.refusalSeen()), [dispatch]);
  return { busy, error: refusal ? say(refusal) : undefined };
}
