import type { Post } from '@meanwhile/contract';
import { raw, sql, type Sql } from '../../db/database';
import type { Context } from '../../server/context';
import { presentPerson, storedPerson, type StoredPerson, type UserRef } from '../people/fragments';
import { presentMedia, type StoredMedia } from '../uploads/media';
import { suitsAgeOf } from './fragments';
import { countHiddenReplies, mayHideReplies } from './replyCountRepository';
import { viewerOf } from './viewer';

export interface StoredPost extends Omit<Post, 'authorId' | 'author' | 'media' | 'counts'> {
  author: StoredPerson;
  media: StoredMedia[];
  replies: number;
  mayHideReplies: boolean;
  likes: number;
  reposts: number;
  gifts: number;
}

/** A `StoredPost` from the `posts` row with this alias. One JSON value is the cheapest to read. */
export function storedPost(viewer: UserRef, alias: string): Sql {
  const post = raw(alias);
  return sql`(SELECT row_to_json(fields) FROM (SELECT
    ${post}.id, ${post}.type, ${post}.text, ${post}.media, ${post}.audience,
    ${post}.edits, ${post}.music_track_id AS "musicTrackId",
    iso(${post}.expires_at) AS "expiresAt", ${post}.is_highlight AS "isHighlight",
    ${post}.by_agent AS "byAgent", ${post}.reply_to_id AS "replyToId",
    ${post}.age_restricted AS "ageRestricted", NOT ${suitsAgeOf(viewer, alias)} AS "isBlurred",
    ${post}.reply_count AS replies, ${post}.like_count AS likes, ${post}.repost_count AS reposts,
    ${post}.gift_count AS gifts, iso(${post}.created_at) AS "createdAt",
    ${mayHideReplies(viewer, alias)} AS "mayHideReplies",
    CASE WHEN ${post}.author_id = ${viewer} THEN ${post}.hidden_from ELSE '{}' END AS "hiddenFrom",
    (SELECT ${storedPerson('poster')} FROM users poster WHERE poster.id = ${post}.author_id) AS author,
    ARRAY(
      SELECT kind FROM reactions WHERE user_id = ${viewer} AND post_id = ${post}.id ORDER BY kind
    ) AS "yourReactions"
  ) fields)`;
}

function presentPost(ctx: Context, post: StoredPost, hiddenReplies = 0): Post {
  // A reply may have come between the two reads.
  const replies = post.isBlurred ? 0 : Math.max(post.replies - hiddenReplies, 0);
  return {
    id: post.id,
    authorId: post.author.id,
    author: presentPerson(ctx, post.author),
    byAgent: post.byAgent,
    type: post.type,
    text: post.isBlurred ? '' : post.text,
    media: post.isBlurred ? [] : post.media.map((media) => presentMedia(ctx, media)),
    musicTrackId: post.isBlurred ? null : post.musicTrackId,
    edits: post.isBlurred ? null : post.edits,
    audience: post.audience,
    hiddenFrom: post.hiddenFrom,
    ageRestricted: post.ageRestricted,
    isBlurred: post.isBlurred,
    replyToId: post.replyToId,
    counts: { replies, likes: post.likes, reposts: post.reposts, gifts: post.gifts },
    yourReactions: post.yourReactions,
    expiresAt: post.expiresAt,
    isHighlight: post.isHighlight,
    createdAt: post.createdAt,
  };
}

/** How to present any of a page's posts. Only a page that may hide replies from the viewer costs more queries. */
export async function presenterOf(
  ctx: Context,
  viewerId: string,
  posts: StoredPost[],
): Promise<(post: StoredPost) => Post> {
  const ids = posts.filter((post) => post.mayHideReplies).map((post) => post.id);
  const counted = ids.length
    ? await countHiddenReplies(ctx.db, await viewerOf(ctx, viewerId), ids)
    : [];
  const hiddenUnder = new Map(counted.map(({ id, hidden }) => [id, hidden]));
  return (post) => presentPost(ctx, post, hiddenUnder.get(post.id));
}
