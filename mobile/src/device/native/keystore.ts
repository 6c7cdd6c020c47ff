import {
  ACCESSIBLE,
  ERROR_CODE,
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

async function startAfresh(): Promise<null> {
  await keystore.clear();
  return null;
}

export const keystore: Keystore = {
  async read(): Promise<string | null> {
    if ((await storage.getItem(installMark)) === null) return startAfresh();
    return getGenericPassword({ service }).then(
      (entry) => (entry ? entry.password : null),
      (error: { code?: string }) => {
        // Android has lost the key, for one. No retry helps, so the app would never open again.
        if (error.code === ERROR_CODE.INTERNAL_ERROR) return startAfresh();
        throw error;
      },
    );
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
