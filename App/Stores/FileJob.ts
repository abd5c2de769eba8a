import type { PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../Models/Fault';

/** Also its key under `fileStages`. */
export type FileStage = 'downloading' | 'reading' | 'saving' | 'writing' | 'sharing' | 'uploading';

export interface FileJob {
  /** The stages that are over, in order. */
  finished: FileStage[];
  stage: FileStage;
  share: number;
  /** Whether it has taken long, or failed. Once true it stays so, and its dialog does not flicker. */
  noticeable: boolean;
  failure: Phrase | null;
}

interface WithJob {
  job: FileJob | null;
}

/** The reducers of a slice that follows a file through its stages. */
export const jobReducers = {
  stageBegan(state: WithJob, { payload: stage }: PayloadAction<FileStage>): void {
    const { job } = state;
    const before = job ? [...job.finished, job.stage] : [];
    const finished = before.includes(stage) ? before.slice(0, before.indexOf(stage)) : before;
    state.job = { finished, stage, share: 0, noticeable: job?.noticeable || stage === 'uploading', failure: null };
  },
  progressed({ job }: WithJob, { payload }: PayloadAction<number>): void {
    if (job) Object.assign(job, { share: payload, noticeable: true });
  },
  failed({ job }: WithJob, { payload }: PayloadAction<Phrase>): void {
    if (job) Object.assign(job, { failure: payload, noticeable: true });
  },
  retried({ job }: WithJob): void {
    if (job) job.failure = null;
  },
};
