import type { User } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../db/database';

interface Ban {
  reason: string;
}

export function saveStatus(
  db: Queries,
  userId: string,
  status: User['status'],
  banReason: string,
): Promise<void> {
  return db.run(
    sql`UPDATE users SET status = ${status}, ban_reason = ${banReason} WHERE id = ${userId}`,
  );
}

/** False if they were not banned. */
export async function clearBan(db: Queries, userId: string): Promise<boolean> {
  const cleared = await db.first(sql`
    UPDATE users SET status = 'active', ban_reason = ''
    WHERE id = ${userId} AND status = 'banned' RETURNING id`);
  return Boolean(cleared);
}

export function findBan(db: Queries, userId: string | Sql): Promise<Ban | undefined> {
  return db.first(
    sql`SELECT ban_reason AS reason FROM users WHERE id = ${userId} AND status = 'banned'`,
  );
}

export function findBanByToken(db: Queries, refreshHash: Buffer): Promise<Ban | undefined> {
  const holder = sql`(
    SELECT user_id FROM session_tokens JOIN sessions ON sessions.id = session_id
    WHERE refresh_hash = ${refreshHash})`;
  return findBan(db, holder);
}

export function deleteSessionsOf(db: Queries, userId: string): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}
