import { sql, type Queries } from '../../../db/database';
import { isAdult } from '../../accounts/age';
import { hasDocument, messageWords } from '../../messages/fragments';
import { closeness } from '../../people/fragments';
import { fromTurns, fromUnanswered, venues } from '../venues';
import type { Briefing, ReplyRequest, Turn } from '../writing/types';
import { restsOnWithdrawnKnowledge } from './shownKnowledge';
import type { Wait } from './waitRepository';

export const historyLength = 20;
export const longestBurst = 100;
export const unnamedPerson = 'Visitor';

type StoredBriefing = Omit<Briefing, 'involvesMinor'> & { births: Parameters<typeof isAdult>[1][] };

const turnColumns = sql`${messageWords} AS text, CASE message.kind
  WHEN 'image' THEN 'photo' WHEN 'video' THEN 'video'
  WHEN 'file' THEN CASE WHEN NOT ${hasDocument} THEN 'file' END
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

/** Leaves out whatever the venue's readers, or its owner, should not learn through the reply. */
async function findBriefingFor(db: Queries, wait: Wait, now: Date): Promise<Briefing> {
  const { isPublic, isAnonymous } = venues[wait.trigger];
  // Even a language could give a visitor away, so the owner's stands in for it.
  const personId = isAnonymous ? wait.ownerId : wait.personId;
  return {
    ...(await findBriefing(db, { ownerId: wait.ownerId, personId }, now)),
    ...(isPublic && { closeness: 'public', involvesMinor: true }),
    ...(isAnonymous && { personName: unnamedPerson }),
  };
}

/** The owner's side counts to the present, as an earlier reply may have landed after this wait began. */
function findHistory(db: Queries, wait: Wait, briefing: Briefing): Promise<Turn[]> {
  return db.rows(sql`
    SELECT turn.* FROM agent_waits wait, LATERAL (
      SELECT ${turnColumns}, CASE
        WHEN sender_id = wait.person_id THEN 'person' WHEN sender_id <> wait.owner_id THEN 'other'
        WHEN by_agent THEN 'agent' ELSE 'owner' END AS author
      ${fromTurns(wait.trigger)} WHERE (seq < wait.first_seq OR sender_id = wait.owner_id)
        AND NOT (by_agent AND ${restsOnWithdrawnKnowledge(briefing)})
      ORDER BY seq DESC LIMIT ${historyLength}
    ) turn WHERE wait.id = ${wait.id}`);
}

function findUnanswered(db: Queries, wait: Wait): Promise<Turn[]> {
  return db.rows(sql`
    SELECT turn.* FROM agent_waits wait, LATERAL (
      SELECT ${turnColumns}, 'person' AS author ${fromUnanswered(wait.trigger)}
      ORDER BY seq DESC LIMIT ${longestBurst}
    ) turn WHERE wait.id = ${wait.id}`);
}

export async function findReplyRequest(db: Queries, wait: Wait, now: Date): Promise<ReplyRequest> {
  const { cue, findSetting } = venues[wait.trigger];
  const briefing = await findBriefingFor(db, wait, now);
  const [history, unanswered, setting] = await Promise.all([
    findHistory(db, wait, briefing),
    cue ? [cue] : findUnanswered(db, wait),
    findSetting?.(db, wait),
  ]);
  return { briefing, setting, history: history.reverse(), unanswered: unanswered.reverse() };
}
