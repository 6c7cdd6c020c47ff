import type { AgentDetails } from '@meanwhile/contract';

/** What this visitor's next message costs. */
export function priceOf({ ownerAnswers, pricePerMessageCredits }: AgentDetails): number {
  return ownerAnswers ? 0 : pricePerMessageCredits;
}
