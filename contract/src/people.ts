import { z } from 'zod';
import { id, typedText } from './inputs';
import { limits } from './limits';
import { byId, pageOf, paging, type Routes } from './route';

/** Enough of someone to draw their name and picture. */
export const person = z.object({
  id,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof person>;

/** Someone as the signed-in person sees them. */
export const profile = person.extend({
  isFollowing: z.boolean(),
  followsYou: z.boolean(),
  isCloseFriend: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const peopleRoutes = {
  searchPeople: {
    method: 'GET',
    path: '/users',
    summary: 'Finds people by name or handle. Without `q`, suggests some, those you follow first.',
    query: paging.extend({ q: typedText(limits.searchLength).default('') }),
    answer: pageOf(profile),
  },
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A profile, unless either of you blocks the other.',
    params: byId,
    answer: profile,
  },
  follow: { method: 'PUT', path: '/users/:id/follow', summary: 'Follows.', params: byId },
  unfollow: { method: 'DELETE', path: '/users/:id/follow', summary: 'Unfollows.', params: byId },
  block: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Blocks, and ends follows and close friendship in both directions.',
    params: byId,
  },
  unblock: { method: 'DELETE', path: '/users/:id/block', summary: 'Unblocks.', params: byId },
  addCloseFriend: {
    method: 'PUT',
    path: '/users/:id/close-friend',
    summary: 'Adds someone to your close friends. They are not told.',
    params: byId,
  },
  removeCloseFriend: {
    method: 'DELETE',
    path: '/users/:id/close-friend',
    summary: 'Removes someone from your close friends.',
    params: byId,
  },
} as const satisfies Routes;
