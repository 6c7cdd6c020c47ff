import { sql, type Transaction } from '../../db/database';
import { lockAgents } from './replies/locks';

/** Call it before changing what an agent knows or how it speaks. A reply being written is then written again. */
export async function reviseAgent(tx: Transaction, ownerId: string): Promise<{ agentId: string }> {
  await lockAgents(tx, [ownerId], 'change');
  return tx.one(sql`
    UPDATE agents SET revision = revision + 1 WHERE owner_id = ${ownerId} RETURNING id AS agent_id`);
}
