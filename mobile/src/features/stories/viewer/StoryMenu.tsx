import type { Post } from '@meanwhile/contract';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../api/useNow';
import { useReason } from '../../../api/useReason';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useToast } from '../../../components/useToast';
import { useCopyPostLink } from '../../posts/card/useCopyPostLink';
import { postsApi } from '../../posts/postsApi';
import { SafetyRows } from '../../reports/SafetyRows';
import { postSubject } from '../../reports/subject';
import { msLeft } from '../reels';
import { storiesApi } from '../storiesApi';

interface Props {
  story: Post;
  isMine: boolean;
  onGone(): void;
  onClose(): void;
}

export function StoryMenu({ story, isMine, onGone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const { id, isHighlight } = story;
  const copyLink = useCopyPostLink(id, onClose);
  const isOver = msLeft(story, useNow(1000)) <= 0;
  const [deletePost, deletion] = postsApi.useDeletePostMutation();
  const [setHighlight, change] = storiesApi.useSetHighlightMutation();
  const [asking, setAsking] = useState<'delete' | 'remove'>();

  async function toggleHighlight(): Promise<void> {
    if (isHighlight && isOver) return setAsking('remove');
    const { error } = await setHighlight({ id, isHighlight: !isHighlight });
    onClose();
    if (error) toast.error(reasonFor(error));
    else toast.show(t(isHighlight ? 'stories.menu.removed' : 'stories.menu.kept'));
  }

  async function end(): Promise<void> {
    const ending = asking === 'delete' ? deletePost(id) : setHighlight({ id, isHighlight: false });
    if (!(await ending).error) onGone();
  }

  if (asking) {
    const { isLoading, error } = asking === 'delete' ? deletion : change;
    return (
      <ConfirmSheet
        visible
        danger
        title={t(`stories.menu.${asking}Title`)}
        message={t(`stories.menu.${asking}Message`)}
        confirmLabel={t(`stories.menu.${asking}Confirm`)}
        loading={isLoading}
        error={error && reasonFor(error)}
        onConfirm={end}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet visible title={t('stories.menu.open')} onClose={onClose}>
      {isMine && (
        <SheetRow
          icon={Sparkles}
          title={t(isHighlight ? 'stories.menu.remove' : 'stories.menu.keep')}
          subtitle={isHighlight ? undefined : t('stories.menu.keepHint')}
          disabled={change.isLoading}
          onPress={toggleHighlight}
        />
      )}
      <SheetRow icon={Link} title={t('posts.menu.copyLink')} onPress={copyLink} />
      {isMine && (
        <SheetRow
          icon={Trash}
          tone="danger"
          title={t('common.delete')}
          onPress={() => setAsking('delete')}
        />
      )}
      {!isMine && <SafetyRows subject={postSubject(story)} onClose={onClose} />}
    </Sheet>
  );
}
