import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { beforeEach, expect, it, vi } from 'vitest';
import { permissions } from './permissions';

const phone = vi.hoisted(() => ({ system: 'ios' }));

vi.mock('react-native', () => ({ Platform: { select: (choices) => choices[phone.system] } }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios camera', PHOTO_LIBRARY: 'ios photos' },
    ANDROID: {
      CAMERA: 'android camera',
      ACCESS_FINE_LOCATION: 'fine',
      ACCESS_COARSE_LOCATION: 'coarse',
    },
  },
  checkMultiple: vi.fn(),
  requestMultiple: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
  vi.mocked(checkMultiple).mockResolvedValue({ any: 'denied' });
  phone.system = 'ios';
});

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('takes "%s" as %s', async (status, isAllowed) => {
  vi.mocked(requestMultiple).mockResolvedValue({ 'ios photos': status });
  expect(await permissions.request('photos')).toBe(isAllowed);
  expect(requestMultiple).toHaveBeenCalledWith(['ios photos']);
});

it.each(['ios', 'android'])('checks the camera on %s without asking', async (system) => {
  phone.system = system;
  vi.mocked(checkMultiple).mockResolvedValue({ [`${system} camera`]: 'denied' });
  expect(await permissions.isGranted('camera')).toBe(false);
  expect(checkMultiple).toHaveBeenCalledWith([`${system} camera`]);
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('opens photos on Android without asking', async () => {
  phone.system = 'android';
  expect(await permissions.request('photos')).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('makes do with an approximate location on Android', async () => {
  phone.system = 'android';
  vi.mocked(requestMultiple).mockResolvedValue({ fine: 'blocked', coarse: 'granted' });
  expect(await permissions.request('location')).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
});

it('does not ask again once it has an approximate location', async () => {
  phone.system = 'android';
  vi.mocked(checkMultiple).mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await permissions.request('location')).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});
