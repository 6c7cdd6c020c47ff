import type { NotificationKind, PushTopic } from '@meanwhile/contract';

export const topicOfKind: Record<NotificationKind, PushTopic> = {
  needs_you: 'needsYou',
  missed_call: 'missedCalls',
  follow: 'follows',
  like: 'reactions',
  reply_like: 'reactions',
  repost: 'reactions',
  reply: 'replies',
  agent_reply: 'replies',
  gift: 'gifts',
  payout_settled: 'payouts',
  payout_failed: 'payouts',
};
