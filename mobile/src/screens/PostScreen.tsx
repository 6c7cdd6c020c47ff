import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { AuthorMoments } from '../features/moments/player/AuthorMoments';
import { OpenPost } from '../features/posts/OpenPost';
import { usePost } from '../features/posts/usePost';
import { StoryViewer } from '../features/stories/viewer/StoryViewer';
import type { ScreenProps } from '../navigation/routes';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { postId, isPlayed } = route.params;
  const post = usePost(postId);
  const isReply = Boolean(post?.replyToId);
  if (post?.type === 'story') return <StoryViewer reels={[[postId]]} startId={postId} />;
  if (post?.type === 'moment' && isPlayed)
    return (
      <AuthorMoments
        key={postId}
        authorId={post.authorId}
        postId={postId}
        onBack={navigation.goBack}
      />
    );
  return (
    <Screen>
      <Header title={t(isReply ? 'posts.replies.one' : 'posts.title')} onBack={navigation.goBack} />
      <OpenPost postId={postId} />
    </Screen>
  );
}
