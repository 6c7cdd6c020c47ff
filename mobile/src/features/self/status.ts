import type { Agent } from '@meanwhile/contract';
import type { Tone } from '../../theme/tones';

/** `quiet` is active, with its answers to messages switched off. */
type Status = Agent['state'] | 'quiet';

export function statusOf({ state, autoDm }: Agent): Status {
  return state === 'active' && !autoDm ? 'quiet' : state;
}

export const statusTones: Record<Status, Tone> = {
  active: 'self',
  quiet: 'self',
  paused: 'muted',
  draft: 'accent',
  suspended: 'danger',
};
