import LogOut from 'lucide-react-native/icons/log-out';
import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SheetRow } from '../../components/SheetRow';
import { signOut } from './sessionThunks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const [isLeaving, startLeaving] = useTransition();
  return (
    <>
      <SheetRow
        icon={LogOut}
        title={t('onboarding.account.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('onboarding.account.signOutTitle')}
        message={t('onboarding.account.signOutMessage')}
        confirmLabel={t('onboarding.account.signOut')}
        danger
        loading={isLeaving}
        onConfirm={() => startLeaving(() => dispatch(signOut()))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
