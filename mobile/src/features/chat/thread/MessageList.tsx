import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { rowEstimate } from '../../../components/rowEstimate';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../theme/tokens';
import type { History } from '../state/history';
import { MessageRow } from './MessageRow';
import type { PlacedEntry } from './timeline';
import { TypingBubble } from './TypingBubble';
import type { MessageActions } from './useMessageActions';
import { useOlderMessages } from './useOlderMessages';

const SHORTEST_ROW = 62;

interface Props extends Pick<History, 'olderCursor'> {
  conversationId: string;
  peerName: string;
  timeline: PlacedEntry[];
  actions: MessageActions;
  opening?: ReactElement;
  ending?: ReactElement;
}

export function MessageList({
  conversationId,
  peerName,
  timeline,
  olderCursor,
  actions,
  opening,
  ending,
}: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<LegendListRef>(null);
  const older = useOlderMessages(conversationId, olderCursor);
  const last = timeline.at(-1);
  const justWritten = last?.delivery === 'pending' ? last.rowKey : undefined;

  useEffect(() => {
    if (justWritten) void list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <View style={styles.fill}>
      <LegendList
        ref={list}
        data={timeline}
        keyExtractor={(entry) => entry.rowKey}
        renderItem={({ item }) => <MessageRow {...item} peerName={peerName} actions={actions} />}
        estimatedItemSize={rowEstimate(timeline.length, SHORTEST_ROW)}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={older.load}
        ListHeaderComponent={olderCursor ? undefined : opening}
        ListFooterComponent={
          <View style={styles.end}>
            <TypingBubble conversationId={conversationId} peerName={peerName} />
            {ending}
          </View>
        }
        style={styles.fill}
      />
      <View style={styles.overTop}>
        {older.isLoading && <Tag label={t('chat.history.loadingOlder')} />}
        {older.hasFailed && (
          <Notice
            tone="danger"
            message={t('chat.history.olderFailed')}
            action={{ label: t('common.tryAgain'), onPress: older.load }}
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  end: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  overTop: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
