import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { AccountSheet } from './AccountSheet';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Settings}
        label={t('onboarding.account.open')}
        onPress={() => setOpen(true)}
      />
      <AccountSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
