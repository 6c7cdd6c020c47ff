import { sql, type Queries, type Sql } from '../../../db/database';
import { isOfAge } from '../../accounts/fragments';
import { hasDocument, messageWords } from '../../messages/fragments';
import { closeness } from '../../people/fragments';
import { fromTurns, fromUnanswered, venues } from '../venues';
import type { Briefing, ReplyRequest, Turn } from '../writing/types';
import { restsOnWithdrawnKnowledge } from './shownKnowledge';
import type { Wait } from './waitRepository';

export const historyLength = 20;
export const longestBurst = 100;
export const unnamedPerson = 'Visitor';

const turnColumns = sql`${messageWords} AS text, CASE message.kind
  WHEN 'image' THEN 'photo' WHEN 'video' THEN 'video'
  WHEN 'file' THEN CASE WHEN NOT ${hasDocument} THEN 'file' END
  WHEN 'location' THEN 'location pin'
  WHEN 'voice' THEN CASE WHEN ${messageWords} = '' THEN 'voice note' END
  END AS unseen`;

export function findBriefing(
  db: Queries,
  { ownerId, personId }: Pick<Wait, 'ownerId' | 'personId'>,
  now: Date,
): Promise<Briefing> {
  return db.one(sql`
    SELECT agent.id AS agent_id, agent.revision, agent.name AS agent_name, agent.persona, agent.tone_samples,
      agent.avoid_topics, owner.display_name AS owner_name, person.display_name AS person_name,
      person.language AS person_language, ${closeness(ownerId, personId)} AS closeness,
      (${now}::timestamptz AT TIME ZONE owner.time_zone)::date AS today,
      NOT (${isOfAge('owner', now)} AND ${isOfAge('person', now)}) AS involves_minor
    FROM agents agent, users owner, users person
    WHERE agent.owner_id = ${ownerId} AND owner.id = agent.owner_id AND person.id = ${personId}`);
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
function selectHistory({ trigger }: Wait, briefing: Briefing): Sql {
  return sql`
    SELECT ${turnColumns}, CASE
      WHEN sender_id = wait.person_id THEN 'person' WHEN sender_id <> wait.owner_id THEN 'other'
      WHEN by_agent THEN 'agent' ELSE 'owner' END AS author
    ${fromTurns(trigger)} WHERE (seq < wait.first_seq OR sender_id = wait.owner_id)
      AND NOT (by_agent AND ${restsOnWithdrawnKnowledge(briefing)})
    ORDER BY seq DESC LIMIT ${historyLength}`;
}

function selectUnanswered({ trigger }: Wait): Sql {
  return sql`
    SELECT ${turnColumns}, 'person' AS author ${fromUnanswered(trigger)}
    ORDER BY seq DESC LIMIT ${longestBurst}`;
}

export async function findReplyRequest(db: Queries, wait: Wait, now: Date): Promise<ReplyRequest> {
  const { cue, findSetting } = venues[wait.trigger];
  const briefing = await findBriefingFor(db, wait, now);
  const [{ history, unanswered }, setting] = await Promise.all([
    db.one<{ history: Turn[]; unanswered: Turn[] }>(sql`
      SELECT ARRAY(SELECT to_json(turn) FROM (${selectHistory(wait, briefing)}) turn) AS history,
        ARRAY(SELECT to_json(turn) FROM (${selectUnanswered(wait)}) turn) AS unanswered
      FROM agent_waits wait WHERE wait.id = ${wait.id}`),
    findSetting?.(db, wait),
  ]);
  return {
    briefing,
    setting,
    history: history.reverse(),
    unanswered: cue ? [cue] : unanswered.reverse(),
  };
}
