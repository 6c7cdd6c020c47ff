import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { folderStorage } from '@meanwhile/backend/src/adapters/storage/folderStorage';
import { sql } from '@meanwhile/backend/src/db/database';
import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import type { Dependencies, ServerSettings } from '@meanwhile/backend/src/server/context';
import { createRateLimiter } from '@meanwhile/backend/src/server/rateLimiter';
import { startServer, type RunningServer } from '@meanwhile/backend/src/server/startServer';
import type { AgentChanges, SignedIn } from '@meanwhile/contract';
import { builtPrograms } from '@meanwhile/dev/server/builtPrograms';
import { standInStores } from '@meanwhile/dev/server/standInStore';
import { inject } from 'vitest';
import { activeAgent } from './activeAgent';
import { Caller } from './caller';
import { FrozenClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { Inbox } from './inbox';
import { RecordedLog } from './log';
import { TestPerson } from './person';
import { ScriptedModel } from './scriptedModel';
import { settle } from './settle';

export interface TestAppOptions extends Partial<Omit<Dependencies, 'settings' | 'clock' | 'log'>> {
  /** Turns on the production rate limits. */
  rateLimits?: boolean;
  settings?: Partial<ServerSettings>;
}

type Account = Partial<Parameters<typeof createAccount>[1]>;

/** The real server in this process, with all that it takes from outside in the test's hands. */
export class TestApp {
  readonly clock = new FrozenClock();
  readonly model = new ScriptedModel();
  readonly inbox = new Inbox();
  readonly log = new RecordedLog();
  server!: RunningServer;
  /** Where uploads are stored. */
  folder!: string;
  private database!: TestDatabase;
  private accounts = 0;

  constructor(private readonly options: TestAppOptions) {}

  get url() {
    return this.server.url;
  }

  get ctx() {
    return this.server.ctx;
  }

  async start(templateUrl = inject('templateUrl')): Promise<void> {
    const { rateLimits, settings, ...replaced } = this.options;
    this.database = await createTestDatabase(templateUrl);
    this.folder = await mkdtemp(path.join(tmpdir(), 'meanwhile-test-'));
    this.server = await startServer({
      settings: {
        host: '127.0.0.1',
        port: 0,
        databaseUrl: this.database.url,
        databasePoolSize: 6,
        secret: 'a secret that only these tests ever use',
        trustedProxies: 0,
        modelConcurrency: 16,
        programsFolder: await builtPrograms(),
        ...settings,
      },
      clock: this.clock,
      log: this.log.logger,
      models: { chat: this.model },
      storage: folderStorage(this.folder),
      mail: this.inbox.mail,
      sms: this.inbox.sms,
      stores: standInStores,
      rateLimiter: rateLimits ? createRateLimiter() : { spend: async () => undefined },
      ...replaced,
    });
  }

  async stop(): Promise<void> {
    try {
      await this.server.stop();
    } finally {
      await Promise.all([this.database.drop(), rm(this.folder, { recursive: true })]);
    }
  }

  /** Stops the server and starts another at the same address. Sockets stay disconnected. */
  async restart(whileStopped?: () => Promise<void>): Promise<void> {
    const settings = { ...this.ctx.settings, port: Number(new URL(this.url).port) };
    await this.server.stop();
    try {
      await whileStopped?.();
    } finally {
      this.server = await startServer({ ...this.ctx, settings });
    }
  }

  /** Calls a route as someone who is not signed in. */
  call: Caller['call'] = (name, input) => this.withToken(undefined).call(name, input);

  /** A caller that uses exactly this access token, and never refreshes it. */
  withToken(accessToken: string | undefined): Caller {
    return new Caller(this.url, accessToken);
  }

  /** A connected phone with this session. */
  async phone(session: SignedIn, address?: string): Promise<TestPerson> {
    const person = new TestPerson(this.url, session, address);
    await person.connect();
    return person;
  }

  /** A new adult, whose Digital Self is still a draft. */
  async signUp(account: Account = {}): Promise<TestPerson> {
    const number = ++this.accounts;
    const details = {
      address: `person${number}@example.com`,
      handle: `person${number}`,
      displayName: `Person ${number}`,
      birthDate: '1995-04-23',
      language: 'en',
      timeZone: 'UTC',
      ...account,
    };
    return this.phone(await createAccount(this.ctx, details), details.address);
  }

  /** A new adult, whose Digital Self is active and answers everyone. */
  async owner(agent: AgentChanges = {}, account: Account = {}): Promise<TestPerson> {
    const owner = await this.signUp(account);
    await owner.setAgent({ ...activeAgent, ...agent });
    return owner;
  }

  /** Moves the clock, then settles. */
  advance(ms: number): Promise<void> {
    this.clock.set(this.clock.in(ms));
    return this.settle();
  }

  /** Waits until all due work is done, except what hangs in the model. */
  settle(): Promise<void> {
    return settle(this.ctx, this.model);
  }

  /** Lets the model's hanging calls answer, then settles. */
  releaseModel(): Promise<void> {
    this.model.release();
    return this.settle();
  }

  async dropPendingWork(): Promise<void> {
    await this.ctx.db.run(sql`WITH waits AS (DELETE FROM agent_waits) DELETE FROM timers`);
    await this.releaseModel();
    this.model.reset();
  }
}
