import { sql } from '../../db/database';
import { deletingWhere, oneByOne, type Erasure } from '../../jobs/erasure';
import type { Context } from '../../server/context';

interface Rating {
  userId: string;
  agentId: string;
}

function withdrawRating({ db }: Context, { userId, agentId }: Rating): Promise<void> {
  return db.run(sql`
    WITH rating AS (
      DELETE FROM agent_ratings WHERE user_id = ${userId} AND agent_id = ${agentId} RETURNING stars)
    UPDATE agents SET rating_sum = rating_sum - rating.stars, rating_count = rating_count - 1
    FROM rating WHERE id = ${agentId}`);
}

export const ratingErasures: Erasure[] = [
  oneByOne(
    (userId) => sql`SELECT user_id, agent_id FROM agent_ratings WHERE user_id = ${userId}`,
    withdrawRating,
  ),
  deletingWhere(
    'agent_ratings',
    (userId) => sql`agent_id = (SELECT id FROM agents WHERE owner_id = ${userId})`,
  ),
];
