import type { peopleRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { listFollows, suggestPeople } from './follows';
import { getProfile } from './fullProfile';
import { searchPeople } from './profiles';
import { addCloseFriend, block, follow, removeCloseFriend, unblock, unfollow } from './ties';

export const peopleHandlers: HandlersOf<typeof peopleRoutes> = {
  searchPeople: (ctx, { userId, query }) => searchPeople(ctx, userId, query),
  getProfile: (ctx, { userId, params }) => getProfile(ctx, userId, params.id),
  listFollowers: (ctx, { userId, params, query }) =>
    listFollows(ctx, userId, params.id, 'followers', query.cursor),
  listFollowing: (ctx, { userId, params, query }) =>
    listFollows(ctx, userId, params.id, 'following', query.cursor),
  suggestPeople: (ctx, { userId }) => suggestPeople(ctx, userId),
  follow: (ctx, { userId, params }) => follow(ctx, userId, params.id),
  unfollow: (ctx, { userId, params }) => unfollow(ctx, userId, params.id),
  block: (ctx, { userId, params }) => block(ctx, userId, params.id),
  unblock: (ctx, { userId, params }) => unblock(ctx, userId, params.id),
  addCloseFriend: (ctx, { userId, params }) => addCloseFriend(ctx, userId, params.id),
  removeCloseFriend: (ctx, { userId, params }) => removeCloseFriend(ctx, userId, params.id),
};
