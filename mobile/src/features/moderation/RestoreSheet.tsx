import type { Decision } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/useToast';
import { moderationApi } from './moderationApi';
import { undoOf } from './undoOf';

interface Props {
  decision: Decision;
  onClose(): void;
}

export function RestoreSheet({ decision, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const [liftBan, lifting] = moderationApi.useLiftBanMutation();
  const [restoreAgent, restoring] = moderationApi.useRestoreAgentMutation();
  const { agentId, subject } = decision;
  const undo = undoOf(decision);
  const { error, isLoading } = undo === 'lift_ban' ? lifting : restoring;

  async function confirm(): Promise<void> {
    const outcome = await (undo === 'lift_ban' ? liftBan(subject.id) : restoreAgent(agentId));
    if (outcome.error) return;
    onClose();
    toast.show(t(`moderation.actions.${undo}.done`));
  }

  return (
    <ConfirmSheet
      visible
      title={t(`moderation.actions.${undo}.title`, { name: subject.displayName })}
      message={t(`moderation.actions.${undo}.message`)}
      confirmLabel={t(`moderation.actions.${undo}.label`)}
      loading={isLoading}
      error={error && reasonFor(error)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
