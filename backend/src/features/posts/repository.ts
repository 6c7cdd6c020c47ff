import { timings, type Audience, type NewPost, type PostType } from '@meanwhile/contract';
import { shifted } from '../../adapters/clock';
import { sql, type Queries, type Transaction } from '../../db/database';
import type { StoredMedia } from '../uploads/service';
import { visibleTo } from './fragments';

/** What the rules need to know of a post or a reply. */
export interface PostFacts {
  id: string;
  position: number;
  authorId: string;
  byAgent: boolean;
  type: PostType;
  audience: Audience;
  expiresAt: string | null;
  isHighlight: boolean;
  rootId: string | null;
  replyToId: string | null;
  addresseeId: string | null;
}

export interface ReplyFacts extends PostFacts {
  rootId: string;
  replyToId: string;
  addresseeId: string;
}

export interface Draft extends Omit<NewPost, 'replyToId' | 'uploadIds'> {
  authorId: string;
  byAgent: boolean;
  media: StoredMedia[];
}

type Placement = Pick<PostFacts, 'rootId' | 'replyToId' | 'addresseeId'>;

const facts = sql`
  id, position, author_id, by_agent, type, audience, expires_at, is_highlight,
  root_id, reply_to_id, addressee_id`;

/** Holds back any other try with this `clientId`, and answers with the post of an earlier one. */
export async function claimClientId(
  tx: Transaction,
  authorId: string,
  clientId: string,
): Promise<PostFacts | undefined> {
  const [, earlier] = await Promise.all([
    tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${authorId + clientId}, 0))`),
    tx.first<PostFacts>(sql`
      SELECT ${facts} FROM posts WHERE author_id = ${authorId} AND client_id = ${clientId}`),
  ]);
  return earlier;
}

export function insertPost<Where extends Placement>(
  tx: Transaction,
  draft: Draft,
  where: Where,
  now: Date,
): Promise<PostFacts & Where> {
  const expiresAt = draft.type === 'story' ? shifted(now, timings.storyLastsMs) : null;
  return tx.one(sql`
    INSERT INTO posts (
      client_id, author_id, by_agent, type, text, media, audience, hidden_from, age_restricted,
      music_track_id, edits, expires_at, is_highlight, root_id, reply_to_id, addressee_id, created_at)
    VALUES (
      ${draft.clientId}, ${draft.authorId}, ${draft.byAgent}, ${draft.type}, ${draft.text},
      ${JSON.stringify(draft.media)}, ${draft.audience}, ${draft.hiddenFrom}, ${draft.ageRestricted},
      ${draft.musicTrackId}, ${draft.edits && JSON.stringify(draft.edits)}, ${expiresAt}, ${draft.isHighlight},
      ${where.rootId}, ${where.replyToId}, ${where.addresseeId}, ${now})
    RETURNING ${facts}`);
}

/** Every write to a post or to its replies starts here, and so they take turns on the post's row. */
export function lockRoot(tx: Transaction, id: string): Promise<PostFacts | undefined> {
  return tx.first(sql`
    SELECT ${facts} FROM posts WHERE id = (SELECT coalesce(root_id, id) FROM posts WHERE id = ${id})
    FOR NO KEY UPDATE`);
}

/** Takes that lock, and then reads the post or reply itself. */
export async function lockPost(
  tx: Transaction,
  viewerId: string,
  id: string,
  now: Date,
): Promise<(PostFacts & { isVisible: boolean }) | undefined> {
  const [, post] = await Promise.all([
    lockRoot(tx, id),
    tx.first<PostFacts & { isVisible: boolean }>(sql`
      SELECT ${facts}, ${visibleTo(viewerId, 'post', now)} AS is_visible FROM posts post WHERE id = ${id}`),
  ]);
  return post;
}

export function countRepliesAbove(db: Queries, reply: PostFacts, change: number): Promise<void> {
  return db.run(sql`
    UPDATE posts SET reply_count = reply_count + ${change}
    WHERE id IN (${reply.rootId}, ${reply.replyToId})`);
}

/** Empties a post or a reply with all that is under it, and answers with them. */
export function markDeleted(tx: Transaction, id: string, now: Date): Promise<PostFacts[]> {
  return tx.rows(sql`
    UPDATE posts SET deleted_at = ${now}, text = '', media = '[]', edits = NULL, hidden_from = '{}'
    WHERE (id = ${id} OR root_id = ${id} OR reply_to_id = ${id}) AND deleted_at IS NULL
    RETURNING ${facts}`);
}
