import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { Activity } from '../../Models/LabActivity';

interface LibraryState {
  /** The activities under Mine, or null until they have been read. */
  mine: Activity[] | null;
  listFailure: Phrase | null;
  saving: 'idle' | 'busy' | 'done';
  saveFailure: Phrase | null;
}

const initialState: LibraryState = { mine: null, listFailure: null, saving: 'idle', saveFailure: null };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    listRequested(state): void {
      state.listFailure = null;
    },
    listed(state, { payload }: PayloadAction<Activity[]>): void {
      state.mine = payload;
    },
    listFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.listFailure = payload;
    },
    /** Saves the editor's activity under Mine, in place of any with its id. */
    saveRequested(state, _action: PayloadAction<Activity>): void {
      state.saving = 'busy';
      state.saveFailure = null;
    },
    saved(state): void {
      // An editor that was closed meanwhile must not pass its success on to the next one.
      if (state.saving === 'busy') state.saving = 'done';
    },
    saveFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.saving = 'idle';
      state.saveFailure = payload;
    },
    editorClosed(state): void {
      state.saving = 'idle';
      state.saveFailure = null;
    },
  },
});

export const libraryActions = {
  ...librarySlice.actions,
  /** Files an activity that came from outside under Mine, and shows it there. Its media must be stored already. */
  received: createAction<Activity>('library/received'),
  /** Copies an activity into a new experiment and opens the player. */
  openRequested: createAction<Activity>('library/openRequested'),
  /** Fetches what the open experiment still lacks of its online activity's pictures and videos. */
  mediaRequested: createAction('library/mediaRequested'),
  removeRequested: createAction<string>('library/removeRequested'),
};
