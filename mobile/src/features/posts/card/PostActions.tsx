import type { Post } from '@meanwhile/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { makeStyles } from '../../../theme/makeStyles';
import { GiftPill } from '../../gifts/GiftPill';
import { useReaction } from '../useReaction';
import { ActionPill } from './ActionPill';
import { LikePill } from './LikePill';

export function PostActions({ post, onReply }: { post: Post; onReply(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const repost = useReaction(post, 'repost');
  const save = useReaction(post, 'save');
  return (
    <Row align="flex-start" style={styles.actions}>
      <Row grow wrap style={styles.pills}>
        <LikePill post={post} />
        <ActionPill
          icon={MessageCircle}
          label={t('posts.actions.reply')}
          count={post.counts.replies}
          onPress={onReply}
        />
        {post.audience === 'public' && !post.replyToId && (
          <ActionPill
            icon={Repeat2}
            label={t('posts.actions.repost')}
            count={repost.counts.reposts}
            isOn={repost.isOn}
            onPress={repost.toggle}
          />
        )}
        <GiftPill post={post} />
      </Row>
      <Row style={styles.save}>
        <ActionPill
          icon={Bookmark}
          label={t('posts.actions.save')}
          isOn={save.isOn}
          isSolid
          isBare
          onPress={save.toggle}
        />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  actions: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
  pills: { columnGap: spacing.xs + spacing.xxs },
  save: { marginRight: -spacing.sm },
}));
