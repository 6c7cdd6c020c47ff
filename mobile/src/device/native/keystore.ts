import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keystore } from '../storage';
import { storage } from './storage';

const service = 'app.meanwhile.session';

// iOS keeps keychain entries after the app is removed. This mark goes with the app, so a token
// found without it was left by an earlier install.
const installMark = 'keystore:used';

export const keystore: Keystore = {
  async read(): Promise<string | null> {
    if ((await storage.getItem(installMark)) === null) {
      await keystore.clear();
      return null;
    }
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async write(refreshToken: string): Promise<void> {
    await storage.setItem(installMark, 'true');
    const saved = await setGenericPassword('refreshToken', refreshToken, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The keystore did not save the session.');
  },

  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
