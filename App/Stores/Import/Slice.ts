import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportChoices, ImportDetails, ImportPreview } from '../../Models/DataImport';
import { jobReducers, type FileJob } from '../FileJob';

/** The file being opened. Its values are not here: the saga holds them until they are stored. */
interface ImportState {
  fileName: string | null;
  job: FileJob | null;
  preview: ImportPreview | null;
  choices: ImportChoices;
  /** The preview does not yet show the latest choices. */
  stale: boolean;
}

const initialState: ImportState = { fileName: null, job: null, preview: null, choices: {}, stale: false };

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    ...jobReducers,
    began: (_state, { payload }: PayloadAction<string>): ImportState => ({ ...initialState, fileName: payload }),
    previewed(state, { payload }: PayloadAction<ImportPreview>): void {
      Object.assign(state, { preview: payload, job: null, stale: false });
    },
    chose(state, { payload }: PayloadAction<ImportChoices>): void {
      Object.assign(state.choices, payload);
      state.stale = true;
    },
    /** Also cancels whatever is under way. */
    ended: (): ImportState => initialState,
  },
});

export const importActions = {
  ...importSlice.actions,
  /** Opens the document picker, then whatever kind of file is picked. */
  pickRequested: createAction('import/pickRequested'),
  confirmed: createAction<ImportDetails>('import/confirmed'),
};
