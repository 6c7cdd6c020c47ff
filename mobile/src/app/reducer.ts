import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api/api';
import { connectionSlice } from '../api/connectionSlice';
import { offlineCache } from '../api/offlineCache';
import type { KeyValueStorage } from '../device/storage';
import { trimHistory } from '../features/chat/state/history';
import { offlinePosts } from '../features/posts/state/offlinePosts';
import { posts } from '../features/posts/state/posts';
import { accountWiped } from '../features/session/sessionSlice';
import { preferencesSlice } from './preferencesSlice';
import { passingSlices, savedSlices } from './slices';

const slices = {
  ...savedSlices,
  ...passingSlices,
  api: api.reducer,
  posts: posts.reducer,
  connection: connectionSlice.reducer,
  preferences: preferencesSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof slices>;

export function createReducer(storage: KeyValueStorage): Reducer<RootState> {
  // With a timeout, a slow disk would count as an empty one and be overwritten.
  const disk = { storage, timeout: 0 };
  const combined = combineReducers({
    ...slices,
    api: persistReducer({ ...disk, ...offlineCache({ getHistory: trimHistory }) }, api.reducer),
    posts: persistReducer({ ...disk, ...offlinePosts }, posts.reducer),
    // Stories end by the server's clock, also when the app starts offline.
    connection: persistReducer(
      { ...disk, key: 'clock', whitelist: ['clockLeadMs'] },
      connectionSlice.reducer,
    ),
  });

  const wipeable: typeof combined = (state, action) => {
    if (!state || !accountWiped.match(action)) return combined(state, action);
    const { connection, preferences } = state;
    // The posts empty their own slice, and so does RTK Query, on `resetApiState`.
    return combined({ api: state.api, posts: state.posts, connection, preferences }, action);
  };

  const whitelist = [...Object.keys(savedSlices), preferencesSlice.name];
  return persistReducer({ ...disk, key: 'saved', version: 1, whitelist }, wipeable) as Reducer;
}
