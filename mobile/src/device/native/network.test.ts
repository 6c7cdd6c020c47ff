import NetInfo from '@react-native-community/netinfo';
import { expect, it, vi } from 'vitest';
import { network } from './network';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));

it('is offline only when the phone knows that it is', () => {
  const unsubscribe = vi.fn();
  vi.mocked(NetInfo.addEventListener).mockImplementation((report) => {
    for (const isConnected of [null, false, true]) report({ isConnected });
    return unsubscribe;
  });
  const states = [];

  expect(network.subscribe((isOnline) => states.push(isOnline))).toBe(unsubscribe);
  expect(states).toEqual([true, false, true]);
});
