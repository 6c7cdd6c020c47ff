import { createSound } from 'react-native-nitro-sound';
import { SOUND_REPORT_MS, type SoundPlayer } from '../sound';

export const soundPlayer: SoundPlayer = {
  async play({ uri, fromMs, onPosition, signal }) {
    const sound = createSound();
    const over = new Promise<void>((resolve) => {
      sound.addPlaybackEndListener(() => resolve());
      signal.addEventListener('abort', () => resolve());
    });
    sound.setSubscriptionDuration(SOUND_REPORT_MS / 1000);
    // The library can seek only once it plays, and may report the start first.
    sound.addPlayBackListener(({ currentPosition }) =>
      onPosition(Math.max(currentPosition, fromMs)),
    );
    try {
      await sound.startPlayer(uri);
      if (fromMs > 0) await sound.seekToPlayer(fromMs);
      await over;
    } finally {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    }
  },
};
