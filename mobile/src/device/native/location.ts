import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../location';

// The app asks for the permission itself, so that a denial can be explained.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, authorizationLevel: 'whenInUse' });

export const location: Locator = {
  current: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ message }) => reject(new Error(`The phone gave no location: ${message}`)),
        { enableHighAccuracy: true, timeout: 20_000, maximumAge: 30_000 },
      );
    }),
};
