import { sessionSlice } from '../features/session/sessionSlice';

/** Saved on the phone whole, never trimmed, and wiped at sign-out. */
export const savedSlices = {
  session: sessionSlice.reducer,
};

/** Held in memory only, and wiped at sign-out. */
export const passingSlices = {};
