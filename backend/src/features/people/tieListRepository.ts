import { sql, type Queries } from '../../db/database';
import type { StoredPerson } from './fragments';
import { profileColumns, visibleTo, type StoredProfile } from './profileRepository';

export interface Tie {
  position: number;
}

export function selectBlocked(
  db: Queries,
  userId: string,
  limit: number,
  before: number,
): Promise<(StoredPerson & Tie)[]> {
  return db.rows(sql`
    SELECT person.id, person.handle, person.display_name, person.avatar_key, tie.position
    FROM blocks tie JOIN users person ON person.id = tie.blocked_id
    WHERE tie.blocker_id = ${userId} AND person.status = 'active' AND tie.position < ${before}
    ORDER BY tie.position DESC LIMIT ${limit}`);
}

export function selectCloseFriends(
  db: Queries,
  userId: string,
  limit: number,
  before: number,
): Promise<(StoredProfile & Tie)[]> {
  return db.rows(sql`
    SELECT ${profileColumns(userId)}, tie.position
    FROM close_friends tie JOIN users person ON person.id = tie.friend_id
    WHERE tie.owner_id = ${userId} AND ${visibleTo(userId)} AND tie.position < ${before}
    ORDER BY tie.position DESC LIMIT ${limit}`);
}
