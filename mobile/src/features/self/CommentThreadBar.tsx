import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { useTakeover } from '../chat/useTakeover';
import { usePost } from '../posts/usePost';
import { useMe } from '../session/useMe';
import { commentThreadsApi } from './commentThreadsApi';

/** Under a top-level comment on your own post: where your Digital Self stands in that thread. */
export function CommentThreadBar({ commentId }: { commentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const post = usePost(usePost(commentId)?.replyToId ?? undefined);
  const { currentData } = commentThreadsApi.useListCommentThreadsQuery(
    post?.authorId === me.id ? post.id : skipToken,
  );
  const { takeOver, handBack, isPending } = useTakeover(commentId, undefined, 'comment');
  const thread = currentData?.threads.find(({ threadId }) => threadId === commentId);
  if (!thread) return null;

  const { takenOver, replyDueAt } = thread;
  const standing = replyDueAt ? 'chat.wait.title' : 'chat.needsYou';
  return (
    <Row gap="sm" style={styles.bar}>
      <Stack grow role="status">
        <Text variant="label">{t(takenOver ? 'chat.takeover.title' : standing)}</Text>
        <Text variant="caption" tone="muted">
          {t('chat.wait.private')}
        </Text>
      </Stack>
      <Button
        compact
        variant="secondary"
        label={t(takenOver ? 'chat.takeover.handBack' : 'chat.takeover.takeOver')}
        loading={isPending}
        onPress={takenOver ? handBack : takeOver}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.selfWash,
  },
}));
