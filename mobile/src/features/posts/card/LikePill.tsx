import type { Post } from '@meanwhile/contract';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaction } from '../useReaction';
import { ActionPill } from './ActionPill';

interface Props {
  post: Post;
  isBare?: boolean;
  isUpright?: boolean;
}

export function LikePill({ post, ...shape }: Props): ReactElement {
  const { t } = useTranslation();
  const { counts, isOn, toggle } = useReaction(post, 'like');
  return (
    <ActionPill
      icon={Heart}
      label={t('posts.actions.like')}
      count={counts.likes}
      isOn={isOn}
      onTone="danger"
      isSolid
      {...shape}
      onPress={toggle}
    />
  );
}
