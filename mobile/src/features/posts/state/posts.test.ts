import type { Post } from '@meanwhile/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { accountWiped } from '../../session/sessionSlice';
import { posts } from './posts';

const { read, reacted, removed, written } = posts.actions;
const counts = { replies: 0, likes: 5, reposts: 0, gifts: 0 };
const post = { id: 'kiln', replyToId: null, counts, yourReactions: [] } as unknown as Post;
const firstRead = read({ posts: [post], askedIn: 0 });
const like = reacted({ id: 'kiln', kind: 'like', isOn: true });

const after = (...actions: UnknownAction[]) =>
  [firstRead, ...actions].reduce(posts.reducer, posts.getInitialState()).byId.kiln?.post;

test('a read that began earlier undoes neither a like nor a deletion', () => {
  expect(after(like, firstRead)?.counts.likes).toBe(6);
  expect(after(removed('kiln'), firstRead)).toBeUndefined();
});

test('a read that began later is believed', () => {
  expect(after(like, read({ posts: [post], askedIn: 1 }))?.counts.likes).toBe(5);
});

test('a reply counts once, until it is deleted', () => {
  const reply = written({ post: { ...post, id: 'reply', replyToId: 'kiln' }, onTopAt: 1 });
  expect(after(reply, reply)?.counts.replies).toBe(1);
  expect(after(reply, removed('reply'), removed('reply'))?.counts.replies).toBe(0);
});

test('signing out leaves no post', () => {
  expect(after(accountWiped())).toBeUndefined();
});
