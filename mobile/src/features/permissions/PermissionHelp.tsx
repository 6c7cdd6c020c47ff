import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PermissionSheet } from './PermissionSheet';
import type { PermissionGate } from './usePermission';

/** After a denial: a sheet that explains, and a line that stays beside the disabled button. */
export function PermissionHelp({ gate }: { gate: PermissionGate }): ReactElement | null {
  const { t } = useTranslation();
  if (!gate.isDenied) return null;
  return (
    <>
      <Notice
        message={t(`permissions.${gate.permission}.off`)}
        action={{ label: t('permissions.settings'), onPress: gate.openSettings }}
      />
      <PermissionSheet gate={gate} />
    </>
  );
}
