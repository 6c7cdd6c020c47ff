import type { Conversation, Person } from '@meanwhile/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useIsOnline } from '../../../api/useIsOnline';
import { useReason } from '../../../api/useReason';
import { useAppSelector } from '../../../app/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { chatApi } from '../state/chatApi';
import { emptyHistory } from '../state/history';
import { outbox } from '../state/outbox';
import { ChatPlaceholder } from './ChatPlaceholder';
import { firstUnreadId } from './firstUnread';
import { MessageList } from './MessageList';
import { MessageOverlay } from './MessageOverlay';
import { noticeMargins } from './noticeMargins';
import { buildTimeline } from './timeline';
import { useMessageActions } from './useMessageActions';
import { useReadMark } from './useReadMark';

interface Props {
  /** An Agent Chat has none until its first message. */
  conversation?: Conversation;
  peer: Person;
  /** The `conversationId` of its unsent messages. */
  outboxKey: string;
  /** Above the first message. */
  opening?: ReactElement;
  /** Under the last one. */
  ending?: ReactElement;
}

export function Transcript({
  conversation,
  peer,
  outboxKey,
  opening,
  ending,
}: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const { id = outboxKey, peerReadSeq = 0 } = conversation ?? {};
  const request = chatApi.useGetHistoryQuery(conversation?.id ?? skipToken);
  const { data: history, error, refetch } = request;
  const { messages, olderCursor } = history ?? emptyHistory;
  const unsent = useAppSelector((state) => outbox.selectors.in(state, outboxKey), shallowEqual);
  const [whenOpened] = useState(conversation);
  const unreadId = whenOpened && firstUnreadId(whenOpened, { messages, olderCursor });
  const timeline = useMemo(
    () => buildTimeline(messages, unsent, { peerId: peer.id, peerReadSeq, unreadId }),
    [messages, unsent, peer.id, peerReadSeq, unreadId],
  );
  const { overlay, actions } = useMessageActions();
  useReadMark(conversation, messages.at(-1)?.seq ?? 0);

  if (!timeline.length) {
    if (conversation && !history) return <ChatPlaceholder request={request} />;
    if (opening) return <ScrollView contentContainerStyle={styles.opening}>{opening}</ScrollView>;
    const message = t('chat.history.empty', { name: peer.displayName });
    return (
      <EmptyState icon={MessageCircle} title={t('chat.history.emptyTitle')} message={message} />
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
        opening={opening}
        ending={ending}
        actions={actions}
      />
      {overlay && (
        <MessageOverlay
          conversationId={id}
          peer={peer}
          timeline={timeline}
          overlay={overlay}
          actions={actions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ opening: { flexGrow: 1 } });
