import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { findAgent } from './repository';
import { reviseAgent } from './revision';
import { applyAgent } from './service';

export { findOwnerOf } from './repository';

export async function suspendAgent(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
  suspensionReason: string,
): Promise<void> {
  await reviseAgent(tx, ownerId);
  await applyAgent(ctx, tx, {
    ...(await findAgent(tx, ownerId)),
    state: 'suspended',
    suspensionReason,
  });
}

/** Leaves it paused, since only its owner may let it speak again. False if it was not suspended. */
export async function endSuspension(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
): Promise<boolean> {
  await reviseAgent(tx, ownerId);
  const agent = await findAgent(tx, ownerId);
  if (agent.state !== 'suspended') return false;
  await applyAgent(ctx, tx, { ...agent, state: 'paused', suspensionReason: '' });
  return true;
}
