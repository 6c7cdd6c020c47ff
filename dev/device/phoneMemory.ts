import type { Permission } from '@meanwhile/mobile/src/device/permissions';

export type PhoneSwitch = 'offline' | 'hold-push' | `deny-${Permission}`;
type Slot = PhoneSwitch | 'refreshToken' | 'pushToken' | 'testLogin' | 'link' | `app/${string}`;

/** One phone's share of the browser's storage. The panel writes here too, and the phone hears it. */
export interface PhoneMemory {
  read(slot: Slot): string | null;
  write(slot: Slot, value: string | null): void;
  isOn(name: PhoneSwitch): boolean;
  turn(name: PhoneSwitch, isOn: boolean): void;
  wipe(): void;
}

export function storageKey(phone: string, slot: Slot | ''): string {
  return `meanwhile/${phone}/${slot}`;
}

export function onMemoryChange(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

function store(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
  // The browser tells every frame but the one that wrote.
  dispatchEvent(new StorageEvent('storage'));
}

export function phoneMemory(phone: string): PhoneMemory {
  const memory: PhoneMemory = {
    read: (slot) => localStorage.getItem(storageKey(phone, slot)),
    write: (slot, value) => store(storageKey(phone, slot), value),
    isOn: (name) => memory.read(name) === 'true',
    turn: (name, isOn) => memory.write(name, String(isOn)),
    wipe() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(storageKey(phone, '')));
      for (const key of keys) store(key, null);
    },
  };
  return memory;
}
