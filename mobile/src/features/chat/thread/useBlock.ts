import type { Conversation } from '@meanwhile/contract';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { peopleApi } from '../../people/peopleApi';
import { conversationChanged } from '../state/cache';

interface Block {
  /** Resolves with whether the server confirmed it. */
  setBlocked(isBlocked: boolean): Promise<boolean>;
  isPending: boolean;
  /** Why the last attempt failed. */
  failure?: string;
}

export function useBlock({ id, peer }: Conversation): Block {
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [request, attempt] = peopleApi.useSetBlockedMutation();
  return {
    isPending: attempt.isLoading,
    failure: attempt.error && reasonFor(attempt.error),
    async setBlocked(isBlocked) {
      const { error } = await request({ id: peer.id, isBlocked });
      if (!error) dispatch(conversationChanged({ id, blockedByYou: isBlocked }));
      return !error;
    },
  };
}
