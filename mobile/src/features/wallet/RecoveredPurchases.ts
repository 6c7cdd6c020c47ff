import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useOnPurchaseRecovered } from './useOnPurchaseRecovered';

export function RecoveredPurchases(): null {
  const { t } = useTranslation();
  const toast = useToast();
  useOnPurchaseRecovered(() => toast.show(t('wallet.recovered')));
  return null;
}
