import { sql, type Queries } from '../../../db/database';
import { isAdult } from '../../accounts/age';
import { fromMessagesOf, isSent, messageWords } from '../../messages/fragments';
import { closeness } from '../../people/fragments';
import type { Briefing, ReplyRequest, Turn } from '../writing/types';
import { restsOnWithdrawnKnowledge } from './shownKnowledge';
import { fromUnansweredMessages, type Wait } from './waitRepository';

export const historyLength = 20;
export const longestBurst = 100;

type StoredBriefing = Omit<Briefing, 'involvesMinor'> & { births: Parameters<typeof isAdult>[1][] };

const turnColumns = sql`${messageWords} AS text, CASE message.kind
  WHEN 'image' THEN 'photo' WHEN 'video' THEN 'video' WHEN 'file' THEN 'file'
  WHEN 'location' THEN 'location pin'
  WHEN 'voice' THEN CASE WHEN ${messageWords} = '' THEN 'voice note' END
  END AS unseen`;

export async function findBriefing(
  db: Queries,
  { ownerId, personId }: Pick<Wait, 'ownerId' | 'personId'>,
  now: Date,
): Promise<Briefing> {
  const { births, ...briefing } = await db.one<StoredBriefing>(sql`
    SELECT agent.id AS agent_id, agent.revision, agent.name AS agent_name, agent.persona, agent.tone_samples,
      agent.avoid_topics, owner.display_name AS owner_name, person.display_name AS person_name,
      person.language AS person_language, ${closeness(ownerId, personId)} AS closeness,
      (${now}::timestamptz AT TIME ZONE owner.time_zone)::date AS today,
      ARRAY(
        SELECT json_build_object('birthDate', birth_date, 'timeZone', time_zone)
        FROM users WHERE id IN (owner.id, person.id)
      ) AS births
    FROM agents agent, users owner, users person
    WHERE agent.owner_id = ${ownerId} AND owner.id = agent.owner_id AND person.id = ${personId}`);
  return { ...briefing, involvesMinor: births.some((born) => !isAdult(now, born)) };
}

/** The owner's side counts to the present, as an earlier reply may have landed after this wait began. */
function findHistory(db: Queries, wait: Wait, briefing: Briefing): Promise<Turn[]> {
  return db.rows(sql`
    SELECT ${turnColumns},
      CASE WHEN sender_id <> ${wait.ownerId} THEN 'person' WHEN by_agent THEN 'agent' ELSE 'owner' END AS author
    ${fromMessagesOf(wait.threadId)} AND (seq < ${wait.firstSeq} OR sender_id = ${wait.ownerId})
      AND ${isSent} AND NOT (by_agent AND ${restsOnWithdrawnKnowledge(briefing)})
    ORDER BY seq DESC LIMIT ${historyLength}`);
}

function findUnanswered(db: Queries, wait: Wait): Promise<Turn[]> {
  return db.rows(sql`
    SELECT turn.* FROM agent_waits wait, LATERAL (
      SELECT ${turnColumns}, 'person' AS author ${fromUnansweredMessages}
      ORDER BY seq DESC LIMIT ${longestBurst}
    ) turn WHERE wait.id = ${wait.id}`);
}

export async function findReplyRequest(db: Queries, wait: Wait, now: Date): Promise<ReplyRequest> {
  const briefing = await findBriefing(db, wait, now);
  const [history, unanswered] = await Promise.all([
    findHistory(db, wait, briefing),
    findUnanswered(db, wait),
  ]);
  return { briefing, history: history.reverse(), unanswered: unanswered.reverse() };
}
