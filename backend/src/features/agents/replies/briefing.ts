import type { Trigger } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../../db/database';
import { isOfAge } from '../../accounts/fragments';
import { hasDocument, messageWords } from '../../messages/fragments';
import { closeness, type UserRef } from '../../people/fragments';
import { fromTurns, fromUnanswered, venues } from '../venues';
import type { Venue } from '../venues/venue';
import type { Briefing } from '../writing/types';
import { restsOnWithdrawnKnowledge } from './shownKnowledge';
import type { Wait } from './waitRepository';

export const historyLength = 20;
export const longestBurst = 100;
export const unnamedPerson = 'Visitor';

const unseen = sql`CASE message.kind
  WHEN 'image' THEN 'photo' WHEN 'video' THEN 'video'
  WHEN 'file' THEN CASE WHEN NOT ${hasDocument} THEN 'file' END
  WHEN 'location' THEN 'location pin'
  WHEN 'voice' THEN CASE WHEN ${messageWords} = '' THEN 'voice note' END
  END`;

const author = sql`CASE
  WHEN sender_id = wait.person_id THEN 'person' WHEN sender_id <> wait.owner_id THEN 'other'
  WHEN by_agent THEN 'agent' ELSE 'owner' END`;

/** Leaves out whatever a venue's readers, or its owner, should not learn through the reply. */
function selectBriefing(
  owner: UserRef,
  person: UserRef,
  now: Date,
  { isPublic, isAnonymous }: Partial<Venue> = {},
): Sql {
  const areAdults = sql`${isOfAge('owner', now)} AND ${isOfAge('person', now)}`;
  // Even a language could give a visitor away, so the owner's stands in for it.
  return sql`
    SELECT agent.id AS "agentId", agent.revision, agent.name AS "agentName", agent.persona,
      agent.tone_samples AS "toneSamples", agent.avoid_topics AS "avoidTopics",
      owner.display_name AS "ownerName", (${now}::timestamptz AT TIME ZONE owner.time_zone)::date AS today,
      ${isAnonymous ? unnamedPerson : sql`person.display_name`}::text AS "personName",
      ${isAnonymous ? sql`owner` : sql`person`}.language AS "personLanguage",
      ${isPublic ? 'public' : closeness(owner, person)}::audience AS closeness,
      ${isPublic ? sql`true` : sql`NOT (${areAdults})`} AS "involvesMinor"
    FROM agents agent, users owner, users person
    WHERE agent.owner_id = ${owner} AND owner.id = agent.owner_id AND person.id = ${person}`;
}

export function findBriefing(
  db: Queries,
  { ownerId, personId }: Pick<Wait, 'ownerId' | 'personId'>,
  now: Date,
): Promise<Briefing> {
  return db.one(selectBriefing(ownerId, personId, now));
}

/** The last of these as `Turn`s, oldest first. */
function latestTurns(fromMessages: Sql, count: number): Sql {
  return sql`ARRAY(
    SELECT turn FROM (
      SELECT seq, json_build_object('author', ${author}, 'text', ${messageWords}, 'unseen', ${unseen}) AS turn
      ${fromMessages} ORDER BY seq DESC LIMIT ${count}
    ) latest ORDER BY seq)`;
}

/** The owner's side counts to the present, as an earlier reply may have landed after this wait began. */
function fromHistory(trigger: Trigger): Sql {
  const listener = { closeness: sql`briefing.closeness`, today: sql`briefing.today` };
  return sql`
    ${fromTurns(trigger)} WHERE (seq < wait.first_seq OR sender_id = wait.owner_id)
    AND NOT (by_agent AND ${restsOnWithdrawnKnowledge(listener)})`;
}

/** A `ReplyRequest` for the row aliased `wait`. */
export function replyRequest(trigger: Trigger, now: Date): Sql {
  const { cue, setting } = venues[trigger];
  const unanswered = cue
    ? sql`${JSON.stringify([cue])}::json`
    : latestTurns(fromUnanswered(trigger), longestBurst);
  return sql`(
    SELECT json_strip_nulls(json_build_object(
      'briefing', briefing, 'setting', ${setting}::json,
      'history', ${latestTurns(fromHistory(trigger), historyLength)}, 'unanswered', ${unanswered}))
    FROM (${selectBriefing(sql`wait.owner_id`, sql`wait.person_id`, now, venues[trigger])}) briefing)`;
}
