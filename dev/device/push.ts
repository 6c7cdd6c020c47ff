import { devApi } from '../page/devServer';
import { isOnline } from './network';
import { raiseBanner } from './pushBanner';
import { standInPush } from './standInPush';
import { thisPhone } from './thisPhone';

export const push = standInPush({
  devApi,
  savedToken: {
    read: async () => thisPhone.read('pushToken'),
    write: async (token) => thisPhone.write('pushToken', token),
  },
  isHeld: () => !isOnline() || thisPhone.isOn('hold-push'),
  raiseBanner,
});
