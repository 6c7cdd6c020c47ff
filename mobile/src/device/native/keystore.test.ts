import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { beforeEach, expect, it, vi } from 'vitest';
import { keystore } from './keystore';
import { storage } from './storage';

const { keychain, appData } = vi.hoisted(() => ({ keychain: new Map(), appData: new Map() }));

vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  getGenericPassword: vi.fn(async ({ service }) => keychain.get(service) ?? false),
  setGenericPassword: vi.fn(async (_name, password, { service }) =>
    keychain.set(service, { password }),
  ),
  resetGenericPassword: async ({ service }) => keychain.delete(service),
}));
vi.mock('./storage', () => ({
  storage: {
    getItem: vi.fn(async (key) => appData.get(key) ?? null),
    setItem: async (key, value) => appData.set(key, value),
  },
}));

beforeEach(async () => {
  keychain.clear();
  appData.clear();
  await keystore.write('secret');
});

it('keeps the token in the keychain alone', async () => {
  expect(await keystore.read()).toBe('secret');
  expect(JSON.stringify([...appData])).not.toContain('secret');
});

it('has no token once cleared', async () => {
  await keystore.clear();
  expect(await keystore.read()).toBeNull();
});

it('wipes a token left by an earlier install', async () => {
  appData.clear();
  expect(await keystore.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

it('does not take unreadable storage for a new install', async () => {
  vi.mocked(storage.getItem).mockRejectedValueOnce(new Error('busy'));
  await expect(keystore.read()).rejects.toThrow('busy');
  expect(await keystore.read()).toBe('secret');
});

it('fails when the keychain does not save', async () => {
  vi.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(keystore.write('next')).rejects.toThrow('did not save');
});

it('has no token on a phone restored from a backup', async () => {
  keychain.clear();
  expect(await keystore.read()).toBeNull();
});

it('wipes a token that can no longer be decrypted', async () => {
  vi.mocked(getGenericPassword).mockRejectedValueOnce({ code: 'E_INTERNAL_ERROR' });
  expect(await keystore.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

it('keeps the token while the keychain is out of reach', async () => {
  const refusal = { code: 'E_STORAGE_ACCESS_ERROR' };
  vi.mocked(getGenericPassword).mockRejectedValueOnce(refusal);
  await expect(keystore.read()).rejects.toBe(refusal);
  expect(await keystore.read()).toBe('secret');
});
