import { join, sql, type Sql } from '../../db/database';
import type { UserRef } from '../people/fragments';

/** Whether they have reported any of these posts, messages, people or Digital Selves. */
export function hasReported(reporter: UserRef, ...targetIds: Sql[]): Sql {
  const theirs = sql`SELECT true FROM reports WHERE reports.reporter_id = ${reporter}`;
  const lookUps = targetIds.map((id) => sql`(${theirs} AND reports.target_id = ${id})`);
  // Most people have reported nothing, and a statement finds that out once, not once for each row.
  return sql`((${theirs} LIMIT 1) IS NOT NULL AND coalesce(${join(lookUps)}, false))`;
}

/** Selects the ids of the messages that a member has reported in a conversation. */
export function reportedIn(reporter: UserRef, conversationId: string): Sql {
  return sql`
    SELECT target_id FROM reports WHERE reporter_id = ${reporter} AND conversation_id = ${conversationId}`;
}
