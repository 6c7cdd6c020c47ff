import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../theme/ThemeProvider';

const initialState: { appearance: Appearance } = { appearance: 'dark' };

/** Choices that belong to the phone, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  selectors: { selectAppearance: (state) => state.appearance },
});

export const { appearanceChosen } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
