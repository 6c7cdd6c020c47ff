import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission as SystemPermission,
} from 'react-native-permissions';
import type { Permission, Permissions } from '../permissions';

/** Null where the system needs no permission, as for Android's photo picker. */
const systemPermissions: Record<Permission, Record<'ios' | 'android', SystemPermission | null>> = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  photos: { ios: PERMISSIONS.IOS.PHOTO_LIBRARY, android: null },
};

async function isAllowed(permission: Permission, getStatus: typeof check): Promise<boolean> {
  const systemPermission = Platform.select(systemPermissions[permission]);
  if (!systemPermission) return true;
  const status = await getStatus(systemPermission);
  return status === 'granted' || status === 'limited';
}

export const permissions: Permissions = {
  request: (permission) => isAllowed(permission, request),
  isGranted: (permission) => isAllowed(permission, check),
  openSettings: () => openSettings('application'),
};
