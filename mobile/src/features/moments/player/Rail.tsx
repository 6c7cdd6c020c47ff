import type { Post } from '@meanwhile/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme/makeStyles';
import { GiftPill } from '../../gifts/GiftPill';
import { ActionPill } from '../../posts/card/ActionPill';
import { LikePill } from '../../posts/card/LikePill';
import { PostMenu } from '../../posts/card/PostMenu';
import { useReaction } from '../../posts/useReaction';
import { FollowBadge } from './FollowBadge';
import { RepliesSheet } from './RepliesSheet';

export function Rail({ post, canHide }: { post: Post; canHide?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const repost = useReaction(post, 'repost');
  const save = useReaction(post, 'save');
  const [sheet, setSheet] = useState<'replies' | 'menu'>();
  const close = (): void => setSheet(undefined);
  return (
    <Stack gap="md" align="center">
      <FollowBadge person={post.author} />
      <Stack style={styles.actions}>
        <LikePill post={post} isUpright />
        <ActionPill
          isUpright
          icon={MessageCircle}
          label={t('posts.actions.reply')}
          count={post.counts.replies}
          onPress={() => setSheet('replies')}
        />
        {post.audience === 'public' && (
          <ActionPill
            isUpright
            icon={Repeat2}
            label={t('posts.actions.repost')}
            count={repost.counts.reposts}
            isOn={repost.isOn}
            onPress={repost.toggle}
          />
        )}
        <GiftPill post={post} isUpright />
        <ActionPill
          isUpright
          isSolid
          icon={Bookmark}
          label={t('posts.actions.save')}
          isOn={save.isOn}
          onPress={save.toggle}
        />
        <ActionPill
          isUpright
          icon={Ellipsis}
          label={t('posts.menu.open')}
          onPress={() => setSheet('menu')}
        />
      </Stack>
      {sheet === 'replies' && <RepliesSheet postId={post.id} onClose={close} />}
      {sheet === 'menu' && <PostMenu post={post} canHide={canHide} onClose={close} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  actions: {
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
