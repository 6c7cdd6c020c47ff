import type { Media, Person } from '@meanwhile/contract';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../../app/hooks';
import { Card } from '../../../components/Card';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme/tokens';
import { MediaViewer } from '../../media/viewer/MediaViewer';
import { MomentPreview } from '../../moments/grid/MomentPreview';
import { selectIsHidden } from '../state/posts';
import { usePost } from '../usePost';
import { Byline } from './Byline';
import { Carousel } from './Carousel';
import { HiddenPost } from './HiddenPost';
import { PostActions } from './PostActions';
import { PostTags } from './PostTags';
import { PostText } from './PostText';
import { RepostLine } from './RepostLine';
import { RestrictedCover } from './RestrictedCover';

interface Props {
  postId: string;
  repostedBy?: Person | null;
  isInFeed?: boolean;
  /** Given on the post's own screen, where it shows whole. Elsewhere a tap leads there. */
  onReply?(): void;
}

export const PostCard = memo(function PostCard({
  postId,
  repostedBy,
  isInFeed,
  onReply,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const post = usePost(postId);
  const isHidden = useAppSelector((state) => selectIsHidden(state, postId));
  const [enlarged, setEnlarged] = useState<Media>();
  if (!post) return null;
  if (isHidden && isInFeed) return <HiddenPost postId={postId} />;

  const { displayName: name, handle } = post.author;
  const isOpen = onReply !== undefined;
  const open = (): void => navigation.navigate('Post', { postId });
  return (
    <Card
      role="article"
      aria-label={t('posts.by', { name })}
      tone={post.byAgent ? 'self' : 'plain'}
      gap="md"
      style={!post.isBlurred && styles.aboveActions}
    >
      {repostedBy && <RepostLine person={repostedBy} />}
      <Byline post={post} canHide={isInFeed} />
      <PostTags post={post} />
      {post.text ? <PostText text={post.text} onOpen={isOpen ? undefined : open} /> : null}
      {post.type === 'moment' && !post.isBlurred && <MomentPreview post={post} />}
      {post.type !== 'moment' && post.media.length > 0 && (
        <Carousel
          postId={postId}
          media={post.media}
          isHeld={Boolean(enlarged)}
          onPress={isOpen ? setEnlarged : open}
        />
      )}
      {post.isBlurred ? <RestrictedCover /> : <PostActions post={post} onReply={onReply ?? open} />}
      {enlarged && (
        <MediaViewer
          media={enlarged}
          title={name}
          subtitle={t('people.handle', { handle })}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ aboveActions: { paddingBottom: spacing.sm } });
