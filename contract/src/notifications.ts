import { z } from 'zod';
import { id, instant } from './inputs';
import { person } from './people';
import { postType } from './posts';
import { pageOf, paging, type Routes } from './route';

export const notificationKind = z.enum([
  'needs_you',
  'follow',
  'missed_call',
  'like',
  'reply_like',
  'repost',
  'reply',
  'agent_reply',
  'payout_settled',
  'payout_failed',
  'gift',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

/** What a notification or a push opens. */
export const destination = z.object({
  kind: z.enum(['conversation', 'person', 'post', 'moment', 'earnings', 'gift']),
  id,
});
export type Destination = z.infer<typeof destination>;

/** One line of the list: all that happened of one kind, to one subject, on one day. */
export const notificationGroup = z.object({
  id,
  /** Grows with each notification. */
  position: z.int(),
  kind: notificationKind,
  /** Who did it last. */
  actor: person,
  /** The others who did it, latest first, up to a page of them. */
  others: z.array(person),
  otherCount: z.int(),
  /** How often `actor` did it before it was read. */
  times: z.int(),
  /** The start of the latest reply, or of what was liked or reposted, if it has words. */
  quote: z.string().nullable(),
  /** What it is about or was written under, if that is a post of any type. */
  postType: postType.nullable(),
  opens: destination,
  isRead: z.boolean(),
  createdAt: instant,
});
export type NotificationGroup = z.infer<typeof notificationGroup>;

export interface PushMessage {
  recipientId: string;
  /** For what a Digital Self wrote, it carries the badge in words. */
  title: string;
  body: string;
  byAgent: boolean;
  /** A push replaces an earlier one with the same key. */
  collapseKey: string;
  opens: Destination;
}

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, grouped, newest first.',
    query: paging,
    answer: pageOf(notificationGroup),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many groups hold something unread. Counting stops at 100.',
    answer: z.object({ count: z.int() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks notifications as read, up to and including a `position`.',
    body: z.object({ upTo: z.int().min(0) }),
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Sends your pushes to this phone for as long as this session lasts.',
    body: z.object({ token: z.string().regex(/^[!-~]{1,2000}$/) }),
  },
} as const satisfies Routes;
