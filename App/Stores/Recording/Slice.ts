import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { Overload } from '../../Models/Overload';

export type RecordingPhase = 'idle' | 'starting' | 'armed' | 'recording';

export interface RecordingState {
  phase: RecordingPhase;
  /** The experiment that is recording, or was last. It need not be the open one. */
  experimentId: string | null;
  /** Null unless the phase is `recording`. */
  runId: string | null;
  /** Why the last run ended by itself or could not start. */
  notice: Phrase | null;
  /** Also before Start. */
  overloads: Overload[];
  /** The sensors whose link has dropped and may come back. */
  dropouts: { deviceId: string; model: string }[];
  /** How many mounted views show live readings. The open experiment's sensors stream while there is one. */
  viewers: number;
}

const initialState: RecordingState = {
  phase: 'idle',
  experimentId: null,
  runId: null,
  notice: null,
  overloads: [],
  dropouts: [],
  viewers: 0,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    starting(state, { payload }: PayloadAction<{ experimentId: string }>): void {
      state.phase = 'starting';
      state.experimentId = payload.experimentId;
      state.notice = null;
    },
    armed(state): void {
      state.phase = 'armed';
    },
    started(state, { payload }: PayloadAction<{ runId: string }>): void {
      state.phase = 'recording';
      state.runId = payload.runId;
    },
    stopped(state, { payload }: PayloadAction<{ runId: string | null; reason: Phrase | null }>): void {
      state.phase = 'idle';
      state.runId = null;
      state.notice = payload.reason;
    },
    noticeDismissed(state): void {
      state.notice = null;
    },
    overloadsChanged(state, { payload }: PayloadAction<Overload[]>): void {
      state.overloads = payload;
    },
    linkChanged(state, { payload }: PayloadAction<{ deviceId: string; model: string; dropped: boolean }>): void {
      const { deviceId, model, dropped } = payload;
      state.dropouts = state.dropouts.filter(dropout => dropout.deviceId !== deviceId);
      if (dropped) state.dropouts.push({ deviceId, model });
    },
    viewerJoined(state): void {
      state.viewers++;
    },
    viewerLeft(state): void {
      state.viewers--;
    },
  },
});

export const recordingActions = {
  ...recordingSlice.actions,
  /** Starts, or arms, a run of the open experiment. */
  startRequested: createAction('recording/startRequested'),
  /** While armed, it cancels and leaves no run. */
  stopRequested: createAction('recording/stopRequested'),
  /** Marks this moment of the run. */
  markerRequested: createAction<{ label: string }>('recording/markerRequested'),
  /** Keeps the live readings as a new row with empty typed cells, starting a run if none is going. */
  keepRequested: createAction('recording/keepRequested'),
};
