import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { systemClock } from '../adapters/clock';
import { appleRootFingerprint } from '../adapters/stores/appleSignature';
import { appleStore } from '../adapters/stores/appleStore';
import { googleUrls } from '../adapters/stores/googleApi';
import { googleStore } from '../adapters/stores/googleStore';
import type { Store, Stores } from '../adapters/stores/store';
import { readSettings, type Environment } from './environment';

const appId = z.string('the app’s id in that store, such as app.meanwhile').regex(/^\w[\w.-]*$/);
const keyFileAdvice = 'the path of a service account’s JSON key';
const keyFile = z.object({ client_email: z.string(), private_key: z.string() });

const serviceAccount = z.string(keyFileAdvice).transform((path, check) => {
  try {
    const key = keyFile.parse(JSON.parse(readFileSync(path, 'utf8')));
    return { email: key.client_email, privateKey: createPrivateKey(key.private_key) };
  } catch {
    check.addIssue(keyFileAdvice);
    return z.NEVER;
  }
});

const google = z.object({ GOOGLE_PACKAGE_NAME: appId, GOOGLE_KEY_FILE: serviceAccount });

export const storeSettings = google.extend({ APPLE_BUNDLE_ID: appId }).partial();

/** A store is on once it has settings. Google needs both of its own. */
export function storesFromEnvironment(env: Environment): Stores {
  const { APPLE_BUNDLE_ID: bundleId, ...forGoogle } = readSettings(storeSettings, env);
  const stores = new Map<string, Store>();
  if (bundleId) {
    stores.set('apple', appleStore({ bundleId, rootFingerprint: appleRootFingerprint }));
  }
  if (Object.keys(forGoogle).length > 0) {
    const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_KEY_FILE: account } = readSettings(
      google,
      env,
    );
    stores.set('google', googleStore({ packageName, ...account, ...googleUrls }, systemClock));
  }
  return stores;
}
