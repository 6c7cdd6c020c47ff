import { sql, type Sql } from '../../db/database';
import { deleting, oneByOne, type Erasure } from '../../jobs/erasure';
import { deletePost } from './deletePost';
import type { Reaction } from './reactionRepository';
import { unreact } from './reactions';
import type { PostFacts } from './repository';

function deletingPosts(where: (userId: string) => Sql): Erasure {
  return oneByOne<Pick<PostFacts, 'id' | 'authorId'>>(
    (userId) => sql`SELECT id, author_id FROM posts WHERE ${where(userId)} AND deleted_at IS NULL`,
    (ctx, { id, authorId }) => deletePost(ctx, authorId, id),
  );
}

export const postErasures: Erasure[] = [
  oneByOne<Reaction>(
    (userId) => sql`SELECT user_id, post_id, kind FROM reactions WHERE user_id = ${userId}`,
    (ctx, { userId, postId, kind }) => unreact(ctx, userId, postId, kind),
  ),
  deletingPosts((userId) => sql`author_id = ${userId}`),
  // A Digital Self's answer may repeat what it was asked.
  deletingPosts((userId) => sql`addressee_id = ${userId} AND by_agent`),
  deleting('hidden_posts', 'user_id'),
  deleting('screened_repliers', 'author_id'),
];
