import type { AgentDetails } from '@meanwhile/contract';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, type ReactElement } from 'react';
import { chatApi } from '../chat/state/chatApi';
import { ChatPlaceholder } from '../chat/thread/ChatPlaceholder';
import { Transcript } from '../chat/thread/Transcript';
import { greetingApi } from '../profile/greetingApi';
import { AgentIntro } from './AgentIntro';
import { ThinkingBubble } from './ThinkingBubble';

interface Props {
  agent: AgentDetails;
  /** No event tells a visitor of a takeover, so each new message is a reason to look. */
  onStale(): unknown;
}

export function AgentTranscript({ agent, onStale }: Props): ReactElement {
  const { conversationId, owner } = agent;
  const request = chatApi.useGetConversationQuery(conversationId ?? skipToken);
  const conversation = request.currentData;
  // The greeting becomes the first message once there is a conversation.
  const greeting = greetingApi.useGreetQuery(conversationId ? skipToken : owner.id).currentData
    ?.text;
  const lastMessageAt = conversation?.lastMessageAt;

  useFocusEffect(
    useCallback(() => {
      if (lastMessageAt) onStale();
    }, [lastMessageAt, onStale]),
  );

  if (conversationId && !conversation) return <ChatPlaceholder request={request} />;
  return (
    <Transcript
      conversation={conversation}
      peer={owner}
      outboxKey={agent.id}
      opening={<AgentIntro agent={agent} greeting={greeting} />}
      ending={<ThinkingBubble agent={agent} />}
    />
  );
}
