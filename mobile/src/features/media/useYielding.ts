import type { ReactVideoProps } from 'react-native-video';
import { useIsInView } from '../../navigation/useIsInView';

/**
 * Props that stop a player while it is out of view. On iOS even a paused player keeps setting the
 * phone's sound to playback alone, which would cut the microphone of a call or a recording.
 */
export function useYielding(): Pick<ReactVideoProps, 'paused' | 'disableAudioSessionManagement'> {
  return useIsInView()
    ? { disableAudioSessionManagement: false }
    : { disableAudioSessionManagement: true, paused: true };
}
