import { sql, type Sql, type Transaction } from '../../db/database';

function involves(userId: string): Sql {
  return sql`(follower_id = ${userId} OR followee_id = ${userId})`;
}

/** Takes someone's follows, in both directions, out of everyone's counts. Answers with who followed them. */
export async function shelveFollows(tx: Transaction, userId: string): Promise<string[]> {
  const { followerIds } = await tx.one<{ followerIds: string[] }>(sql`
    WITH ended AS (DELETE FROM follows WHERE ${involves(userId)} RETURNING *),
      shelved AS (INSERT INTO shelved_follows SELECT * FROM ended ON CONFLICT DO NOTHING)
    SELECT ARRAY(SELECT follower_id FROM ended WHERE followee_id = ${userId}) AS follower_ids`);
  return followerIds;
}

/** A follow stays shelved for as long as the other person is shut out too. */
export function restoreFollows(tx: Transaction, userId: string): Promise<void> {
  return tx.run(sql`
    WITH restored AS (
      DELETE FROM shelved_follows WHERE ${involves(userId)} AND NOT EXISTS (
        SELECT FROM users WHERE id IN (follower_id, followee_id) AND status <> 'active')
      RETURNING *)
    INSERT INTO follows SELECT * FROM restored ON CONFLICT DO NOTHING`);
}

export function discardShelvedFollows(tx: Transaction, userId: string): Promise<void> {
  return tx.run(sql`DELETE FROM shelved_follows WHERE ${involves(userId)}`);
}
