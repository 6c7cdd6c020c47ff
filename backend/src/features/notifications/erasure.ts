import { deleting, type Erasure } from '../../jobs/erasure';

export const notificationErasures: Erasure[] = [
  deleting('notifications', 'user_id'),
  deleting('notifications', 'actor_id'),
];
