import { connectionListeners } from '../api/connectionListeners';
import { wishListeners } from '../api/wishes/wishListeners';
import { chatListeners } from '../features/chat/chatListeners';
import { composeListeners } from '../features/compose/state/composeListeners';
import { giftListeners } from '../features/gifts/giftsApi';
import { earningsListeners } from '../features/earnings/earningsListeners';
import { notificationListeners } from '../features/notifications/notificationListeners';
import { postListeners } from '../features/posts/state/postListeners';
import { profileListeners } from '../features/profile/profileListeners';
import { reportListeners } from '../features/reports/reportsApi';
import { selfListeners } from '../features/self/selfListeners';
import { sessionListeners } from '../features/session/sessionListeners';
import { storyListeners } from '../features/stories/storiesApi';
import { walletListeners } from '../features/wallet/walletListeners';
import type { Listen } from './storeTypes';
import { wishSenders } from './wishSenders';

/** How each feature reacts to the server's events and to reconnecting. */
export const listeners: ((listen: Listen) => void)[] = [
  connectionListeners,
  chatListeners,
  composeListeners,
  earningsListeners,
  giftListeners,
  notificationListeners,
  postListeners,
  profileListeners,
  reportListeners,
  selfListeners,
  sessionListeners,
  storyListeners,
  walletListeners,
  (listen: Listen): void => wishListeners(listen, wishSenders),
];
