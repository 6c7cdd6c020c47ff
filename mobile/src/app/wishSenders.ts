import type { WishSenders } from '../api/wishes/wishListeners';
import { sendReadMark } from '../features/chat/state/readMarks';
import { sendFollow } from '../features/people/peopleApi';
import { reactionSenders } from '../features/posts/state/reactions';
import { sendStorySeen } from '../features/stories/storiesApi';

export const wishSenders: WishSenders = {
  readMark: sendReadMark,
  follow: sendFollow,
  storySeen: sendStorySeen,
  ...reactionSenders,
};
