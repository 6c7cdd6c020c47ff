import type { Post, ReactionKind } from '@meanwhile/contract';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { accountWiped } from '../../session/sessionSlice';
import { withReaction } from './withReaction';

export interface KnownPost {
  post: Post;
  /** When it was last near the top of a list, which decides what is kept for offline. */
  onTopAt: number;
  isHidden?: boolean;
}

export interface PostsState {
  byId: Record<string, KnownPost | undefined>;
  /** Counts the changes made on this phone, so that a slow read cannot undo a later one. */
  revision: number;
  changedIn: Record<string, number>;
}

interface Reading {
  posts: Post[];
  /** The revision when the server was asked. */
  askedIn: number;
  onTopAt?: number;
}

const initialState: PostsState = { byId: {}, revision: 0, changedIn: {} };

function touch(state: PostsState, id: string): KnownPost | undefined {
  state.changedIn[id] = ++state.revision;
  return state.byId[id];
}

function countReply(state: PostsState, { replyToId }: Post, step: number): void {
  const parent = replyToId && touch(state, replyToId);
  if (parent) parent.post.counts.replies = Math.max(parent.post.counts.replies + step, 0);
}

function remove(state: PostsState, id: string): void {
  const known = touch(state, id);
  if (known) countReply(state, known.post, -1);
  state.byId[id] = undefined;
}

/** The one copy of each post and reply. Lists hold only their ids. */
export const posts = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    read(state, { payload }: PayloadAction<Reading>) {
      const { byId } = current(state);
      for (const fresh of payload.posts) {
        if ((state.changedIn[fresh.id] ?? 0) > payload.askedIn) continue;
        const known = byId[fresh.id];
        // A post that has not changed stays the same object, so its card is not drawn again.
        const post = copyWithStructuralSharing(known?.post, fresh);
        state.byId[post.id] = { ...known, post, onTopAt: payload.onTopAt ?? known?.onTopAt ?? 0 };
      }
    },
    written(state, { payload }: PayloadAction<KnownPost>) {
      if (!state.byId[payload.post.id]) countReply(state, payload.post, 1);
      state.byId[payload.post.id] = payload;
    },
    removed(state, { payload: id }: PayloadAction<string>) {
      remove(state, id);
    },
    authorRemoved(state, { payload: authorId }: PayloadAction<string>) {
      for (const known of Object.values(state.byId)) {
        if (known?.post.authorId === authorId) remove(state, known.post.id);
      }
    },
    reacted(state, { payload }: PayloadAction<{ id: string; kind: ReactionKind; isOn: boolean }>) {
      const known = state.byId[payload.id] && touch(state, payload.id);
      if (known) known.post = withReaction(known.post, payload.kind, payload.isOn);
    },
    hid(state, { payload }: PayloadAction<{ id: string; isHidden: boolean }>) {
      const known = state.byId[payload.id];
      if (known) known.isHidden = payload.isHidden;
    },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, () => initialState),
  selectors: {
    selectPost: ({ byId }, id: string) => byId[id]?.post,
    selectIsHidden: ({ byId }, id: string) => byId[id]?.isHidden ?? false,
  },
});

export const { selectPost, selectIsHidden } = posts.selectors;
