import type { AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../components/useToast';
import { useDeleteMessage } from '../../chat/useDeleteMessage';

interface Props {
  entry: AgentAction;
  onClose(): void;
}

export function DeleteReplySheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { outputMessageId: messageId, threadId, person } = entry;
  const { remove, isPending, failure } = useDeleteMessage(threadId);

  async function confirm(): Promise<void> {
    if (!messageId || !(await remove(messageId))) return;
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
      loading={isPending}
      error={failure}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
