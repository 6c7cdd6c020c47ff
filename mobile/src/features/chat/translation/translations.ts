import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toFailure, type Failure } from '../../../api/failure';
import { serverEvent } from '../../../api/serverEvents';
import type { Services } from '../../../api/services';

type TranslationState =
  | { status: 'pending' }
  | { status: 'failed'; failure: Failure }
  | { status: 'shown' | 'hidden'; text: string };

export const translate = createAsyncThunk<
  string,
  string,
  { extra: Services; serializedErrorType: Failure }
>(
  'translations/translate',
  async (id, { extra }) => (await extra.http.call('translateMessage', { params: { id } })).text,
  { serializeError: toFailure },
);

/** By message id. They are never saved on the phone, so none outlives its message there. */
export const translations = createSlice({
  name: 'translations',
  initialState: {} as Record<string, TranslationState | undefined>,
  reducers: {
    toggled(state, { payload: id }: PayloadAction<string>) {
      const held = state[id];
      if (held && 'text' in held) held.status = held.status === 'shown' ? 'hidden' : 'shown';
    },
    dismissed(state, { payload: id }: PayloadAction<string>) {
      state[id] = undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(translate.pending, (state, { meta }) => {
        state[meta.arg] = { status: 'pending' };
      })
      .addCase(translate.fulfilled, (state, { meta, payload: text }) => {
        state[meta.arg] &&= { status: 'shown', text };
      })
      .addCase(translate.rejected, (state, { meta, error: failure }) => {
        state[meta.arg] &&= { status: 'failed', failure };
      })
      .addCase(serverEvent('message:deleted'), (state, { payload }) => {
        state[payload.messageId] = undefined;
      }),
  selectors: {
    of: (state, id: string) => state[id],
    shownText(state, id: string | undefined) {
      const held = id ? state[id] : undefined;
      return held?.status === 'shown' ? held.text : undefined;
    },
  },
});
