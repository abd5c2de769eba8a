import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Activity } from '../../../contracts/activity';
import type { CloudFile } from '../../../contracts/api';
import { jobReducers, type FileJob } from '../FileJob';

export const RESOLUTIONS = ['keepBoth', 'replace'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

interface ExportState {
  /** The file being made or handed over, if any. */
  job: FileJob | null;
  /** The newer cloud copy that an upload is waiting to hear about. */
  conflict: CloudFile | null;
}

const initialState: ExportState = { job: null, conflict: null };

export const exportSlice = createSlice({
  name: 'export',
  initialState,
  reducers: {
    ...jobReducers,
    conflictFound(state, { payload }: PayloadAction<CloudFile>): void {
      state.conflict = payload;
    },
    conflictResolved(state, _resolution: PayloadAction<Resolution>): void {
      state.conflict = null;
    },
    /** Also cancels a job that is under way. */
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
};
