import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../../app/storeTypes';
import type { SoundPlayer } from '../../device/sound';

export interface Playhead {
  noteId: string;
  positionMs: number;
  status: 'loading' | 'playing' | 'paused';
}

/** There is one playhead, so one note plays at a time, and goes on when its row scrolls away. */
export const playback = createSlice({
  name: 'playback',
  initialState: { playhead: null as Playhead | null },
  reducers: { moved: (_, { payload }: PayloadAction<Playhead | null>) => ({ playhead: payload }) },
  selectors: {
    in: ({ playhead }, noteId: string) => (playhead?.noteId === noteId ? playhead : null),
  },
});

const { moved } = playback.actions;
let sounding: AbortController | undefined;

/** Rests where it is, or else at the given place. */
export function pausePlayback(at?: Omit<Playhead, 'status'>): AppThunk {
  return (dispatch, getState) => {
    sounding?.abort();
    const place = at ?? getState().playback.playhead;
    if (place) dispatch(moved({ ...place, status: 'paused' }));
  };
}

/** Resolves when the note has ended or was interrupted, and rejects if it cannot be played. */
export function playNote(
  player: SoundPlayer,
  { noteId, uri, fromMs }: { noteId: string; uri: string; fromMs: number },
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    sounding?.abort();
    sounding = new AbortController();
    const { signal } = sounding;
    const show = (playhead: Playhead | null): void => {
      if (!signal.aborted) dispatch(moved(playhead));
    };
    const onPosition = (positionMs: number): void =>
      show({ noteId, positionMs, status: 'playing' });

    show({ noteId, positionMs: fromMs, status: 'loading' });
    await player.play({ uri, fromMs, signal, onPosition }).finally(() => show(null));
  };
}
