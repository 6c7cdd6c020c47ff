import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Permission } from '../../device/permissions';

export interface PermissionGate {
  permission: Permission;
  /** Disable the related button while this holds. It lifts once the settings allow it. */
  isDenied: boolean;
  isExplaining: boolean;
  /** Asks if need be, and tells whether to go ahead. A no opens the explanation. */
  ask(): Promise<boolean>;
  openSettings(): Promise<void>;
  dismiss(): void;
}

/** Draw a `PermissionHelp` with the result. */
export function usePermission(permission: Permission): PermissionGate {
  const { permissions } = useDevice();
  const [isDenied, setDenied] = useState(false);
  const [isExplaining, setExplaining] = useState(false);

  const checkAgain = useCallback(async () => {
    if (await permissions.isGranted(permission)) setDenied(false);
  }, [permissions, permission]);

  useEffect(() => {
    if (!isDenied) return;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkAgain();
    });
    return () => watch.remove();
  }, [isDenied, checkAgain]);

  return {
    permission,
    isDenied,
    isExplaining: isDenied && isExplaining,
    dismiss: () => setExplaining(false),

    async ask() {
      const isAllowed = await permissions.request(permission);
      setDenied(!isAllowed);
      setExplaining(!isAllowed);
      return isAllowed;
    },

    async openSettings() {
      setExplaining(false);
      await permissions.openSettings();
      await checkAgain();
    },
  };
}
