import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { type ExperimentSummary, latestFirst } from '../../Models/Experiment';
import type { Phrase } from '../../Models/Fault';

export interface ExperimentsState {
  /** The most recently changed first, or null until it is read. It follows every change to the store. */
  recent: ExperimentSummary[] | null;
  failure: Phrase | null;
  /** Null until it is asked for. */
  usedBytes: number | null;
}

const initialState: ExperimentsState = { recent: null, failure: null, usedBytes: null };

export const experimentsSlice = createSlice({
  name: 'experiments',
  initialState,
  reducers: {
    listed(state, { payload }: PayloadAction<ExperimentSummary[]>): void {
      state.recent = payload;
      state.failure = null;
    },
    /** Without a summary, the experiment is gone. */
    changed(state, { payload }: PayloadAction<{ experimentId: string; summary?: ExperimentSummary }>): void {
      const others = original(state)?.recent?.filter(({ id }) => id !== payload.experimentId);
      if (others) state.recent = payload.summary ? [payload.summary, ...others].sort(latestFirst) : others;
    },
    listFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.failure = payload;
    },
    usageMeasured(state, { payload }: PayloadAction<number>): void {
      state.usedBytes = payload;
    },
  },
});

export const experimentsActions = {
  ...experimentsSlice.actions,
  /** The list is read at launch, so this is only for a retry. */
  listRequested: createAction('experiments/listRequested'),
  renameRequested: createAction<{ experimentId: string; title: string }>('experiments/renameRequested'),
  /** `title` is the copy's. */
  duplicateRequested: createAction<{ experimentId: string; title: string }>('experiments/duplicateRequested'),
  deleteRequested: createAction<{ experimentId: string }>('experiments/deleteRequested'),
  usageRequested: createAction('experiments/usageRequested'),
};
