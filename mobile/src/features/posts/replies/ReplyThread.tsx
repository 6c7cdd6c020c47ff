import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../app/hooks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { CommentThreadBar } from '../../self/CommentThreadBar';
import { selectPost } from '../state/posts';
import type { Entry } from '../state/readPosts';
import { usePost } from '../usePost';
import { ReplyBody } from './ReplyBody';

interface Props {
  entry: Entry;
  onAnswer(replyId: string): void;
}

/** A reply and its first answers. The rest are on the reply's own screen. */
export const ReplyThread = memo(function ReplyThread({
  entry: { id, answerIds = [] },
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const shownIds = useAppSelector(
    (state) => answerIds.filter((answerId) => selectPost(state, answerId)),
    shallowEqual,
  );
  const unshown = (usePost(id)?.counts.replies ?? 0) - shownIds.length;
  const open = (postId: string): void => navigation.navigate('Post', { postId });

  return (
    <Card style={styles.card}>
      <ReplyBody replyId={id} onAnswer={() => onAnswer(id)} />
      {shownIds.length > 0 && (
        <Stack style={styles.answers}>
          {shownIds.map((answerId) => (
            <ReplyBody key={answerId} replyId={answerId} onAnswer={() => open(answerId)} />
          ))}
        </Stack>
      )}
      {unshown > 0 && (
        <Button
          compact
          variant="ghost"
          label={t('posts.replies.more', { count: unshown })}
          onPress={() => open(id)}
        />
      )}
      <CommentThreadBar commentId={id} />
    </Card>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  answers: {
    gap: spacing.sm,
    marginLeft: spacing.sm,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: colors.border,
  },
}));
