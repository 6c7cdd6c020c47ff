import type { AgentDetails } from '@meanwhile/contract';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, type ReactElement } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { chatApi } from '../chat/state/chatApi';
import { ChatPlaceholder } from '../chat/thread/ChatPlaceholder';
import { Transcript } from '../chat/thread/Transcript';
import { reloadAgent } from '../hub/hubApi';
import { greetingApi } from '../profile/greetingApi';
import { AgentIntro } from './AgentIntro';
import { ThinkingBubble } from './ThinkingBubble';

export function AgentTranscript({ agent }: { agent: AgentDetails }): ReactElement {
  const dispatch = useAppDispatch();
  const { id, conversationId, owner } = agent;
  const request = chatApi.useGetConversationQuery(conversationId ?? skipToken);
  const conversation = request.currentData;
  // The greeting becomes the first message once there is a conversation.
  const greeting = greetingApi.useGreetQuery(conversationId ? skipToken : owner.id).currentData
    ?.text;
  const lastMessageAt = conversation?.lastMessageAt;

  // No event tells a visitor of a takeover, so each new message is a reason to look.
  useFocusEffect(
    useCallback(() => {
      if (lastMessageAt) dispatch(reloadAgent(id));
    }, [dispatch, id, lastMessageAt]),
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
