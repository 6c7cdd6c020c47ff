import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Tappable } from '../../components/Tappable';
import { sizes } from '../../theme/tokens';
import { AccountSheet } from './AccountSheet';
import { useMe } from './useMe';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={t('onboarding.account.open')} onPress={() => setOpen(true)}>
        <Avatar name={me.displayName} url={me.avatarUrl} size={sizes.touch} />
      </Tappable>
      <AccountSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
