import type { AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../components/useToast';
import { useDeleteReply } from './useDeleteReply';

interface Props {
  entry: AgentAction;
  onClose(): void;
}

export function DeleteReplySheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { outputMessageId: messageId, trigger, person } = entry;
  const { remove, isPending, failure } = useDeleteReply(entry);

  async function confirm(): Promise<void> {
    if (!messageId || !(await remove(messageId))) return;
    toast.show(t(`self.deletion.${trigger}.done`));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t(`self.deletion.${trigger}.title`)}
      message={t(`self.deletion.${trigger}.message`, { name: person?.displayName })}
      confirmLabel={t('common.delete')}
      loading={isPending}
      error={failure}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
