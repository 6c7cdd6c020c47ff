import { randomBytes } from 'node:crypto';
import { systemClock } from '@meanwhile/backend/src/adapters/clock';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { openDatabase } from '@meanwhile/backend/src/db/database';
import type { NewAccount } from '@meanwhile/backend/src/features/accounts/repository';
import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import type { Context } from '@meanwhile/backend/src/server/context';
import type { AgentChanges, SignedIn } from '@meanwhile/contract';
import { activeAgent } from '../activeAgent';
import { TestPerson } from '../person';

/** Makes accounts straight in a migrated database, with no sign-in code. */
export function openAccounts(databaseUrl: string) {
  const db = openDatabase(databaseUrl, 4, createLogger('silent'));
  // All of a server that making an account uses.
  const ctx = { db, clock: systemClock } as Context;
  const people: TestPerson[] = [];

  /** A new adult and their tokens. The access token lasts as long as any other. */
  function create(account: Partial<NewAccount> = {}): Promise<SignedIn> {
    const handle = `p${randomBytes(6).toString('hex')}`;
    return createAccount(ctx, {
      address: `${handle}@example.com`,
      handle,
      displayName: `Person ${handle}`,
      birthDate: '1995-04-23',
      language: 'en',
      timeZone: 'UTC',
      ...account,
    });
  }

  /** A new adult, connected to the server at `url`. */
  async function person(url: string, account?: Partial<NewAccount>): Promise<TestPerson> {
    const newcomer = new TestPerson(url, await create(account));
    people.push(newcomer);
    await newcomer.connect();
    return newcomer;
  }

  /** The same, with a Digital Self that is active and answers everyone. */
  async function owner(url: string, agent: AgentChanges = {}): Promise<TestPerson> {
    const newcomer = await person(url);
    await newcomer.setAgent({ ...activeAgent, ...agent });
    return newcomer;
  }

  async function close(): Promise<void> {
    for (const { socket } of people) socket.disconnect();
    await db.pool.end();
  }
  return { db, create, person, owner, close };
}
