import { randomUUID } from 'node:crypto';
import type { AgentChanges } from '@meanwhile/contract';
import { expect } from 'vitest';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

export function ask(visitor: TestPerson, { id }: { id: string }, fields = {}) {
  const body = { clientId: randomUUID(), body: 'When does the studio open?', price: 5, ...fields };
  return visitor.call('chatWithAgent', { params: { id }, body });
}

/** A Digital Self that costs 5 credits, and a stranger who has 50. */
export async function newChat(app: TestApp, changes: AgentChanges = {}) {
  const [owner, visitor] = await Promise.all([
    app.owner({ pricePerMessageCredits: 5, ...changes }),
    app.signUp(),
  ]);
  const [agent] = await Promise.all([owner.call('getMyAgent'), visitor.buy()]);
  const details = () => visitor.call('getAgent', { params: { id: agent.id } });
  return {
    owner,
    visitor,
    agent,
    details,
    ask: (fields = {}) => ask(visitor, agent, fields),
    conversation: async () => ({ id: (await details()).conversationId }),
    /** What the visitor has, and what the owner has earned. */
    money: async () => [
      (await visitor.call('getWallet')).credits,
      (await owner.call('getWallet')).earnedCredits,
    ],
    /** Returns once the model hangs on the question. `outcome` is the answer or the refusal. */
    async askSlowly() {
      app.model.hang();
      const outcome = ask(visitor, agent).catch((refusal) => refusal);
      await expect.poll(() => app.model.hanging.size, { timeout: 20_000 }).toBe(1);
      return { outcome };
    },
  };
}
