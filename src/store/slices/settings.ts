import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import type { Language } from '../api/generated';

export interface SettingsState {
  language: Language;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    language: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en',
  }),
  reducers: {
    languageChanged(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});

export const { languageChanged } = settingsSlice.actions;
