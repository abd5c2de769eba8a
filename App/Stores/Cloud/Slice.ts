import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CloudFile } from '../../../contracts/api';
import type { Phrase } from '../../Models/Fault';
import { accountActions } from '../Account/Slice';
import { experimentsActions } from '../Experiments/Slice';

export type CloudCopy = Pick<CloudFile, 'id' | 'version'>;

interface CloudState {
  /** The signed-in account's files, or null until they are listed. */
  files: CloudFile[] | null;
  failure: Phrase | null;
  /** By experiment id: the cloud copy that it was last opened from or saved to. */
  copies: Partial<Record<string, CloudCopy>>;
}

const initialState: CloudState = { files: null, failure: null, copies: {} };

function forgetList(state: CloudState): void {
  state.files = null;
  state.failure = null;
}

export const cloudSlice = createSlice({
  name: 'cloud',
  initialState,
  reducers: {
    listRequested(state): void {
      state.failure = null;
    },
    listed(state, { payload }: PayloadAction<CloudFile[]>): void {
      state.files = payload;
    },
    listFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.files = null;
      state.failure = payload;
    },
    matched(state, { payload }: PayloadAction<{ experimentId: string; copy: CloudCopy }>): void {
      state.copies[payload.experimentId] = { id: payload.copy.id, version: payload.copy.version };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountActions.signedIn, forgetList)
      .addCase(accountActions.signedOut, forgetList)
      .addCase(accountActions.pointed, forgetList)
      .addCase(experimentsActions.changed, ({ copies }, { payload: { experimentId, summary } }) => {
        if (!summary) copies[experimentId] = undefined;
      }),
});

export const cloudActions = {
  ...cloudSlice.actions,
  openRequested: createAction<CloudFile>('cloud/openRequested'),
  saveRequested: createAction<{ experimentId: string; title: string }>('cloud/saveRequested'),
  renameRequested: createAction<{ id: string; name: string }>('cloud/renameRequested'),
  deleteRequested: createAction<{ id: string }>('cloud/deleteRequested'),
};

export const cloudPersistence = { version: 1, whitelist: ['copies'] };
