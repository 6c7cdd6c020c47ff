import type { Tone } from '../../../theme/tones';
import type { Entry } from '../thread/timeline';

/** The tones that can be read on an entry's bubble. */
export function inkOf({ isMine, byAgent }: Entry): { main: Tone; quiet: Tone } {
  return isMine && !byAgent
    ? { main: 'onAccent', quiet: 'onAccent' }
    : { main: 'default', quiet: 'muted' };
}
