import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetMyAgentQuery } from '../self/agentApi';
import { statusOf } from '../self/status';
import { useMe } from '../session/useMe';
import { AgentSummary } from './AgentSummary';

export function StudioCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const { data: agent } = useGetMyAgentQuery();
  if (!agent) return null;

  const isActive = agent.state === 'active';
  const isDraft = agent.state === 'draft';
  return (
    <Card
      tone={isActive ? 'self' : 'plain'}
      onPress={() => navigation.navigate(isDraft ? 'AgentSetup' : 'AgentStudio')}
    >
      <AgentSummary
        leadsOn
        owner={me}
        title={t(`self.status.headline.${statusOf(agent)}`)}
        subtitle={t(isDraft ? 'self.status.detail.draft' : 'profile.self.studio')}
        isActive={isActive}
      />
    </Card>
  );
}
