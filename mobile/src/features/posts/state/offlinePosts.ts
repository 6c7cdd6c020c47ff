import { createTransform, type PersistConfig } from 'redux-persist';
import type { PostsState } from './posts';

/** Raise this when the shape of a post changes. Older copies are then dropped. */
const VERSION = 2;
const KEPT_CHARACTERS = 500_000;

function worthKeeping(byId: PostsState['byId']): PostsState['byId'] {
  const latestFirst = Object.values(byId)
    .filter((known) => known !== undefined)
    .sort((a, b) => b.onTopAt - a.onTopAt);
  const kept: PostsState['byId'] = {};
  let room = KEPT_CHARACTERS;
  for (const known of latestFirst) {
    room -= JSON.stringify(known).length;
    if (room < 0) break;
    kept[known.post.id] = known;
  }
  return kept;
}

export const offlinePosts: Omit<PersistConfig<PostsState>, 'storage'> = {
  key: 'posts',
  version: VERSION,
  whitelist: ['byId'],
  throttle: 500,
  transforms: [createTransform(worthKeeping, null, { whitelist: ['byId'] })],
  migrate: async (saved) => (saved?._persist.version === VERSION ? saved : undefined),
};
