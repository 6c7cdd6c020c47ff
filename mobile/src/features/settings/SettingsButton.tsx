import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
