import { sql, type Queries, type Sql } from '../../db/database';
import type { Caller } from '../../server/handlerTypes';

export interface StoredTokens {
  accessHash: Buffer;
  refreshHash: Buffer;
  accessExpiresAt: Date;
  sessionExpiresAt: Date;
}

function insertTokens(session: Sql, tokens: StoredTokens): Sql {
  return sql`
    WITH session AS (${session} RETURNING id)
    INSERT INTO session_tokens (session_id, access_hash, refresh_hash, access_expires_at)
    SELECT id, ${tokens.accessHash}, ${tokens.refreshHash}, ${tokens.accessExpiresAt} FROM session`;
}

export function insertSession(db: Queries, userId: string, tokens: StoredTokens): Promise<void> {
  const session = sql`
    INSERT INTO sessions (user_id, expires_at) VALUES (${userId}, ${tokens.sessionExpiresAt})`;
  return db.run(insertTokens(session, tokens));
}

export function extendSession(db: Queries, sessionId: string, tokens: StoredTokens): Promise<void> {
  const session = sql`
    UPDATE sessions SET expires_at = ${tokens.sessionExpiresAt} WHERE id = ${sessionId}`;
  return db.run(insertTokens(session, tokens));
}

const ofActiveUser = sql`JOIN users ON users.id = sessions.user_id AND users.status = 'active'`;

const activeCallers = sql`
  SELECT sessions.user_id, sessions.id AS session_id
  FROM session_tokens
  JOIN sessions ON sessions.id = session_tokens.session_id
  ${ofActiveUser}`;

export function findCaller(
  db: Queries,
  accessHash: Buffer,
  now: Date,
): Promise<Caller | undefined> {
  return db.first(sql`
    ${activeCallers} WHERE access_hash = ${accessHash} AND access_expires_at > ${now}`);
}

/** Of these sessions, those that no sign-out, ban or deletion has ended. */
export async function findOpenSessions(db: Queries, ids: string[]): Promise<Set<string>> {
  const open = await db.rows<{ id: string }>(sql`
    SELECT sessions.id FROM sessions ${ofActiveUser} WHERE sessions.id = ANY (${ids})`);
  return new Set(open.map(({ id }) => id));
}

export function lockSession(
  db: Queries,
  refreshHash: Buffer,
  now: Date,
): Promise<Caller | undefined> {
  return db.first(sql`
    ${activeCallers} WHERE refresh_hash = ${refreshHash} AND sessions.expires_at > ${now}
    FOR UPDATE OF sessions`);
}

export function findRefreshToken(
  db: Queries,
  refreshHash: Buffer,
): Promise<{ replacedAt: string | null } | undefined> {
  return db.first(sql`SELECT replaced_at FROM session_tokens WHERE refresh_hash = ${refreshHash}`);
}

export function markTokensReplaced(db: Queries, sessionId: string, now: Date): Promise<void> {
  return db.run(sql`
    UPDATE session_tokens SET replaced_at = ${now}
    WHERE session_id = ${sessionId} AND replaced_at IS NULL`);
}

export function sweepTokens(db: Queries, sessionId: string, replacedBefore: Date): Promise<void> {
  return db.run(sql`
    DELETE FROM session_tokens WHERE session_id = ${sessionId} AND replaced_at < ${replacedBefore}`);
}

export function deleteSession(db: Queries, sessionId: string): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export function sweepSessions(db: Queries, now: Date): Promise<void> {
  return db.run(sql`
    DELETE FROM sessions WHERE id = ANY (ARRAY(
      SELECT id FROM sessions WHERE expires_at <= ${now}
      ORDER BY expires_at LIMIT 100 FOR UPDATE SKIP LOCKED))`);
}
