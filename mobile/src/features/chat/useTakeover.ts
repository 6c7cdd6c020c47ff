import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import type { Wording } from '../../i18n/useWording';
import { commentThreadsApi } from '../self/commentThreadsApi';
import { useStillRunning } from '../self/useStillRunning';
import { conversationChanged } from './state/cache';
import { chatApi } from './state/chatApi';

/** Each action resolves with whether the server confirmed it, and says why if it did not. */
interface Takeover {
  takeOver(): Promise<boolean>;
  handBack(): Promise<boolean>;
  isPending: boolean;
}

const { takeOverComments, handBackComments } = commentThreadsApi.endpoints;
const endpoints = {
  dm: chatApi.endpoints,
  hub_chat: chatApi.endpoints,
  comment: { takeOver: takeOverComments, handBack: handBackComments },
};

/**
 * `threadId` names a conversation, or for `comment` a top-level comment on your own post.
 * A failure goes to a toast, unless a sheet that would cover it passes `onFailure`.
 */
export function useTakeover(
  threadId: string,
  onFailure?: (reason: Wording) => void,
  trigger: keyof typeof endpoints = 'dm',
): Takeover {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { t } = useTranslation();
  const stillRunning = useStillRunning();
  const [requestTakeOver, takingOver] = endpoints[trigger].takeOver.useMutation();
  const [requestHandBack, handingBack] = endpoints[trigger].handBack.useMutation();
  const say = onFailure ?? ((reason: Wording) => toast.error(reason(t)));

  return {
    isPending: takingOver.isLoading || handingBack.isLoading,

    async takeOver() {
      const { error } = await requestTakeOver(threadId);
      if (error) say(stillRunning(error));
      else dispatch(conversationChanged({ id: threadId, takenOver: true, replyDueAt: null }));
      return !error;
    },

    async handBack() {
      const { error } = await requestHandBack(threadId);
      if (error) say(reasonOf(error));
      else dispatch(conversationChanged({ id: threadId, takenOver: false }));
      return !error;
    },
  };
}
