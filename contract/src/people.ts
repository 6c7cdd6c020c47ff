import { z } from 'zod';
import { id, instant, typedText } from './inputs';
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

/** All that the top of a profile shows. */
export const fullProfile = profile.extend({
  bio: z.string(),
  counts: z.object({
    /** Those that the viewer may see. Counting stops at one over `limits.countedPosts`. */
    posts: z.int(),
    followers: z.int(),
    following: z.int(),
  }),
  /** Their Digital Self, while it is active. */
  agent: z.object({ id, name: z.string(), openToChat: z.boolean() }).nullable(),
  createdAt: instant,
});
export type FullProfile = z.infer<typeof fullProfile>;

export const suggestion = profile.extend({
  /** How many of the people whom the viewer follows are known to follow them. */
  sharedFollows: z.int(),
});
export type Suggestion = z.infer<typeof suggestion>;

export type FollowList = 'followers' | 'following';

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
    answer: fullProfile,
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Who follows this person, latest first.',
    params: byId,
    query: paging,
    answer: pageOf(profile),
  },
  listFollowing: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Whom this person follows, latest first.',
    params: byId,
    query: paging,
    answer: pageOf(profile),
  },
  suggestPeople: {
    method: 'GET',
    path: '/me/suggestions',
    summary: 'One page of people whom you might like to follow.',
    answer: pageOf(suggestion),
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
