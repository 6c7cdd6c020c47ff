import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { ActionPill } from '../card/ActionPill';
import { Byline } from '../card/Byline';
import { LikePill } from '../card/LikePill';
import { PostTags } from '../card/PostTags';
import { usePost } from '../usePost';

interface Props {
  replyId: string;
  onAnswer(): void;
}

export function ReplyBody({ replyId, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const reply = usePost(replyId);
  if (!reply) return null;

  const name = reply.author.displayName;
  return (
    <Stack
      role="article"
      aria-label={t(reply.byAgent ? 'posts.replies.bySelf' : 'posts.replies.by', { name })}
      gap="xs"
      style={reply.byAgent && styles.bySelf}
    >
      <Byline post={reply} />
      <PostTags post={reply} />
      <Text selectable>{reply.text}</Text>
      <Row style={styles.actions}>
        <LikePill post={reply} isBare />
        <ActionPill
          icon={MessageCircle}
          label={t('posts.replies.answer', { name })}
          count={reply.counts.replies}
          isBare
          onPress={onAnswer}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  bySelf: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radius.row,
    borderWidth: sizes.hairline,
    borderColor: colors.selfBorder,
    backgroundColor: colors.selfWash,
  },
  actions: { marginLeft: -spacing.md, marginTop: -spacing.xs },
}));
