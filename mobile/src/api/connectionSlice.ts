import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, reachesServer: true, isConnected: false, clockLeadMs: 0 },
  reducers: {
    /** The socket is up, for the first time or again: the moment to catch up and to send. */
    connected(state) {
      state.isConnected = true;
      state.reachesServer = true;
    },
    disconnected(state) {
      state.isConnected = false;
    },
    reachChanged(state, { payload }: PayloadAction<boolean>) {
      state.reachesServer = payload;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockLeadMs = payload;
    },
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    /** Stays true through a drop that the first attempt mends, so that notices do not flicker. */
    selectIsOnline: (state) => state.hasNetwork && state.reachesServer,
    selectIsConnected: (state) => state.isConnected,
    /** How far the server's clock is ahead of the phone's. */
    selectClockLeadMs: (state) => state.clockLeadMs,
  },
});

export const { connected, disconnected, reachChanged, networkChanged, clockCompared } =
  connectionSlice.actions;
export const { selectHasNetwork, selectIsOnline, selectIsConnected, selectClockLeadMs } =
  connectionSlice.selectors;
