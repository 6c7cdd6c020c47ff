import { sql, type Queries, type Transaction } from '../../db/database';
import { deleting, oneByOne, updating, type Erasure } from '../../jobs/erasure';
import type { Context } from '../../server/context';
import { lockAgents } from './replies/locks';

export async function pauseAgent(tx: Transaction, ownerId: string): Promise<void> {
  await lockAgents(tx, [ownerId], 'change');
  await tx.run(sql`
    UPDATE agents SET state = 'paused' WHERE owner_id = ${ownerId} AND state = 'active'`);
}

export function eraseAgent(db: Queries, ownerId: string): Promise<void> {
  return db.run(sql`DELETE FROM agents WHERE owner_id = ${ownerId}`);
}

// A visit stays in its owner's Activity: if it left with the account, they would learn who looked.
const visitErasures = [
  updating('greetings', sql`visitor_id = NULL`, (userId) => sql`visitor_id = ${userId}`),
  updating(
    'agent_actions',
    sql`person_id = owner_id`,
    (userId) => sql`person_id = ${userId} AND owner_id <> person_id AND trigger = 'profile_visit'`,
  ),
];

function eraseReferral({ db }: Context, { id }: { id: string }): Promise<void> {
  return db.run(sql`
    WITH erased AS (DELETE FROM agent_actions WHERE id = ${id} RETURNING created_at, referral)
    INSERT INTO erased_referrals SELECT date_part('year', created_at), referral FROM erased`);
}

export const agentErasures: Erasure[] = [
  ...visitErasures,
  oneByOne(
    (userId) => sql`
      SELECT id FROM agent_actions WHERE ${userId} IN (owner_id, person_id) AND referral IS NOT NULL`,
    eraseReferral,
  ),
  deleting('agent_actions', 'owner_id'),
  deleting('agent_actions', 'person_id'),
  deleting('greetings', 'owner_id'),
  deleting('takeovers', 'owner_id'),
];
