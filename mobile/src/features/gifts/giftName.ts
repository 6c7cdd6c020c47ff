import type { GiftType } from '@meanwhile/contract';
import type { TFunction } from 'i18next';

/** A gift that is newer than the app keeps the name that the server gives it. */
export function giftName({ id, name }: GiftType, t: TFunction): string {
  return t(`gifts.names.${id}`, { defaultValue: name });
}
