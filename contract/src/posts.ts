import { z } from 'zod';
import { audience, because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { edits, musicTrackId } from './moments';
import { person } from './people';
import { byId, pageOf, paging, type Routes } from './route';
import { media } from './uploads';

export const reactionKind = z.enum(['like', 'save', 'repost']);
export type ReactionKind = z.infer<typeof reactionKind>;

export const postType = z.enum(['post', 'moment', 'story']);
export type PostType = z.infer<typeof postType>;

/** A post, Moment, story or reply, as the signed-in person sees it. */
export const post = z.object({
  id,
  authorId: id,
  author: person,
  /** Written by the author's Digital Self. */
  byAgent: z.boolean(),
  type: postType,
  text: z.string(),
  media: z.array(media),
  musicTrackId: musicTrackId.nullable(),
  edits: edits.nullable(),
  audience,
  /** Empty for everyone but the author. */
  hiddenFrom: z.array(id),
  ageRestricted: z.boolean(),
  /** For an adult who has not confirmed their age. The text, media and edits are then left out. */
  isBlurred: z.boolean(),
  replyToId: id.nullable(),
  counts: z.object({ replies: z.int(), likes: z.int(), reposts: z.int(), gifts: z.int() }),
  yourReactions: z.array(reactionKind),
  /** When a story goes, unless it is a highlight. Null for the other types. */
  expiresAt: instant.nullable(),
  isHighlight: z.boolean(),
  createdAt: instant,
});
export type Post = z.infer<typeof post>;

/** A repost is listed as the original, with who reposted it. Both fields are null for any other entry. */
export const listedPost = post.extend({ repostOfId: id.nullable(), repostedBy: person.nullable() });
export type ListedPost = z.infer<typeof listedPost>;

/** A reply, with the first few answers to it. */
export const reply = post.extend({ answers: z.array(post) });
export type Reply = z.infer<typeof reply>;

export const postText = typedText(limits.postLength, 'post_too_long');

export const newPost = z
  .object({
    clientId: id,
    type: postType.default('post'),
    text: postText.default(''),
    audience: audience.default('public'),
    uploadIds: z.array(id).max(limits.postMedia, because('media_too_many')).default([]),
    hiddenFrom: z.array(id).max(limits.hiddenFrom).default([]),
    ageRestricted: z.boolean().default(false),
    replyToId: id.optional(),
    isHighlight: z.boolean().default(false),
    musicTrackId: musicTrackId.nullable().default(null),
    edits: edits.nullable().default(null),
  })
  .refine(({ type, text, uploadIds }) => type === 'moment' || text !== '' || uploadIds.length > 0, {
    ...because('text_missing'),
    path: ['text'],
  })
  .refine(({ type, replyToId }) => type === 'post' || !replyToId, {
    error: 'A reply has the type "post".',
    path: ['type'],
  })
  .refine(({ type, isHighlight }) => type === 'story' || !isHighlight, {
    ...because('highlight_not_story'),
    path: ['isHighlight'],
  })
  .refine((given) => given.type === 'moment' || !(given.edits || given.musicTrackId), {
    ...because('edits_not_moment'),
    path: ['edits'],
  });
export type NewPost = z.infer<typeof newPost>;

// Longer than other cursors, because it carries a ranking.
const rankedPaging = z.object({ cursor: z.string().max(4000).optional() });
const byReaction = byId.extend({ kind: reactionKind });

export const postRoutes = {
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Posts, or with `replyToId` replies. A reply is seen only where its post is.',
    body: newPost,
    answer: post,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post or reply.',
    params: byId,
    answer: post,
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Keeps your story as a highlight, or removes it from your highlights.',
    params: byId,
    body: z.object({ isHighlight: z.boolean() }),
    answer: post,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Deletes what you or your Digital Self posted.',
    params: byId,
  },
  listReplies: {
    method: 'GET',
    path: '/posts/:id/replies',
    summary: 'The replies to a post or to a reply, oldest first.',
    params: byId,
    query: paging,
    answer: pageOf(reply),
  },
  react: {
    method: 'PUT',
    path: '/posts/:id/reactions/:kind',
    summary: 'Likes, saves or reposts. Only what is public can be reposted.',
    params: byReaction,
  },
  unreact: {
    method: 'DELETE',
    path: '/posts/:id/reactions/:kind',
    summary: 'Takes a reaction back.',
    params: byReaction,
  },
  hidePost: {
    method: 'PUT',
    path: '/posts/:id/hidden',
    summary: 'Keeps a post out of your own feeds.',
    params: byId,
  },
  unhidePost: {
    method: 'DELETE',
    path: '/posts/:id/hidden',
    summary: 'Lets it back in.',
    params: byId,
  },
} as const satisfies Routes;

export const feedRoutes = {
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'A page of Flow.',
    query: rankedPaging.extend({ tab: z.enum(['following', 'forYou']).default('following') }),
    answer: pageOf(listedPost),
  },
  listMoments: {
    method: 'GET',
    path: '/moments',
    summary: 'The Moments that you may see, ranked like For you.',
    query: rankedPaging,
    answer: pageOf(listedPost),
  },
  listUserPosts: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: 'A tab of a profile, newest first.',
    params: byId,
    query: paging.extend({ tab: z.enum(['posts', 'moments', 'highlights']).default('posts') }),
    answer: pageOf(listedPost),
  },
  listSavedPosts: {
    method: 'GET',
    path: '/me/saved',
    summary: 'What you saved, latest first.',
    query: paging,
    answer: pageOf(listedPost),
  },
} as const satisfies Routes;
