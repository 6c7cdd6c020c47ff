import { sql, type Sql } from '../../../db/database';
import { mayBeHeard, type Hearing } from '../../knowledge/fragments';

/** A JSON object that gives the present digest of each of these items, by its id. */
export function digestsOf(knowledgeIds: Sql): Sql {
  return sql`(
    SELECT jsonb_object_agg(item.id, item.digest)
    FROM knowledge_items item WHERE item.id = ANY (${knowledgeIds}))`;
}

/** A greeting that opens an Agent Chat is a copy. */
const originalId = sql`
  coalesce((SELECT copied.id FROM greetings copied WHERE copied.message_id = message.id), message.id)`;

/** Whether the row aliased `message` was written from text that this person may no longer hear. */
export function restsOnWithdrawnKnowledge(hearing: Hearing): Sql {
  return sql`EXISTS (
    SELECT FROM agent_actions, jsonb_each_text(shown_knowledge) shown (item_id, digest)
    WHERE output_message_id = ${originalId} AND NOT EXISTS (
      SELECT FROM knowledge_items item
      WHERE item.id = shown.item_id::uuid AND item.digest = shown.digest
        AND ${mayBeHeard(hearing)}))`;
}
