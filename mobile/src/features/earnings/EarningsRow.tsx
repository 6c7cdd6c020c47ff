import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavRow } from '../../components/NavRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function EarningsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NavRow
      icon={TrendingUp}
      tone="accent"
      title={t('earnings.title')}
      subtitle={t('earnings.about')}
      onPress={() => navigation.navigate('Earnings')}
    />
  );
}
