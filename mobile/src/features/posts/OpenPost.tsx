import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { useReason } from '../../api/useReason';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostCard } from './card/PostCard';
import { PostSkeleton } from './list/PostSkeleton';
import { postsApi } from './postsApi';
import { Discussion } from './replies/Discussion';
import { useWatching } from './replies/useWatching';
import { usePost } from './usePost';

export function OpenPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const {
    currentData: wasFound,
    error,
    isFetching,
    refetch,
  } = postsApi.useGetPostQuery(postId, useWatching());
  const post = usePost(postId);

  if (post?.isBlurred)
    return (
      <Stack gutter>
        <PostCard postId={postId} />
      </Stack>
    );
  if (post) return <Discussion post={post} />;
  if (error && !failedWith(error, 'not_found'))
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  if (!error && (isFetching || !wasFound)) return <PostSkeleton count={1} />;
  return (
    <EmptyState
      icon={EyeOff}
      title={t('posts.gone.title')}
      message={t('posts.gone.message')}
      action={{
        label: t('posts.gone.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Flow' }),
      }}
    />
  );
}
