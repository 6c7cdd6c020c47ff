import { sql, type Queries } from '../../../db/database';
import { fromMessagesOf } from '../../messages/fragments';
import { closeness } from '../../people/fragments';
import type { Briefing, ReplyRequest, Turn } from '../writing/types';
import { fromUnansweredMessages, type Wait } from './waitRepository';

export const historyLength = 20;
export const longestBurst = 100;

export function findBriefing(
  db: Queries,
  { ownerId, personId }: Pick<Wait, 'ownerId' | 'personId'>,
  now: Date,
): Promise<Briefing> {
  return db.one(sql`
    SELECT agent.id AS agent_id, agent.revision, agent.name AS agent_name, agent.persona, agent.tone_samples,
      owner.display_name AS owner_name, person.display_name AS person_name,
      person.language AS person_language, ${closeness(ownerId, personId)} AS closeness,
      (${now}::timestamptz AT TIME ZONE owner.time_zone)::date AS today
    FROM agents agent, users owner, users person
    WHERE agent.owner_id = ${ownerId} AND owner.id = agent.owner_id AND person.id = ${personId}`);
}

/** The owner's side counts to the present, as an earlier reply may have landed after this wait began. */
function findHistory(db: Queries, wait: Wait): Promise<Turn[]> {
  return db.rows(sql`
    SELECT body AS text,
      CASE WHEN sender_id <> ${wait.ownerId} THEN 'person' WHEN by_agent THEN 'agent' ELSE 'owner' END AS author
    ${fromMessagesOf(wait.threadId)} AND (seq < ${wait.firstSeq} OR sender_id = ${wait.ownerId})
    ORDER BY seq DESC LIMIT ${historyLength}`);
}

function findUnanswered(db: Queries, wait: Wait): Promise<Turn[]> {
  return db.rows(sql`
    SELECT turn.* FROM agent_waits wait, LATERAL (
      SELECT body AS text, 'person' AS author ${fromUnansweredMessages}
      ORDER BY seq DESC LIMIT ${longestBurst}
    ) turn WHERE wait.id = ${wait.id}`);
}

export async function findReplyRequest(db: Queries, wait: Wait, now: Date): Promise<ReplyRequest> {
  const [briefing, history, unanswered] = await Promise.all([
    findBriefing(db, wait, now),
    findHistory(db, wait),
    findUnanswered(db, wait),
  ]);
  return { briefing, history: history.reverse(), unanswered: unanswered.reverse() };
}
