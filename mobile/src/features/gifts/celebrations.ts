import type { Gift } from '@meanwhile/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Beyond these, a shower of gifts is left to the notifications, so that the screen clears. */
const MOST_IN_LINE = 5;

const initialState: Gift[] = [];

/** The gifts whose animation is still to play, in turn. */
export const celebrations = createSlice({
  name: 'celebrations',
  initialState,
  reducers: {
    queued(gifts, { payload }: PayloadAction<Gift>) {
      if (gifts.length < MOST_IN_LINE && gifts.every(({ id }) => id !== payload.id))
        gifts.push(payload);
    },
    ended: (gifts) => gifts.slice(1),
  },
  selectors: { current: (gifts) => gifts[0] },
});
