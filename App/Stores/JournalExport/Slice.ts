import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { KeptReport, ReportRequest } from '../../Models/Report';
import { jobReducers, type FileJob } from '../FileJob';

interface JournalExportState {
  job: FileJob | null;
  /** Where the last upload can be opened. */
  link: string | null;
  kept: KeptReport[];
}

const initialState: JournalExportState = { job: null, link: null, kept: [] };

export const journalExportSlice = createSlice({
  name: 'journalExport',
  initialState,
  reducers: {
    ...jobReducers,
    /** A kept report is only sent again. */
    requested(state, _subject: PayloadAction<ReportRequest | KeptReport>): void {
      state.job = null;
      state.link = null;
    },
    ended(state, { payload }: PayloadAction<string | undefined>): void {
      state.job = null;
      state.link = payload ?? null;
    },
    /** It also cancels a job that is running. */
    dismissed(state): void {
      state.job = null;
      state.link = null;
    },
    keptListed(state, { payload }: PayloadAction<KeptReport[]>): void {
      state.kept = payload;
    },
  },
});

export const journalExportActions = {
  ...journalExportSlice.actions,
  keptRequested: createAction<{ experimentId: string }>('journalExport/keptRequested'),
  discardRequested: createAction<KeptReport>('journalExport/discardRequested'),
};
