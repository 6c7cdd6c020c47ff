import {
  notificationKind,
  type Destination,
  type NotificationKind,
  type PostType,
} from '@meanwhile/contract';

export interface NewNotification {
  /** Who is told. */
  userId: string;
  kind: NotificationKind;
  /** Who did it. */
  actorId: string;
  /** The thread for `needs_you` and `missed_call`, the followed person for `follow`, a post or a gift. */
  subjectId: string;
}

export interface Occasion extends Omit<NewNotification, 'userId'> {
  /** The post that the subject is under, if it is a reply. */
  rootId: string | null;
  postType: PostType | null;
}

interface KindRules {
  opens(occasion: Occasion): Destination;
  /** It can be undone and done again at will, so a repeat is no news. */
  isToggle?: true;
  /** No other person is behind it, so its reader stands as its actor. */
  isOwn?: true;
}

const conversation: KindRules['opens'] = ({ subjectId }) => ({
  kind: 'conversation',
  id: subjectId,
});

const post: KindRules['opens'] = ({ subjectId, rootId, postType }) => ({
  kind: postType === 'moment' ? 'moment' : 'post',
  id: rootId ?? subjectId,
});

const payout: KindRules = {
  opens: ({ actorId }) => ({ kind: 'earnings', id: actorId }),
  isOwn: true,
};

const rules: Record<NotificationKind, KindRules> = {
  needs_you: { opens: (occasion) => (occasion.rootId ? post : conversation)(occasion) },
  missed_call: { opens: conversation },
  follow: { opens: ({ actorId }) => ({ kind: 'person', id: actorId }), isToggle: true },
  like: { opens: post, isToggle: true },
  reply_like: { opens: post, isToggle: true },
  repost: { opens: post, isToggle: true },
  reply: { opens: post },
  agent_reply: { opens: post },
  payout_settled: payout,
  payout_failed: payout,
  gift: { opens: ({ subjectId }) => ({ kind: 'gift', id: subjectId }) },
};

export const postKinds = notificationKind.options.filter((kind) => rules[kind].opens === post);
export const ownKinds = notificationKind.options.filter((kind) => rules[kind].isOwn);
export const toggleKinds = notificationKind.options.filter((kind) => rules[kind].isToggle);

export function destinationOf(occasion: Occasion): Destination {
  return rules[occasion.kind].opens(occasion);
}
