import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { useToast } from '../../../components/useToast';
import { useDevice } from '../../../device/DeviceContext';
import { linkTo } from '../../../navigation/links';

export function useCopyPostLink(postId: string, closeMenu: () => void): () => void {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const toast = useToast();
  const reasonFor = useReason();
  return () => {
    closeMenu();
    clipboard.copy(linkTo('posts', postId)).then(
      () => toast.show(t('posts.menu.copied')),
      (error: unknown) => toast.error(reasonFor(error)),
    );
  };
}
