import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Quantity } from '../../../contracts/quantities';
import type { DeviceLocale, Language } from '../../Models/Language';
import type { RateChoices } from '../../Models/SampleRate';
import type { UnitChoices } from '../../Signal/Units';

export interface SettingsState {
  /** Null follows the device. */
  language: Language | null;
  units: UnitChoices;
  rates: RateChoices;
  deviceLocale: DeviceLocale;
  /** The language whose strings are loaded. Null until the first one is. */
  shownLanguage: Language | null;
}

const initialState: SettingsState = {
  language: null,
  units: {},
  rates: {},
  deviceLocale: { tags: [], decimalMark: '.' },
  shownLanguage: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    deviceLocaleRead(state, { payload }: PayloadAction<DeviceLocale>): void {
      state.deviceLocale = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language | null>): void {
      state.language = payload;
    },
    languageShown(state, { payload }: PayloadAction<Language>): void {
      state.shownLanguage = payload;
    },
    /** Without a unit, each sensor's own is shown. */
    unitChosen(state, { payload }: PayloadAction<{ quantity: Quantity; unit?: string }>): void {
      state.units[payload.quantity] = payload.unit;
    },
    rateChosen(state, { payload }: PayloadAction<RateChoices>): void {
      Object.assign(state.rates, payload);
    },
  },
});

export const settingsActions = settingsSlice.actions;

export const settingsPersistence = { version: 1, whitelist: ['language', 'units', 'rates'] };
