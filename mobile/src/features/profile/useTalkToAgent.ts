import type { FullProfile } from '@meanwhile/contract';
import { useMessagePerson } from './useMessagePerson';

/** Where "Talk to my Digital Self" leads: the conversation with its owner, in which it answers. */
export function useTalkToAgent(owner: FullProfile): () => void {
  const message = useMessagePerson();
  return () => void message(owner.id);
}
