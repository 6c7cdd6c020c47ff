import { z } from 'zod';
import { person, profile } from './people';
import { pageOf, paging, type Routes } from './route';

/** What one switch in Settings stands for: messages, or some kinds of notification. */
export const pushTopic = z.enum([
  'messages',
  'needsYou',
  'missedCalls',
  'replies',
  'reactions',
  'follows',
  'gifts',
  'payouts',
]);
export type PushTopic = z.infer<typeof pushTopic>;

export const settingsRoutes = {
  listBlocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people whom you block, the latest first.',
    query: paging,
    answer: pageOf(person),
  },
  listCloseFriends: {
    method: 'GET',
    path: '/me/close-friends',
    summary: 'Your close friends, the latest first.',
    query: paging,
    answer: pageOf(profile),
  },
  getNotificationChoices: {
    method: 'GET',
    path: '/me/notification-choices',
    summary: 'The topics that are not pushed to you.',
    answer: z.object({ muted: z.array(pushTopic) }),
  },
  setNotificationChoice: {
    method: 'PATCH',
    path: '/me/notification-choices',
    summary: 'Turns the pushes of one topic on or off, on all your phones.',
    body: z.object({ topic: pushTopic, isOn: z.boolean() }),
  },
  getOperator: {
    method: 'GET',
    path: '/operator',
    summary: 'How to reach those who run this server, and their privacy policy.',
    isPublic: true,
    answer: z.object({ contactEmail: z.string().nullable(), privacyUrl: z.string().nullable() }),
  },
} as const satisfies Routes;
