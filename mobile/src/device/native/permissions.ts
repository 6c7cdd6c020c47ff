import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission as SystemPermission,
} from 'react-native-permissions';
import type { Permission, Permissions } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one of a list is enough. It is empty where none is needed, as for Android's photo picker. */
const systemPermissions: Record<Permission, Record<'ios' | 'android', SystemPermission[]>> = {
  camera: { ios: [IOS.CAMERA], android: [ANDROID.CAMERA] },
  microphone: { ios: [IOS.MICROPHONE], android: [ANDROID.RECORD_AUDIO] },
  photos: { ios: [IOS.PHOTO_LIBRARY], android: [] },
  location: {
    ios: [IOS.LOCATION_WHEN_IN_USE],
    // Android wants both in one request, and lets the person grant only the approximate one.
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
};

async function isAllowed(
  permission: Permission,
  getStatuses: typeof checkMultiple,
): Promise<boolean> {
  const needed = Platform.select(systemPermissions[permission]);
  if (!needed?.length) return true;
  const statuses = Object.values(await getStatuses(needed));
  return statuses.some((status) => status === 'granted' || status === 'limited');
}

export const permissions: Permissions = {
  // The library asks for whatever is still missing: after an approximate location, the precise one.
  request: async (permission) =>
    (await permissions.isGranted(permission)) || isAllowed(permission, requestMultiple),
  isGranted: (permission) => isAllowed(permission, checkMultiple),
  openSettings: () => openSettings('application'),
};
