import type { Listen } from '../../app/storeTypes';
import { cacheListeners } from './state/cacheListeners';
import { outboxListeners } from './state/outboxListeners';
import { typingListeners } from './state/typingListeners';

export function chatListeners(listen: Listen): void {
  cacheListeners(listen);
  outboxListeners(listen);
  typingListeners(listen);
}
