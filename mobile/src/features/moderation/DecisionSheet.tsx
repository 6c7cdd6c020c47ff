import type { CaseAction, ModerationCase } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { ReasonSheet } from '../reports/ReasonSheet';
import { moderationApi } from './moderationApi';

interface Props {
  item: ModerationCase;
  action: CaseAction;
  onClose(): void;
}

export function DecisionSheet({ item, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [decide] = moderationApi.useDecideCaseMutation();
  const name = item.author.displayName;
  const isToldWhy = action === 'ban' || action === 'suspend_agent';

  async function confirm(reason: string): Promise<void> {
    await decide({ id: item.id, action, reason }).unwrap();
    onClose();
    toast.show(t(`moderation.actions.${action}.done`));
  }

  return (
    <ReasonSheet
      title={t(`moderation.actions.${action}.title`, { name })}
      message={t(`moderation.actions.${action}.message`)}
      fieldLabel={t(isToldWhy ? 'moderation.toldReason' : 'moderation.note')}
      whenEmpty={isToldWhy ? 'moderation.toldReasonMissing' : undefined}
      confirmLabel={t(`moderation.actions.${action}.label`)}
      danger={action !== 'dismiss'}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
