import { useSyncExternalStore } from 'react';
import type { TestLogin } from '../devApi';
import { onMemoryChange, phoneMemory, type PhoneMemory } from '../device/phoneMemory';
import { savedPreferences, savedSlot } from '../device/savedPreferences';
import { devApi } from './devServer';

export interface Phone {
  id: string;
  title: string;
  firstLogin: string;
  memory: PhoneMemory;
}

export const phones: Phone[] = [
  { id: 'owner', title: 'Owner’s phone', firstLogin: 'maya', memory: phoneMemory('owner') },
  { id: 'visitor', title: 'Visitor’s phone', firstLogin: 'theo', memory: phoneMemory('visitor') },
];

const communityKey = 'meanwhile/community';

/** Makes the phone as new, then signs it in if given a handle. Its app must not be running. */
export async function resetPhone({ memory }: Phone, handle: string | null): Promise<void> {
  const session = handle ? await devApi.startSession(handle) : null;
  memory.wipe();
  memory.write('refreshToken', session?.refreshToken ?? null);
  memory.write('testLogin', handle);
}

/** A new database has new ids, and makes this a first visit again. */
export async function signInOnFirstVisit(logins: TestLogin[]): Promise<void> {
  if (logins.some(({ id }) => localStorage.getItem(communityKey)?.includes(id))) return;
  const seeded = phones.filter((phone) => logins.some(({ handle }) => handle === phone.firstLogin));
  await Promise.all(seeded.map((phone) => resetPhone(phone, phone.firstLogin)));
  // The panel's hint starts in Messages.
  const preferences = savedPreferences({ appearance: 'dark', lastTab: 'Messages' });
  for (const { memory } of seeded) memory.write(savedSlot, preferences);
  localStorage.setItem(communityKey, logins.map(({ id }) => id).join());
}

export function useRemembered<Value>(read: () => Value): Value {
  return useSyncExternalStore(onMemoryChange, read);
}

export function usePhoneAccount(
  { memory }: Phone,
  logins: TestLogin[],
): { login?: TestLogin; name: string } {
  const handle = useRemembered(() => memory.read('testLogin'));
  const isSignedIn = useRemembered(() => memory.read('refreshToken') !== null);
  const login = logins.find((candidate) => candidate.handle === handle);
  return { login, name: login?.displayName ?? (isSignedIn ? 'Your own account' : 'Signed out') };
}
