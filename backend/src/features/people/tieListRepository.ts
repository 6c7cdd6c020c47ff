import { sql, type Queries } from '../../db/database';
import type { StoredPerson } from './fragments';
import { profileColumns, visibleTo, type StoredProfile } from './profileRepository';

export function selectBlocked(
  db: Queries,
  userId: string,
  limit: number,
  afterHandle: string,
): Promise<StoredPerson[]> {
  return db.rows(sql`
    SELECT person.id, person.handle, person.display_name, person.avatar_key
    FROM blocks tie JOIN users person ON person.id = tie.blocked_id
    WHERE tie.blocker_id = ${userId} AND person.status = 'active' AND person.handle > ${afterHandle}
    ORDER BY person.handle LIMIT ${limit}`);
}

export function selectCloseFriends(
  db: Queries,
  userId: string,
  limit: number,
  afterHandle: string,
): Promise<StoredProfile[]> {
  return db.rows(sql`
    SELECT ${profileColumns(userId)}
    FROM close_friends tie JOIN users person ON person.id = tie.friend_id
    WHERE tie.owner_id = ${userId} AND ${visibleTo(userId)} AND person.handle > ${afterHandle}
    ORDER BY person.handle LIMIT ${limit}`);
}
