import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useHidePost } from './useHidePost';

export function HiddenPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const setHidden = useHidePost(postId);
  return (
    <Notice
      icon={EyeOff}
      message={t('posts.hidden.message')}
      action={{ label: t('posts.hidden.undo'), onPress: () => setHidden(false) }}
    />
  );
}
