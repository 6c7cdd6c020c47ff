import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../theme/ThemeProvider';

const initialState: { appearance: Appearance; areMomentsMuted?: boolean } = { appearance: 'dark' };

/** Choices that belong to the phone, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    momentsMuted(state, { payload }: PayloadAction<boolean>) {
      state.areMomentsMuted = payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectAreMomentsMuted: (state) => state.areMomentsMuted ?? false,
  },
});

export const { appearanceChosen, momentsMuted } = preferencesSlice.actions;
export const { selectAppearance, selectAreMomentsMuted } = preferencesSlice.selectors;
