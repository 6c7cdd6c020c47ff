import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { chatApi, keepConversations } from './state/chatApi';

/** Returns a function that finds or starts the conversation with someone. */
export function useOpenChat(
  onOpened: (conversationId: string) => void,
): (userId: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reasonFor = useReason();
  const [open, { isLoading }] = chatApi.useOpenConversationMutation();

  return async (userId) => {
    if (isLoading) return;
    const { data, error } = await open(userId);
    if (failedWith(error, 'not_found')) return toast.error(t('chat.gone.account'));
    if (!data) return toast.error(reasonFor(error));
    dispatch(keepConversations([data]));
    onOpened(data.id);
  };
}
