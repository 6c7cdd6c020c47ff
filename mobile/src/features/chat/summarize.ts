import type { Message } from '@meanwhile/contract';
import type { TFunction } from 'i18next';
import { formatDuration } from '../../i18n/dates';
import { giftName } from '../gifts/giftName';
import { formatCoordinates } from './location/formatCoordinates';
import { placeOf } from './location/placeOf';

type Content = Pick<Message, 'kind' | 'body' | 'media' | 'lat' | 'lng' | 'call' | 'gift'>;

function detailOf(message: Content, t: TFunction): string | undefined {
  const { body, media, call, gift } = message;
  const place = placeOf(message);
  const seconds = (media ?? call)?.durationSec;
  if (gift) return giftName(gift, t);
  if (place) return formatCoordinates(place, t);
  return body || media?.name || (seconds ? formatDuration(seconds * 1000) : undefined);
}

/** A message of any kind in words, such as "Voice note · 0:42". */
export function summarize(message: Content, t: TFunction): string {
  const { kind, body, call } = message;
  if (kind === 'text') return body;
  const name = call ? t(`chat.calls.${call.mode}.${call.state}`) : t(`chat.kinds.${kind}`);
  const detail = detailOf(message, t);
  return detail ? t('chat.kinds.withDetail', { kind: name, detail }) : name;
}
