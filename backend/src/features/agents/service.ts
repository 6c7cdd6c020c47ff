import { limits, Refusal, type Agent, type AgentChanges, type Person } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { isAdult } from '../accounts/age';
import { getAccount } from '../accounts/service';
import { cancelForbiddenWaits } from './replies/endWaits';
import { findAgent, insertAgent, saveAgent } from './repository';
import { reviseAgent } from './revision';

export function createDraftAgent(
  ctx: Context,
  tx: Transaction,
  owner: Pick<Person, 'id' | 'displayName'>,
): Promise<void> {
  const [firstName] = owner.displayName.split(/\s/);
  return insertAgent(tx, owner.id, `${firstName}’s Self`, ctx.clock.now());
}

export function getAgent(ctx: Context, ownerId: string): Promise<Agent> {
  return findAgent(ctx.db, ownerId);
}

function checkStateChange(before: Agent, after: Agent): void {
  if (after.state === before.state) return;
  if (before.state === 'suspended') throw new Refusal('agent_suspended');
  if (before.state === 'draft' && after.state === 'paused') throw new Refusal('agent_not_set_up');
  if (after.state === 'active' && after.toneSamples.length < limits.toneSamples.min) {
    throw new Refusal('tone_samples_missing', { field: 'toneSamples' });
  }
}

export async function updateAgent(
  ctx: Context,
  ownerId: string,
  changes: AgentChanges,
): Promise<Agent> {
  if (changes.pricePerMessageCredits && !isAdult(ctx.clock.now(), await getAccount(ctx, ownerId))) {
    throw new Refusal('adults_only', { field: 'pricePerMessageCredits' });
  }
  return ctx.db.transaction(async (tx) => {
    await reviseAgent(tx, ownerId);
    const before = await findAgent(tx, ownerId);
    const after = { ...before, ...changes };
    checkStateChange(before, after);
    await Promise.all([saveAgent(tx, after), cancelForbiddenWaits(ctx, tx, ownerId)]);
    tx.afterCommit(() => ctx.live.tell([ownerId], 'agent:changed', after));
    return after;
  });
}
