import type { Conversation } from '@meanwhile/contract';
import { agentApi } from '../self/agentApi';

/** Your side of an Agent Chat. Undefined in any other chat, and until your own agent is known. */
export function useChatRole(conversation?: Conversation): 'owner' | 'visitor' | undefined {
  const { data: mine } = agentApi.endpoints.getMyAgent.useQueryState();
  if (!conversation?.agentId || !mine) return undefined;
  return conversation.agentId === mine.id ? 'owner' : 'visitor';
}
