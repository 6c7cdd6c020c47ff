import {
  limits,
  type AgentAction,
  type AwaySummary,
  type Source,
  type Trigger,
} from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql } from '../../../db/database';
import { messageWords } from '../../messages/fragments';
import { eitherBlocks, storedPerson, type StoredPerson } from '../../people/fragments';
import { isTakenOver } from '../replies/threadState';
import { byTrigger, fromTurns, fromUnanswered, venues } from '../venues';

export type StoredAction = Omit<AgentAction, 'person'> & {
  person: StoredPerson | null;
  position: number;
};

const questionLines = 10;

/** A block leaves the record of what was said, but nobody can be answered across it. */
const needsOwner = sql`(needs_you AND NOT ${eitherBlocks(sql`wait.owner_id`, sql`wait.person_id`)})`;

function isAnonymous(): Sql {
  return byTrigger((trigger) => sql`${venues[trigger].isAnonymous}::boolean`);
}

/** An action is an ended wait, and takes that alias to share its SQL. */
function fromActionsOf(ownerId: string): Sql {
  // An anonymous entry outlasts its person's account, as its going would tell whose it was.
  return sql`
    FROM agent_actions wait JOIN users person ON person.id = wait.person_id
    WHERE wait.owner_id = ${ownerId} AND (person.status = 'active' OR ${isAnonymous()})`;
}

function questionOf(trigger: Trigger): Sql {
  return sql`array_to_string(ARRAY(
    SELECT ${messageWords} ${fromUnanswered(trigger)} AND ${messageWords} <> ''
    ORDER BY seq LIMIT ${questionLines}
  ), ${'\n'})`;
}

function attachmentsOf(trigger: Trigger): Sql {
  return sql`ARRAY(
    SELECT CASE WHEN transcript <> '' THEN 'heard_voice' ELSE kind END
    ${fromUnanswered(trigger)} AND kind <> 'text' GROUP BY 1 ORDER BY min(seq))`;
}

function replyOf(trigger: Trigger): Sql {
  return sql`(SELECT body ${fromTurns(trigger)} WHERE message.id = output_message_id)`;
}

function sourcesOf(knowledgeIds: Sql): Sql {
  return sql`ARRAY(
    SELECT json_build_object('id', item.id, 'kind', item.kind, 'title', item.title)
    FROM knowledge_items item WHERE item.id = ANY (${knowledgeIds})
    ORDER BY array_position(${knowledgeIds}, item.id))`;
}

export async function findSources(db: Queries, knowledgeIds: string[]): Promise<Source[]> {
  const { sources } = await db.one<{ sources: Source[] }>(
    sql`SELECT ${sourcesOf(sql`${knowledgeIds}::uuid[]`)} AS sources`,
  );
  return sources;
}

function selectActions(ownerId: string): Sql {
  return sql`
    SELECT wait.id, position, trigger, thread_id, source_id, output_message_id, silence,
      ${needsOwner} AS needs_you,
      wait.created_at, CASE WHEN NOT ${isAnonymous()} THEN ${storedPerson('person')} END AS person,
      (SELECT id FROM agents WHERE owner_id = ${ownerId}) AS agent_id,
      ${isTakenOver(sql`wait.owner_id`, sql`wait.thread_id`)} AS taken_over,
      wait.id = ANY (ARRAY(
        SELECT action_id FROM knowledge_items JOIN agents ON agents.id = agent_id
        WHERE agents.owner_id = ${ownerId} AND action_id IS NOT NULL
      )) AS is_taught,
      ${byTrigger((trigger) => venues[trigger].postId ?? sql`NULL`)} AS post_id,
      ${byTrigger(questionOf)} AS question,
      ${byTrigger(attachmentsOf)} AS attachments,
      ${byTrigger(replyOf)} AS reply,
      ${sourcesOf(sql`knowledge_ids`)} AS sources
    ${fromActionsOf(ownerId)}`;
}

export function findActions(
  db: Queries,
  ownerId: string,
  before?: number,
): Promise<StoredAction[]> {
  return db.rows(sql`
    ${selectActions(ownerId)} ${before === undefined ? empty : sql`AND position < ${before}`}
    ORDER BY position DESC LIMIT ${limits.pageSize + 1}`);
}

export function findActionsNeedingOwner(db: Queries, ownerId: string): Promise<StoredAction[]> {
  return db.rows(sql`
    ${selectActions(ownerId)} AND position = ANY (ARRAY(
      SELECT max(position) ${fromActionsOf(ownerId)} AND ${needsOwner}
      GROUP BY thread_id ORDER BY 1 DESC LIMIT ${limits.pageSize}))
    ORDER BY position DESC`);
}

export function findThreadOfAction(
  db: Queries,
  ownerId: string,
  id: string,
): Promise<{ threadId: string } | undefined> {
  return db.first(sql`SELECT thread_id ${fromActionsOf(ownerId)} AND wait.id = ${id}`);
}

export function countActions(
  db: Queries,
  ownerId: string,
  now: Date,
): Promise<Omit<AwaySummary, 'needsYou'>> {
  const replies = sql`
    SELECT count(*) FROM agent_actions wait
    WHERE owner_id = owner.id AND silence IS NULL AND NOT ${isAnonymous()}`;
  return db.one(sql`
    SELECT (${replies} AND position > agent.seen_position) AS answered,
      (${replies} AND created_at >= date_trunc('day', ${now}::timestamptz, owner.time_zone)) AS replies_today,
      (SELECT count(DISTINCT thread_id) ${fromActionsOf(ownerId)} AND ${needsOwner}) AS threads_needing_you
    FROM users owner JOIN agents agent ON agent.owner_id = owner.id WHERE owner.id = ${ownerId}`);
}

export function markActionsSeen(db: Queries, ownerId: string): Promise<void> {
  return db.run(sql`
    UPDATE agents SET seen_position = (
      SELECT coalesce(max(position), 0) FROM agent_actions WHERE owner_id = ${ownerId})
    WHERE owner_id = ${ownerId}`);
}
