import type { Decision } from '@meanwhile/contract';

/** What ends a ban or a suspension that is in force. */
export function undoOf({ action }: Decision): 'lift_ban' | 'restore_agent' {
  return action === 'ban' ? 'lift_ban' : 'restore_agent';
}
