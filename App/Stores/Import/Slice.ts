import { createAction, createSlice } from '@reduxjs/toolkit';

export const importSlice = createSlice({ name: 'import', initialState: {}, reducers: {} });

export const importActions = {
  ...importSlice.actions,
  /** Opens the document picker, then whatever kind of file is picked. */
  pickRequested: createAction('import/pickRequested'),
};
