import type { Person } from '@meanwhile/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../app/hooks';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { selectPost } from '../state/posts';

interface Props {
  postId: string;
  repostedBy?: Person | null;
  isInFeed?: boolean;
}

export const PostCard = memo(function PostCard({ postId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const post = useAppSelector((state) => selectPost(state, postId));
  if (!post) return null;
  return (
    <Card role="article" aria-label={t('posts.by', { name: post.author.displayName })}>
      <Text>{post.text}</Text>
    </Card>
  );
});
