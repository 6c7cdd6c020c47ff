import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const uploadProgress = createSlice({
  name: 'uploadProgress',
  initialState: {} as Record<string, number>,
  reducers: {
    advanced(state, { payload }: PayloadAction<{ clientId: string; fraction: number }>) {
      state[payload.clientId] = payload.fraction;
    },
    ended(state, { payload: clientId }: PayloadAction<string>) {
      const { [clientId]: _ended, ...others } = state;
      return others;
    },
  },
  selectors: {
    /** From 0 to 1 while a message's file is on its way, and undefined while it waits. */
    selectUploadProgress: (state, clientId: string): number | undefined => state[clientId],
  },
});

export const { selectUploadProgress } = uploadProgress.selectors;
