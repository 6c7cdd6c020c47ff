import type { Message } from '@meanwhile/contract';
import type { Coordinates } from '../../../device/location';

export function placeOf({ lat, lng }: Pick<Message, 'lat' | 'lng'>): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}
