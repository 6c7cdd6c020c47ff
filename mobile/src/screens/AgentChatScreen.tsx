import type { ReactElement } from 'react';
import { AgentChat } from '../features/agentChat/AgentChat';
import type { ScreenProps } from '../navigation/routes';

export function AgentChatScreen({ route }: ScreenProps<'AgentChat'>): ReactElement {
  return <AgentChat agentId={route.params.agentId} />;
}
