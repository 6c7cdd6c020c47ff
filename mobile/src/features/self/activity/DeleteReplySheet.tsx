import type { AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverEvent } from '../../../api/serverEvents';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../components/useToast';
import { chatApi } from '../../chat/state/chatApi';

interface Props {
  entry: AgentAction;
  onClose(): void;
}

export function DeleteReplySheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reasonFor = useReason();
  const [requestDeletion, { isLoading, error }] = chatApi.useDeleteChatMessageMutation();
  const { outputMessageId: messageId, threadId: conversationId, person } = entry;

  async function confirm(): Promise<void> {
    if (!messageId || (await requestDeletion(messageId)).error) return;
    // The event itself may be late, if the socket is reconnecting.
    dispatch(serverEvent('message:deleted')({ conversationId, messageId }));
    toast.show(t('self.entry.deleted'));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t('self.entry.deleteTitle')}
      message={t('self.entry.deleteMessage', { name: person.displayName })}
      confirmLabel={t('common.delete')}
      loading={isLoading}
      error={error && reasonFor(error)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
