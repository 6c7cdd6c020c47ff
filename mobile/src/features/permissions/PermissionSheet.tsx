import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { PermissionGate } from './usePermission';

/** The explanation alone, for a button with no room beside it for `PermissionHelp`. */
export function PermissionSheet({ gate }: { gate: PermissionGate }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={gate.isExplaining}
      title={t(`permissions.${gate.permission}.title`)}
      message={t(`permissions.${gate.permission}.why`)}
      confirmLabel={t('permissions.openSettings')}
      cancelLabel={t('permissions.notNow')}
      onConfirm={gate.openSettings}
      onClose={gate.dismiss}
    />
  );
}
