import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import type { PermissionGate } from './usePermission';

/** After a denial: a sheet that explains, and a line that stays beside the disabled button. */
export function PermissionHelp({ gate }: { gate: PermissionGate }): ReactElement | null {
  const { t } = useTranslation();
  if (!gate.isDenied) return null;
  const words = `onboarding.permissions.${gate.permission}` as const;
  return (
    <>
      <Notice
        message={t(`${words}.off`)}
        action={{ label: t('onboarding.permissions.settings'), onPress: gate.openSettings }}
      />
      <ConfirmSheet
        visible={gate.isExplaining}
        title={t(`${words}.title`)}
        message={t(`${words}.why`)}
        confirmLabel={t('onboarding.permissions.openSettings')}
        cancelLabel={t('onboarding.permissions.notNow')}
        onConfirm={gate.openSettings}
        onClose={gate.dismiss}
      />
    </>
  );
}
