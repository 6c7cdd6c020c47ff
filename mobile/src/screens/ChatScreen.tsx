import type { ReactElement } from 'react';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { AgentChat } from '../features/agentChat/AgentChat';
import { useChatRole } from '../features/agentChat/useChatRole';
import { chatApi } from '../features/chat/state/chatApi';
import { ChatActions } from '../features/chat/thread/ChatActions';
import { ChatPlaceholder } from '../features/chat/thread/ChatPlaceholder';
import { PeerButton } from '../features/chat/thread/PeerButton';
import { Thread } from '../features/chat/thread/Thread';
import { useGetMyAgentQuery } from '../features/self/agentApi';
import type { ScreenProps } from '../navigation/routes';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactElement {
  const request = chatApi.useGetConversationQuery(route.params.conversationId);
  const agentId = request.currentData?.agentId;
  const myAgent = useGetMyAgentQuery(undefined, { skip: !agentId });
  const role = useChatRole(request.currentData);
  if (agentId && role === 'visitor') return <AgentChat agentId={agentId} />;

  const conversation = agentId && !role ? undefined : request.currentData;
  return (
    <Screen>
      <Header
        divider
        onBack={navigation.goBack}
        actions={conversation && <ChatActions conversation={conversation} />}
      >
        {conversation && <PeerButton peer={conversation.peer} />}
      </Header>
      {conversation ? (
        <Thread key={conversation.id} conversation={conversation} />
      ) : (
        <ChatPlaceholder request={agentId ? myAgent : request} />
      )}
    </Screen>
  );
}
