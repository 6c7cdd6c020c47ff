import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ReplyDraft {
  text: string;
  /** The post, or one of its replies. */
  replyToId: string;
  /** The same for as long as the rest is, so that sending again makes no second reply. */
  clientId: string;
}

/** What is typed under each post. */
export const replyDrafts = createSlice({
  name: 'replyDrafts',
  initialState: {} as Record<string, ReplyDraft | undefined>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ postId: string; draft: ReplyDraft }>) {
      const { postId, draft } = payload;
      state[postId] = draft.text || draft.replyToId !== postId ? draft : undefined;
    },
    sent(state, { payload: postId }: PayloadAction<string>) {
      state[postId] = undefined;
    },
  },
  selectors: { under: (state, postId: string) => state[postId] },
});
