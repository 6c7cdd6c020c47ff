import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { reason: string | null } = { reason: null };

/** Why the account was banned, until the person has read it. A moderator may give no words. */
export const banNotice = createSlice({
  name: 'banNotice',
  initialState,
  reducers: {
    given: (_, { payload }: PayloadAction<string>) => ({ reason: payload }),
    read: () => initialState,
  },
  selectors: { reason: (state) => state.reason },
});
