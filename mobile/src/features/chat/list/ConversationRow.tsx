import type { Conversation } from '@meanwhile/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../api/useNow';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CountPill } from '../../../components/CountPill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatStamp, MINUTE_MS } from '../../../i18n/dates';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { useChatRole } from '../../agentChat/useChatRole';
import { Preview } from './Preview';

interface Props {
  conversation: Conversation;
}

/** It has no label of its own, so a screen reader reads all that it shows, the badge included. */
export const ConversationRow = memo(function ConversationRow({
  conversation,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { id, agentName, kind, peer, unreadCount } = conversation;
  const isVisitor = useChatRole(conversation) === 'visitor';

  return (
    <Card
      compact
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      style={[styles.card, isNarrow && styles.narrow]}
    >
      <Avatar
        name={peer.displayName}
        url={peer.avatarUrl}
        size={isNarrow ? 'md' : 'lg'}
        ring={isVisitor}
      />
      <Stack grow gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="strong" numberOfLines={1}>
            {isVisitor ? agentName : peer.displayName}
          </Text>
          <Corner conversation={conversation} />
        </Row>
        {kind === 'agent' && (
          <Text variant="caption" tone="self" numberOfLines={1}>
            {t(isVisitor ? 'agentChat.row.visitor' : 'agentChat.row.owner', {
              name: peer.displayName,
            })}
          </Text>
        )}
        <Row gap="sm" style={styles.summary}>
          <Row gap="xs" grow>
            <Preview conversation={conversation} />
          </Row>
          {unreadCount > 0 && (
            <View role="img" aria-label={t('chat.list.unread', { count: unreadCount })}>
              <CountPill count={unreadCount} />
            </View>
          )}
        </Row>
      </Stack>
    </Card>
  );
});

function Corner({ conversation: { lastMessageAt, needsYou, takenOver } }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  if (needsYou) return <Tag tone="warning" label={t('common.needsYou')} />;
  if (takenOver) return <Tag tone="accent" label={t('chat.list.takenOver')} />;
  return (
    <Text variant="caption" tone="muted" style={styles.stamp}>
      {lastMessageAt && formatStamp(lastMessageAt, now)}
    </Text>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  card: {
    minHeight: sizes.conversationRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  narrow: { gap: spacing.sm },
  stamp: { flexShrink: 0 },
  summary: { minHeight: spacing.xl },
}));
