import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the visitor has agreed to and been told. */
export const agentChats = createSlice({
  name: 'agentChats',
  initialState: { agreedPrices: {} as Record<string, number>, remindedAt: 0 },
  reducers: {
    priceAgreed(state, { payload }: PayloadAction<{ agentId: string; price: number }>) {
      state.agreedPrices[payload.agentId] = payload.price;
    },
    remindedOfBreak(state, { payload }: PayloadAction<number>) {
      state.remindedAt = payload;
    },
  },
  selectors: {
    agreedPrice: (state, agentId: string) => state.agreedPrices[agentId] ?? 0,
    remindedAt: (state) => state.remindedAt,
  },
});
