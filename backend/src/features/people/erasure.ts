import { deleting, type Erasure } from '../../jobs/erasure';

export const peopleErasures: Erasure[] = [
  deleting('follows', 'follower_id'),
  deleting('follows', 'followee_id'),
  deleting('follow_counts', 'user_id'),
  deleting('close_friends', 'owner_id'),
  deleting('close_friends', 'friend_id'),
  deleting('blocks', 'blocker_id'),
  deleting('blocks', 'blocked_id'),
];
