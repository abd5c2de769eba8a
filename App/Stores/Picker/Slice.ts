import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { MediaItem } from '../../Models/MediaItem';
import type { GalleryFilter } from '../../Platform/Gallery/GalleryPort';

export type PickerStep =
  | { name: 'idle' | 'asking' | 'camera' | 'capturing' | 'copying' }
  | { name: 'picked'; item: MediaItem }
  | { name: 'denied'; permission: 'camera' | 'photos' }
  | { name: 'failed'; failure: Phrase };

/** The one use of the camera or the gallery that is under way. `owner` is the control that began it. */
interface PickerState {
  owner: string | null;
  step: PickerStep;
}

const initialState: PickerState = { owner: null, step: { name: 'idle' } };

export const pickerSlice = createSlice({
  name: 'picker',
  initialState,
  reducers: {
    cameraRequested(_state, { payload }: PayloadAction<{ owner: string }>): PickerState {
      return { owner: payload.owner, step: { name: 'asking' } };
    },
    galleryRequested(_state, { payload }: PayloadAction<{ owner: string; filter: GalleryFilter }>): PickerState {
      return { owner: payload.owner, step: { name: 'asking' } };
    },
    shutterPressed(_state, { payload }: PayloadAction<{ owner: string }>): PickerState {
      return { owner: payload.owner, step: { name: 'capturing' } };
    },
    stepped(state, { payload }: PayloadAction<{ owner: string; step: PickerStep }>): void {
      if (payload.owner === state.owner) state.step = payload.step;
    },
  },
});

export const pickerActions = { ...pickerSlice.actions, settingsRequested: createAction('picker/settingsRequested') };
