import type { AgentDetails } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { useAppSelector } from '../../app/hooks';
import { outbox } from '../chat/state/outbox';
import { DotsBubble } from '../chat/thread/DotsBubble';

export function ThinkingBubble({ agent }: { agent: AgentDetails }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const asked = useAppSelector((state) => outbox.selectors.nextIn(state, agent.id));
  const isUploading = asked?.file && !asked.uploadId;
  if (!asked || isUploading || !isOnline || agent.ownerAnswers) return null;
  return <DotsBubble byAgent label={t('agentChat.thinking', { name: agent.name })} />;
}
