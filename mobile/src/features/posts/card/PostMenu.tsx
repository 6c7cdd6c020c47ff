import type { Post } from '@meanwhile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { useAppSelector } from '../../../app/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { SafetyRows } from '../../reports/SafetyRows';
import { postSubject } from '../../reports/subject';
import { selectMyId } from '../../session/sessionSlice';
import { postsApi } from '../postsApi';
import { useCopyPostLink } from './useCopyPostLink';
import { useHidePost } from './useHidePost';

interface Props {
  post: Post;
  canHide?: boolean;
  onClose(): void;
}

export function PostMenu({ post, canHide, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const isMine = useAppSelector(selectMyId) === post.authorId;
  const copyLink = useCopyPostLink(post.id, onClose);
  const setHidden = useHidePost(post.id);
  const [deletePost, deletion] = postsApi.useDeletePostMutation();
  const [isAsking, setAsking] = useState(false);

  function hide(): void {
    onClose();
    void setHidden(true);
  }

  if (isAsking) {
    return (
      <ConfirmSheet
        visible
        danger
        title={t(post.replyToId ? 'posts.menu.deleteReplyTitle' : 'posts.menu.deleteTitle')}
        message={t('posts.menu.deleteMessage')}
        confirmLabel={t('common.delete')}
        loading={deletion.isLoading}
        error={deletion.error && reasonFor(deletion.error)}
        onConfirm={() => deletePost(post.id)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t(post.replyToId ? 'posts.menu.openReply' : 'posts.menu.open')}
      onClose={onClose}
    >
      <SheetRow icon={Link} title={t('posts.menu.copyLink')} onPress={copyLink} />
      {canHide && !isMine && (
        <SheetRow
          icon={EyeOff}
          title={t('posts.menu.hide')}
          subtitle={t('posts.menu.hideHint')}
          onPress={hide}
        />
      )}
      {isMine && (
        <SheetRow
          icon={Trash}
          tone="danger"
          title={t('common.delete')}
          onPress={() => setAsking(true)}
        />
      )}
      {!isMine && <SafetyRows subject={postSubject(post)} onClose={onClose} />}
    </Sheet>
  );
}
