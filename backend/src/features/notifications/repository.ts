import { limits, type NotificationGroup } from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { walking } from '../../db/walking';
import { eitherBlocks, storedPerson, type StoredPerson } from '../people/fragments';
import { isShown, quoteOf, rootOfSubject } from './fragments';
import { ownKinds, toggleKinds, type NewNotification } from './kinds';

export type NotificationMatch = Pick<NewNotification, 'kind' | 'subjectId'> &
  Partial<NewNotification>;

export interface StoredGroup extends Omit<NotificationGroup, 'actor' | 'others' | 'opens'> {
  subjectId: string;
  rootId: string | null;
  actor: StoredPerson;
  others: StoredPerson[];
}

interface Changed {
  id: string;
  userId: string;
}

function given(matches: NotificationMatch[]): Sql {
  return sql`unnest(
    ${matches.map((match) => match.userId)}::uuid[],
    ${matches.map((match) => match.actorId)}::uuid[],
    ${matches.map((match) => match.kind)}::text[],
    ${matches.map((match) => match.subjectId)}::uuid[]
  ) AS given (user_id, actor_id, kind, subject_id)`;
}

/** Answers with those that are news. A repeat moves its row to the top, unread. */
export function upsertNotifications(
  tx: Transaction,
  notifications: NewNotification[],
  now: Date,
): Promise<Changed[]> {
  return tx.rows(sql`
    INSERT INTO notifications AS told (user_id, actor_id, kind, subject_id, created_at, day)
    SELECT DISTINCT given.*, ${now}::timestamptz,
      (SELECT (${now}::timestamptz AT TIME ZONE time_zone)::date FROM users WHERE id = given.user_id)
    FROM ${given(notifications)}
    WHERE (user_id <> actor_id OR kind = ANY (${ownKinds}::text[]))
      AND NOT ${eitherBlocks(sql`user_id`, sql`actor_id`)}
    ON CONFLICT (subject_id, kind, user_id, actor_id) DO UPDATE
    SET position = DEFAULT, created_at = excluded.created_at, day = excluded.day,
      is_read = false, is_withdrawn = false,
      times = CASE WHEN told.is_read OR told.is_withdrawn THEN 1 ELSE told.times + 1 END
    WHERE told.kind <> ALL (${toggleKinds}::text[])
      OR told.created_at < excluded.created_at - interval '30 days'
    RETURNING id, user_id`);
}

export function markWithdrawn(
  tx: Transaction,
  matches: NotificationMatch[],
  isWithdrawn: boolean,
): Promise<Changed[]> {
  return tx.rows(sql`
    UPDATE notifications told SET is_withdrawn = ${isWithdrawn}
    FROM ${given(matches)}
    WHERE told.subject_id = ANY (${matches.map((match) => match.subjectId)}::uuid[])
      AND told.subject_id = given.subject_id AND told.kind = given.kind
      AND told.user_id = coalesce(given.user_id, told.user_id)
      AND told.actor_id = coalesce(given.actor_id, told.actor_id)
      AND is_withdrawn <> ${isWithdrawn}
    RETURNING id, told.user_id`);
}

/** A group takes the place of its latest row, so it is never split between pages. */
export function findGroups(
  db: Queries,
  userId: string,
  now: Date,
  before?: number,
): Promise<StoredGroup[]> {
  const newestFirst = walking(sql`
    SELECT * FROM notifications
    WHERE user_id = ${userId} ${before === undefined ? empty : sql`AND position < ${before}`}
    ORDER BY position DESC`);
  const inSameGroup = sql`
    (other.user_id, other.kind, other.subject_id, other.day)
      = (latest.user_id, latest.kind, latest.subject_id, latest.day)
    AND ${isShown(userId, 'other', now)}`;
  const fromEarlier = sql`FROM notifications other WHERE ${inSameGroup} AND other.position < latest.position`;
  return db.rows(sql`
    SELECT id, position, kind, subject_id, times, is_read, created_at, ${rootOfSubject('latest')},
      ${quoteOf('latest', now)} AS quote,
      (SELECT ${storedPerson('users')} FROM users WHERE id = latest.actor_id) AS actor,
      (SELECT count(*) ${fromEarlier}) AS other_count,
      ARRAY(
        SELECT (SELECT ${storedPerson('users')} FROM users WHERE id = other.actor_id) ${fromEarlier}
        ORDER BY other.position DESC LIMIT ${limits.pageSize}
      ) AS others
    FROM ${newestFirst} latest
    WHERE ${isShown(userId, 'latest', now)}
      AND (
        SELECT true FROM notifications other
        WHERE ${inSameGroup} AND other.position > latest.position LIMIT 1) IS NULL
    ORDER BY position DESC LIMIT ${limits.pageSize + 1}`);
}

export function countUnreadGroups(
  db: Queries,
  userId: string,
  now: Date,
): Promise<{ count: number }> {
  return db.one(sql`
    SELECT count(*) FROM (
      SELECT DISTINCT kind, subject_id, day FROM notifications told
      WHERE user_id = ${userId} AND NOT is_read AND ${isShown(userId, 'told', now)}
      ORDER BY kind, subject_id, day LIMIT ${limits.countedUnread + 1}) counted`);
}

export function markReadUpTo(tx: Transaction, userId: string, position: number): Promise<void> {
  return tx.run(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read AND position <= ${position}`);
}
