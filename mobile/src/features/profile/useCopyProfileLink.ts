import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { linkTo } from '../../navigation/links';

export function useCopyProfileLink(userId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const toast = useToast();
  const reasonFor = useReason();
  return () =>
    clipboard.copy(linkTo('people', userId)).then(
      () => toast.show(t('profile.linkCopied')),
      (error: unknown) => toast.error(reasonFor(error)),
    );
}
