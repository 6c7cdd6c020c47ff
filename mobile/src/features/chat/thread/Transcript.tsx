import type { Conversation } from '@meanwhile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useIsOnline } from '../../../api/useIsOnline';
import { useReason } from '../../../api/useReason';
import { useAppSelector } from '../../../app/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { chatApi } from '../state/chatApi';
import { emptyHistory } from '../state/history';
import { outbox } from '../state/outbox';
import { ChatSkeleton } from './ChatSkeleton';
import { firstUnreadId } from './firstUnread';
import { MessageList } from './MessageList';
import { MessageOverlay } from './MessageOverlay';
import { noticeMargins } from './noticeMargins';
import { buildTimeline } from './timeline';
import { useMessageActions } from './useMessageActions';
import { useReadMark } from './useReadMark';

export function Transcript({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const { id, peer, peerReadSeq } = conversation;
  const { data: history, error, isFetching, refetch } = chatApi.useGetHistoryQuery(id);
  const { messages, olderCursor } = history ?? emptyHistory;
  const unsent = useAppSelector((state) => outbox.selectors.in(state, id), shallowEqual);
  const [whenOpened] = useState(conversation);
  const unreadId = firstUnreadId(whenOpened, { messages, olderCursor });
  const timeline = useMemo(
    () => buildTimeline(messages, unsent, { peerId: peer.id, peerReadSeq, unreadId }),
    [messages, unsent, peer.id, peerReadSeq, unreadId],
  );
  const { overlay, actions } = useMessageActions();
  useReadMark(conversation, messages.at(-1)?.seq ?? 0);

  if (!timeline.length) {
    if (history) {
      const message = t('chat.history.empty', { name: peer.displayName });
      return (
        <EmptyState icon={MessageCircle} title={t('chat.history.emptyTitle')} message={message} />
      );
    }
    return error ? (
      <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />
    ) : (
      <ChatSkeleton />
    );
  }

  return (
    <>
      {error && isOnline && (
        <Notice
          tone="danger"
          message={reasonFor(error)}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
          style={noticeMargins}
        />
      )}
      <MessageList
        conversationId={id}
        peerName={peer.displayName}
        timeline={timeline}
        olderCursor={olderCursor}
        actions={actions}
      />
      {overlay && (
        <MessageOverlay
          conversation={conversation}
          timeline={timeline}
          overlay={overlay}
          actions={actions}
        />
      )}
    </>
  );
}
