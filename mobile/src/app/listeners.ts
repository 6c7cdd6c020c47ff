import { connectionListeners } from '../api/connectionListeners';
import { chatListeners } from '../features/chat/chatListeners';
import { notificationListeners } from '../features/notifications/notificationListeners';
import { selfListeners } from '../features/self/selfListeners';
import { sessionListeners } from '../features/session/sessionListeners';
import type { Listen } from './storeTypes';

/** How each feature reacts to the server's events and to reconnecting. */
export const listeners: ((listen: Listen) => void)[] = [
  connectionListeners,
  chatListeners,
  notificationListeners,
  selfListeners,
  sessionListeners,
];
