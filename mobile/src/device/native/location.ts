import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../location';

// The app asks for the permission itself, so that a denial can be explained.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, authorizationLevel: 'whenInUse' });

function find(enableHighAccuracy: boolean): ReturnType<Locator['current']> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ message }) => reject(new Error(`The phone gave no location: ${message}`)),
      { enableHighAccuracy, timeout: 10_000, maximumAge: 30_000 },
    );
  });
}

export const location: Locator = {
  // On Android high accuracy is GPS alone, which fails indoors and with an approximate permission.
  current: () => find(true).catch(() => find(false)),
};
