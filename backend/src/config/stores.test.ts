import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { storesFromEnvironment } from './stores';

test('a store is on only once it has its settings', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'meanwhile-key-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = {
    client_email: 'a@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const GOOGLE_KEY_FILE = path.join(folder, 'key.json');
  await writeFile(GOOGLE_KEY_FILE, JSON.stringify(key));

  const names = (env = {}) => [...storesFromEnvironment(env).keys()];
  expect(names()).toEqual([]);
  expect(names({ APPLE_BUNDLE_ID: 'app.meanwhile' })).toEqual(['apple']);
  expect(names({ GOOGLE_PACKAGE_NAME: 'app.meanwhile', GOOGLE_KEY_FILE })).toEqual(['google']);
});

test.each([
  [undefined, 'GOOGLE_KEY_FILE is missing'],
  ['no-such-key.json', 'GOOGLE_KEY_FILE must be the path of a service account’s JSON key'],
])('GOOGLE_KEY_FILE=%s is explained', (GOOGLE_KEY_FILE, advice) => {
  const env = { GOOGLE_PACKAGE_NAME: 'app.meanwhile', GOOGLE_KEY_FILE };
  expect(() => storesFromEnvironment(env)).toThrow(advice);
});
