import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { FitRequest } from '../../Models/FitResult';

/** A fit that was asked for and is not saved: it is under way, or it failed. Saved fits are in the workspace. */
export interface Fitting {
  request: FitRequest;
  /** Null until it has taken long enough to report. */
  share: number | null;
  failure: Phrase | null;
}

interface AnalysisState {
  fitting: Fitting | null;
}

const initialState: AnalysisState = { fitting: null };

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState,
  reducers: {
    fitRequested(state, { payload }: PayloadAction<FitRequest>): void {
      state.fitting = { request: payload, share: null, failure: null };
    },
    fitProgressed({ fitting }, { payload }: PayloadAction<number>): void {
      if (fitting) fitting.share = payload;
    },
    fitFailed({ fitting }, { payload }: PayloadAction<Phrase>): void {
      if (fitting) fitting.failure = payload;
    },
    /** Also cancels a fit that is under way. */
    fitEnded(state): void {
      state.fitting = null;
    },
  },
});

export const analysisActions = {
  ...analysisSlice.actions,
  /** Makes a saved fit again from the samples and units now shown. If they do not allow it, it stays as it is. */
  renewalRequested: createAction<{ fitId: string }>('analysis/renewalRequested'),
};
