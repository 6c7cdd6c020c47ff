import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The conversations in which the other person is typing. */
export const typing = createSlice({
  name: 'typing',
  initialState: [] as string[],
  reducers: {
    started: (ids, { payload }: PayloadAction<string>) => [...new Set([...ids, payload])],
    stopped: (ids, { payload }: PayloadAction<string>) => ids.filter((id) => id !== payload),
  },
  selectors: { in: (ids, conversationId: string) => ids.includes(conversationId) },
});
