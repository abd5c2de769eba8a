import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { Destination } from '../../Models/Route';

export interface Toast {
  tone: 'success' | 'info' | 'error';
  phrase: Phrase;
}

interface UiState {
  toast: Toast | null;
  toastCount: number;
}

const initialState: UiState = { toast: null, toastCount: 0 };

export const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    toasted(state, { payload }: PayloadAction<Toast>): void {
      state.toast = { ...payload };
      state.toastCount += 1;
    },
  },
});

/** `restart` leaves only Home under the destination. */
export type Move = { how: 'back' } | { how: 'open' | 'restart'; to: Destination };

export const uiActions = {
  ...uiSlice.actions,
  /** How a saga changes the screen. */
  moved: createAction<Move>('ui/moved'),
};
