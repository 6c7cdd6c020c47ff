import type { ReactElement } from 'react';
import { useReason } from '../api/useReason';
import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { chatApi } from '../features/chat/state/chatApi';
import { ChatActions } from '../features/chat/thread/ChatActions';
import { ChatSkeleton } from '../features/chat/thread/ChatSkeleton';
import { PeerButton } from '../features/chat/thread/PeerButton';
import { Thread } from '../features/chat/thread/Thread';
import type { ScreenProps } from '../navigation/routes';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactElement {
  const reasonFor = useReason();
  const {
    currentData: conversation,
    error,
    isFetching,
    refetch,
  } = chatApi.useGetConversationQuery(route.params.conversationId);
  const placeholder = error ? (
    <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />
  ) : (
    <ChatSkeleton />
  );

  return (
    <Screen>
      <Header
        divider
        onBack={navigation.goBack}
        actions={conversation && <ChatActions conversation={conversation} />}
      >
        {conversation && <PeerButton peer={conversation.peer} />}
      </Header>
      {conversation ? <Thread key={conversation.id} conversation={conversation} /> : placeholder}
    </Screen>
  );
}
