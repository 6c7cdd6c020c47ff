import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IdentityValues, ToneValues } from '../forms';
import type { Step } from './steps';

/** Where set-up stands on this phone, with the half-written text that the server would refuse. */
export type SetupProgress = Partial<{ step: Step } & IdentityValues & ToneValues>;

const initialState: SetupProgress = {};

export const setupSlice = createSlice({
  name: 'agentSetup',
  initialState,
  reducers: {
    setupProgressed: (state, { payload }: PayloadAction<SetupProgress>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectSetupProgress: (state) => state,
    selectSetupStep: (state) => state.step,
  },
});

export const { setupProgressed } = setupSlice.actions;
export const { selectSetupProgress, selectSetupStep } = setupSlice.selectors;
