import { Linking, Platform } from 'react-native';
import { expect, it, vi } from 'vitest';
import { maps } from './maps';

vi.mock('react-native', () => ({ Platform: {}, Linking: { openURL: vi.fn() } }));

it.each([
  ['ios', 'https://maps.apple.com/?ll=-33.500000,0.000000&q=Tea%20%26%20clay'],
  ['android', 'geo:0,0?q=-33.500000,0.000000(Tea%20%26%20clay)'],
])('links to the maps app of %s', async (system, link) => {
  Platform.OS = system;
  await maps.open({ lat: -33.5, lng: 1e-7 }, 'Tea & clay');
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});
