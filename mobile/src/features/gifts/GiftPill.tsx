import type { Post } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionPill } from '../posts/card/ActionPill';
import { selectMyId } from '../session/sessionSlice';
import { GiftSheet } from './GiftSheet';

/** Opens the shop. On your own post it shows once there are gifts, and opens Earnings. */
export function GiftPill({
  post,
  isUpright,
}: {
  post: Post;
  isUpright?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMine = useAppSelector(selectMyId) === post.authorId;
  const [isOpen, setOpen] = useState(false);
  if (isMine && !post.counts.gifts) return null;
  return (
    <>
      <ActionPill
        icon={Gift}
        label={t(isMine ? 'gifts.yours' : 'gifts.open')}
        count={post.counts.gifts}
        isUpright={isUpright}
        onPress={() => (isMine ? navigation.navigate('Earnings') : setOpen(true))}
      />
      <GiftSheet
        visible={isOpen}
        target={{ kind: post.type, id: post.id }}
        recipient={post.author}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
