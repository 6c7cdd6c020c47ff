import {
  interfaceLanguageOf,
  limits,
  Refusal,
  type Agent,
  type AgentChanges,
  type InterfaceLanguage,
  type User,
} from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { isAdult } from '../accounts/age';
import { getAccount } from '../accounts/service';
import { cancelForbiddenWaits } from './replies/endWaits';
import { findAgent, insertAgent, saveAgent } from './repository';
import { reviseAgent } from './revision';

const defaultNames: Record<InterfaceLanguage, (firstName: string) => string> = {
  en: (firstName) => `${firstName}’s Self`,
  es: (firstName) => `Yo de ${firstName}`,
};

export function createDraftAgent(
  ctx: Context,
  tx: Transaction,
  owner: Pick<User, 'id' | 'displayName' | 'language'>,
): Promise<void> {
  const [firstName = ''] = owner.displayName.split(/\s/);
  const name = defaultNames[interfaceLanguageOf(owner.language)](firstName);
  return insertAgent(tx, owner.id, name, ctx.clock.now());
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

/** Call it after `reviseAgent`. */
export async function applyAgent(ctx: Context, tx: Transaction, agent: Agent): Promise<void> {
  await Promise.all([saveAgent(tx, agent), cancelForbiddenWaits(ctx, tx, agent.ownerId)]);
  tx.afterCommit(() => ctx.live.tell([agent.ownerId], 'agent:changed', agent));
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
    await applyAgent(ctx, tx, after);
    return after;
  });
}
