import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';

/** Opens an address in another app, and spells it out if no app takes it. */
export function useOpenAddress(): (address: string, url?: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  return (address, url = address) => {
    links.open(url).catch(() => toast.error(t('settings.notOpened', { address })));
  };
}
