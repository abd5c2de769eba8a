import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { LiveSession } from '../../Models/Session';

interface SessionState {
  /** It stays after its end, until the user has been told. */
  current: LiveSession | null;
  /** A session is being started, joined or ended. */
  busy: boolean;
  refusal: Phrase | null;
}

const initialState: SessionState = { current: null, busy: false, refusal: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed(state, { payload }: PayloadAction<LiveSession>): void {
      state.current = payload;
    },
    endingSeen(state): void {
      if (state.current?.ending) state.current = null;
    },
    /** The switch stays as it was set until the server's answer comes. */
    lockRequested(state, { payload }: PayloadAction<boolean>): void {
      if (state.current) state.current.locked = payload;
    },
    requestBegan(state): void {
      state.busy = true;
      state.refusal = null;
    },
    requestEnded(state, { payload }: PayloadAction<Phrase | null>): void {
      state.busy = false;
      state.refusal = payload;
    },
    refusalSeen(state): void {
      state.refusal = null;
    },
  },
});

export const sessionActions = {
  ...sessionSlice.actions,
  hostRequested: createAction<{ experimentId: string }>('session/hostRequested'),
  joinRequested: createAction<{ code: string; name: string }>('session/joinRequested'),
  /** Closes the session as its host, or leaves it as a guest. */
  endRequested: createAction('session/endRequested'),
  removalRequested: createAction<{ participantId: string }>('session/removalRequested'),
  /** Fetches the incomplete runs, and tries again whatever has failed. */
  repairRequested: createAction('session/repairRequested'),
};
