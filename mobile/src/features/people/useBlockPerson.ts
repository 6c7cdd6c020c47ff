import { useReason } from '../../api/useReason';
import { peopleApi } from './peopleApi';

export interface Block {
  /** Resolves with whether the server confirmed it. */
  setBlocked(isBlocked: boolean): Promise<boolean>;
  isPending: boolean;
  /** Why the last attempt failed. */
  failure?: string;
}

export function useBlockPerson(id: string, onChanged?: (isBlocked: boolean) => void): Block {
  const reasonFor = useReason();
  const [request, attempt] = peopleApi.useSetBlockedMutation();
  return {
    isPending: attempt.isLoading,
    failure: attempt.error && reasonFor(attempt.error),
    async setBlocked(isBlocked) {
      const { error } = await request({ id, isBlocked });
      if (!error) onChanged?.(isBlocked);
      return !error;
    },
  };
}
