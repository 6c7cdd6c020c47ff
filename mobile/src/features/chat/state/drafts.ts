import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is typed in each conversation's composer. */
export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, string>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      const { [payload.conversationId]: _previous, ...others } = state;
      return payload.text ? { ...others, [payload.conversationId]: payload.text } : others;
    },
  },
  selectors: { in: (state, conversationId: string) => state[conversationId] ?? '' },
});
