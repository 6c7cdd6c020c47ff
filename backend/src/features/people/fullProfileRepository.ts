import type { FullProfile } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';
import { profileColumns, visibleTo, type StoredProfile } from './profileRepository';

export function findFullProfile(
  db: Queries,
  viewerId: string,
  id: string,
): Promise<(StoredProfile & Omit<FullProfile, 'avatarUrl'>) | undefined> {
  return db.first(sql`
    SELECT ${profileColumns(viewerId)}, person.bio,
      json_build_object(
        'posts', 0,
        'followers', coalesce(tally.followers, 0),
        'following', coalesce(tally.following, 0)) AS counts,
      (SELECT json_build_object('id', agents.id, 'name', name, 'openToChat', open_to_chat)
        FROM agents WHERE owner_id = person.id AND state = 'active') AS agent
    FROM users person LEFT JOIN follow_counts tally ON tally.user_id = person.id
    WHERE person.id = ${id} AND ${visibleTo(viewerId)}`);
}
