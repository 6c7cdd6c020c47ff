import type { TFunction } from 'i18next';
import type { Coordinates } from '../../../device/location';

/** Four decimals are exact to about eleven metres. */
const degrees = (value: number): string => Math.abs(value).toFixed(4);

export function formatCoordinates({ lat, lng }: Coordinates, t: TFunction): string {
  return t('chat.location.coordinates', {
    lat: t(lat < 0 ? 'chat.location.south' : 'chat.location.north', { degrees: degrees(lat) }),
    lng: t(lng < 0 ? 'chat.location.west' : 'chat.location.east', { degrees: degrees(lng) }),
  });
}
