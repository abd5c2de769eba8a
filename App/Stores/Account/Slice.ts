import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CodeRequest, Login, Profile, UploadedMedia, Verification } from '../../../contracts/api';
import type { AccessTask, User } from '../../Models/Account';
import type { Phrase } from '../../Models/Fault';

export type AccountJob = 'server' | 'describe' | 'signIn' | 'code' | 'verify' | 'storage' | 'deletion';

export interface JobState {
  busy: boolean;
  error: Phrase | null;
}

export interface AccountStorage extends Pick<Profile, 'usedBytes' | 'allowedBytes'> {
  uploads: UploadedMedia[];
}

interface AccountState {
  /** The address that the user set, or null for the default. */
  chosenAddress: string | null;
  /** The server in use, or null while an installed app has none. */
  serverAddress: string | null;
  user: User | null;
  /** Null until the server has been asked. */
  sendsMail: boolean | null;
  /** The address that a code was just mailed to. */
  codeSentTo: string | null;
  storage: AccountStorage | null;
  jobs: Partial<Record<AccountJob, JobState>>;
}

const initialState: AccountState = {
  chosenAddress: null,
  serverAddress: null,
  user: null,
  sendsMail: null,
  codeSentTo: null,
  storage: null,
  jobs: {},
};

type Pointed = Pick<AccountState, 'chosenAddress' | 'serverAddress' | 'user'>;

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    pointed(state, { payload }: PayloadAction<Pointed>): void {
      Object.assign(state, payload, { sendsMail: null, storage: null });
    },
    described(state, { payload }: PayloadAction<{ sendsMail: boolean }>): void {
      state.sendsMail = payload.sendsMail;
      delete state.jobs.describe;
    },
    signedIn(state, { payload }: PayloadAction<User>): void {
      state.user = payload;
      state.storage = null;
    },
    signedOut(state): void {
      state.user = null;
      state.storage = null;
    },
    codeSent(state, { payload }: PayloadAction<string>): void {
      state.codeSentTo = payload;
      delete state.jobs.verify;
    },
    storageLoaded(state, { payload }: PayloadAction<AccountStorage>): void {
      state.storage = payload;
    },
    jobChanged(state, { payload: { job, ...progress } }: PayloadAction<JobState & { job: AccountJob }>): void {
      state.jobs[job] = progress;
    },
    /** So that a form opens at its first step, without the errors of its last visit. */
    formsCleared(state): void {
      state.codeSentTo = null;
      for (const job of Object.values(state.jobs)) job.error = null;
    },
  },
});

export const accountActions = {
  ...accountSlice.actions,
  /** An origin from `serverAddressOf`, or null for the default. `pointed` follows once a Kymo server answers there. */
  serverChosen: createAction<string | null>('account/serverChosen'),
  descriptionRequested: createAction('account/descriptionRequested'),
  signInRequested: createAction<Login>('account/signInRequested'),
  signOutRequested: createAction('account/signOutRequested'),
  codeRequested: createAction<CodeRequest & { task: AccessTask }>('account/codeRequested'),
  verificationRequested: createAction<Verification>('account/verificationRequested'),
  storageRequested: createAction('account/storageRequested'),
  uploadDeletionRequested: createAction<string>('account/uploadDeletionRequested'),
  deletionRequested: createAction<{ password: string }>('account/deletionRequested'),
};

export const accountPersistence = { version: 1, whitelist: ['chosenAddress'] };
