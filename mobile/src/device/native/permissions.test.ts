import { check, request } from 'react-native-permissions';
import { beforeEach, expect, it, vi } from 'vitest';
import { permissions } from './permissions';

const phone = vi.hoisted(() => ({ system: 'ios' }));

vi.mock('react-native', () => ({ Platform: { select: (choices) => choices[phone.system] } }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios camera', PHOTO_LIBRARY: 'ios photos' },
    ANDROID: { CAMERA: 'android camera' },
  },
  check: vi.fn(),
  request: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
  phone.system = 'ios';
});

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('takes "%s" as %s', async (status, isAllowed) => {
  vi.mocked(request).mockResolvedValue(status);
  expect(await permissions.request('photos')).toBe(isAllowed);
  expect(request).toHaveBeenCalledWith('ios photos');
});

it.each(['ios', 'android'])('checks the camera on %s without asking', async (system) => {
  phone.system = system;
  vi.mocked(check).mockResolvedValue('denied');
  expect(await permissions.isGranted('camera')).toBe(false);
  expect(check).toHaveBeenCalledWith(`${system} camera`);
  expect(request).not.toHaveBeenCalled();
});

it('opens photos on Android without asking', async () => {
  phone.system = 'android';
  expect(await permissions.request('photos')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});
