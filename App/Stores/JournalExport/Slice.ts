import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { KeptReport, ReportRequest, ReportTarget } from '../../Models/Report';

export interface ExportJob {
  stage: 'make' | ReportTarget;
  /** From 0 to 1. */
  share: number;
  /** What to make, or what has been made. Retry starts from it. */
  subject: ReportRequest | KeptReport;
  failure?: Phrase;
}

interface JournalExportState {
  job: ExportJob | null;
  /** Where the last upload can be opened. */
  link: string | null;
  kept: KeptReport[];
}

const initialState: JournalExportState = { job: null, link: null, kept: [] };

export const journalExportSlice = createSlice({
  name: 'journalExport',
  initialState,
  reducers: {
    stageBegan(state, { payload }: PayloadAction<Pick<ExportJob, 'stage' | 'subject'>>): void {
      state.job = { ...payload, share: 0 };
      state.link = null;
    },
    progressed(state, { payload }: PayloadAction<number>): void {
      if (state.job) state.job.share = payload;
    },
    failed(state, { payload }: PayloadAction<Phrase>): void {
      if (state.job) state.job.failure = payload;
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
  /** A kept report is only sent again. */
  requested: createAction<ReportRequest | KeptReport>('journalExport/requested'),
  discardRequested: createAction<KeptReport>('journalExport/discardRequested'),
};
