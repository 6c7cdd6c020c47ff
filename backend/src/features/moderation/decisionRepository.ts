import { limits, type Decision } from '@meanwhile/contract';
import { empty, sql, type Queries } from '../../db/database';
import { storedPerson, type StoredPerson } from '../people/fragments';

interface StoredDecision extends Omit<Decision, 'moderator' | 'subject'> {
  position: number;
  moderator: StoredPerson;
  subject: StoredPerson;
}

interface NewDecision extends Partial<Pick<Decision, 'about' | 'excerpt' | 'reason'>> {
  moderatorId: string;
  subjectId: string;
  action: Decision['action'];
}

export function insertDecision(
  db: Queries,
  { moderatorId, subjectId, action, about, excerpt, reason = '' }: NewDecision,
  now: Date,
): Promise<void> {
  return db.run(sql`
    INSERT INTO moderation_decisions (moderator_id, subject_id, action, about, excerpt, reason, created_at)
    VALUES (${moderatorId}, ${subjectId}, ${action}, ${about}, ${excerpt && JSON.stringify(excerpt)},
      ${reason}, ${now})`);
}

/** The excerpt of a message would tell its author who had reported it. */
export function findDecisions(
  db: Queries,
  readerId: string,
  before?: number,
): Promise<StoredDecision[]> {
  return db.rows(sql`
    SELECT decision.id, position, action, about, reason, decision.created_at, agent.id AS agent_id,
      ${storedPerson('moderator')} AS moderator, ${storedPerson('subject')} AS subject,
      CASE WHEN subject.id <> ${readerId} AND subject.status <> 'deleted' THEN excerpt END AS excerpt,
      ((action = 'ban' AND subject.status = 'banned')
        OR (action = 'suspend_agent' AND agent.state = 'suspended' AND subject.status <> 'deleted'))
      AND position = (
        SELECT max(position) FROM moderation_decisions
        WHERE subject_id = subject.id AND action = decision.action) AS is_in_force
    FROM moderation_decisions decision
    JOIN users moderator ON moderator.id = moderator_id
    JOIN users subject ON subject.id = subject_id
    JOIN agents agent ON agent.owner_id = subject_id
    ${before === undefined ? empty : sql`WHERE position < ${before}`}
    ORDER BY position DESC LIMIT ${limits.pageSize + 1}`);
}
