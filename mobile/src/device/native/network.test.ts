import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { expect, it, vi } from 'vitest';
import { network } from './network';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn() },
}));
vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));

it('is offline only when the phone knows that it is', () => {
  vi.mocked(NetInfo.addEventListener).mockImplementation((report) => {
    for (const isConnected of [null, false, true]) report({ isConnected });
    return vi.fn();
  });
  const states = [];

  network.subscribe((isOnline) => states.push(isOnline));
  expect(states).toEqual([true, false, true]);
});

it('looks again when the app returns, and stops both watches together', () => {
  const [unsubscribe, remove] = [vi.fn(), vi.fn()];
  vi.mocked(NetInfo.addEventListener).mockReturnValue(unsubscribe);
  vi.mocked(AppState.addEventListener).mockImplementation((_event, report) => {
    for (const state of ['inactive', 'background', 'active']) report(state);
    return { remove };
  });

  const stop = network.subscribe(vi.fn());
  expect(NetInfo.refresh).toHaveBeenCalledOnce();

  stop();
  expect(unsubscribe).toHaveBeenCalledOnce();
  expect(remove).toHaveBeenCalledOnce();
});
