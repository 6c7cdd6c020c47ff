import Geolocation from '@react-native-community/geolocation';
import { expect, it, vi } from 'vitest';
import { location } from './location';

vi.mock('@react-native-community/geolocation', () => ({
  default: { setRNConfiguration: vi.fn(), getCurrentPosition: vi.fn() },
}));

it('gives the coordinates and nothing else', async () => {
  const coords = { latitude: 38.7, longitude: -9.1, altitude: 40 };
  Geolocation.getCurrentPosition.mockImplementation((succeed) => succeed({ coords }));
  expect(await location.current()).toEqual({ lat: 38.7, lng: -9.1 });
});

it('rejects with the reason when the phone finds none', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, fail) => fail({ message: 'Timed out' }));
  await expect(location.current()).rejects.toThrow('The phone gave no location: Timed out');
});

it('makes do with the network where GPS fails', async () => {
  Geolocation.getCurrentPosition.mockImplementation((succeed, fail, { enableHighAccuracy }) =>
    enableHighAccuracy
      ? fail({ message: 'No location provider available.' })
      : succeed({ coords: { latitude: 38, longitude: -9 } }),
  );
  expect(await location.current()).toEqual({ lat: 38, lng: -9 });
});
