import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Activity } from '../../../contracts/activity';
import type { Phrase } from '../../Models/Fault';

/** Also the last part of its translation key. */
export type ExportStage = 'writing' | 'sharing';

interface ExportState {
  /** The file being made or handed over, if any. */
  job: { stage: ExportStage; share: number; failure: Phrase | null } | null;
}

const initialState: ExportState = { job: null };

export const exportSlice = createSlice({
  name: 'export',
  initialState,
  reducers: {
    stageBegan(state, { payload }: PayloadAction<ExportStage>): void {
      state.job = { stage: payload, share: 0, failure: null };
    },
    progressed(state, { payload }: PayloadAction<number>): void {
      if (state.job) state.job.share = payload;
    },
    failed(state, { payload }: PayloadAction<Phrase>): void {
      if (state.job) state.job.failure = payload;
    },
    ended: (): ExportState => initialState,
  },
});

export const exportActions = {
  ...exportSlice.actions,
  /** Runs of the open experiment. */
  csvRequested: createAction<{ runIds: string[] }>('export/csvRequested'),
  /** Any stored experiment as a `.kymo` file, from any screen. */
  experimentRequested: createAction<{ experimentId: string }>('export/experimentRequested'),
  /** An activity and its media as a `.kymo` file, from any screen. */
  activityRequested: createAction<Activity>('export/activityRequested'),
  retried: createAction('export/retried'),
  cancelled: createAction('export/cancelled'),
};
