import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { pausePlayback, playback, playNote, type Playhead } from './playback';
import { useInterruptions } from './useInterruptions';

interface Playback extends Omit<Playhead, 'noteId'> {
  toggle(): void;
  seek(positionMs: number): void;
}

export function usePlayback(noteId: string, uri: string): Playback {
  const { t } = useTranslation();
  const { soundPlayer } = useDevice();
  const dispatch = useAppDispatch();
  const watchInterruptions = useInterruptions();
  const toast = useToast();
  const playhead = useAppSelector((state) => playback.selectors.in(state, noteId));
  const { status = 'paused', positionMs = 0 } = playhead ?? {};
  const pause = (): void => dispatch(pausePlayback());

  function playFrom(fromMs: number): void {
    const stopWatching = watchInterruptions(pause);
    dispatch(playNote(soundPlayer, { noteId, uri, fromMs }))
      .finally(stopWatching)
      .catch(() => toast.error(t('voice.notPlayed')));
  }

  if (status !== 'paused') return { status, positionMs, toggle: pause, seek: playFrom };
  return {
    status,
    positionMs,
    toggle: () => playFrom(positionMs),
    seek: (toMs) => dispatch(pausePlayback({ noteId, positionMs: toMs })),
  };
}
