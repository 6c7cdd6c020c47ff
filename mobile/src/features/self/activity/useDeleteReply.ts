import type { AgentAction } from '@meanwhile/contract';
import { useReason } from '../../../api/useReason';
import { useDeleteMessage } from '../../chat/useDeleteMessage';
import { postsApi } from '../../posts/postsApi';
import { useDeleteGreetingMutation } from '../activityApi';

export function useDeleteReply({
  trigger,
  threadId,
}: AgentAction): ReturnType<typeof useDeleteMessage> {
  const reasonFor = useReason();
  const messageDeletion = useDeleteMessage(threadId);
  const mutations = {
    comment: postsApi.useDeletePostMutation(),
    profile_visit: useDeleteGreetingMutation(),
  };
  if (trigger === 'dm' || trigger === 'hub_chat') return messageDeletion;

  const [requestDeletion, { isLoading, error }] = mutations[trigger];
  return {
    isPending: isLoading,
    failure: error && reasonFor(error),
    remove: async (id) => !(await requestDeletion(id)).error,
  };
}
