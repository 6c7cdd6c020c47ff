import { sql, type Sql } from '../../db/database';
import { oneByOne, rowsPerStep, type Erasure } from '../../jobs/erasure';
import type { Context } from '../../server/context';
import { releaseUploads } from '../uploads/service';
import { lockConversations } from './conversationRepository';

export function conversationIdsOf(userId: string): Sql {
  return sql`SELECT conversation_id AS id FROM conversation_members WHERE user_id = ${userId}`;
}

/** Translations and documents leave with their messages, and the conversation with the last of them. */
function shrinkConversation(ctx: Context, { id }: { id: string }): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockConversations(tx, [id]);
    const deleted = await tx.rows<{ id: string }>(sql`
      DELETE FROM messages WHERE id = ANY (ARRAY(
        SELECT id FROM messages WHERE conversation_id = ${id} LIMIT ${rowsPerStep}))
      RETURNING id`);
    const messageIds = deleted.map((message) => message.id);
    await releaseUploads(ctx, tx, messageIds);
    if (messageIds.length === rowsPerStep) return;
    await tx.run(sql`
      WITH members AS (DELETE FROM conversation_members WHERE conversation_id = ${id})
      DELETE FROM conversations WHERE id = ${id}`);
  });
}

/** Both sides go: nobody can open the conversation any more, and answers repeat what they answer. */
export const messageErasures: Erasure[] = [oneByOne(conversationIdsOf, shrinkConversation)];
