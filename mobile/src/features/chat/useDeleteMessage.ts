import { serverEvent } from '../../api/serverEvents';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { chatApi } from './state/chatApi';

interface Deletion {
  /** Resolves with whether the server confirmed it. */
  remove(messageId: string): Promise<boolean>;
  isPending: boolean;
  failure?: string;
}

export function useDeleteMessage(conversationId: string): Deletion {
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [requestDeletion, { isLoading, error }] = chatApi.useDeleteChatMessageMutation();
  return {
    isPending: isLoading,
    failure: error && reasonFor(error),
    async remove(messageId) {
      if ((await requestDeletion(messageId)).error) return false;
      // The event itself may be late, if the socket is reconnecting.
      dispatch(serverEvent('message:deleted')({ conversationId, messageId }));
      return true;
    },
  };
}
