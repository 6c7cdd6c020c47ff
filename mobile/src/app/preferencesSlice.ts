import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TabRoutes } from '../navigation/routes';
import type { Appearance } from '../theme/ThemeProvider';

export interface Preferences {
  appearance: Appearance;
  areMomentsMuted?: boolean;
  /** The app reopens where it was left. */
  lastTab?: keyof TabRoutes;
}

const initialState: Preferences = { appearance: 'dark' };

/** Choices that belong to the phone, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    tabOpened(state, { payload }: PayloadAction<keyof TabRoutes>) {
      state.lastTab = payload;
    },
    momentsMuted(state, { payload }: PayloadAction<boolean>) {
      state.areMomentsMuted = payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectLastTab: (state) => state.lastTab ?? 'Flow',
    selectAreMomentsMuted: (state) => state.areMomentsMuted ?? false,
  },
});

export const { appearanceChosen, momentsMuted, tabOpened } = preferencesSlice.actions;
export const { selectAppearance, selectAreMomentsMuted, selectLastTab } =
  preferencesSlice.selectors;
