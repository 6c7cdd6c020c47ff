import { SOUND_REPORT_MS, type SoundPlayer } from '@meanwhile/mobile/src/device/sound';

export const soundPlayer: SoundPlayer = {
  async play({ uri, fromMs, onPosition, signal }) {
    const audio = new Audio(uri);
    audio.currentTime = fromMs / 1000;
    const reporting = setInterval(() => {
      if (audio.readyState >= audio.HAVE_FUTURE_DATA) onPosition(audio.currentTime * 1000);
    }, SOUND_REPORT_MS);
    try {
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', resolve);
        audio.onended = resolve;
        audio.onerror = () => reject(new Error(audio.error?.message));
        audio.play().catch(reject);
      });
    } finally {
      clearInterval(reporting);
      audio.pause();
    }
  },
};
