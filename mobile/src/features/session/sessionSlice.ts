import type { User } from '@meanwhile/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What a new member has yet to be shown. */
export type WelcomeStep = 'photo' | 'agentSetup' | null;

const initialState: { user: User | null; welcomeStep: WelcomeStep } = {
  user: null,
  welcomeStep: null,
};

/** Returns every slice that belongs to the account to its initial state. */
export const accountWiped = createAction('session/accountWiped');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userLoaded(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    welcomeMovedTo(state, { payload }: PayloadAction<WelcomeStep>) {
      state.welcomeStep = payload;
    },
  },
  selectors: {
    selectMe: (state) => state.user,
    selectMyId: (state) => state.user?.id,
    selectWelcomeStep: (state) => state.welcomeStep,
  },
});

export const { userLoaded, welcomeMovedTo } = sessionSlice.actions;
export const { selectMe, selectMyId, selectWelcomeStep } = sessionSlice.selectors;
