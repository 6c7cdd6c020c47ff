import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import type { SignedIn } from '@meanwhile/contract';
import { createDevApi, type DevApi, type ModelMode } from '@meanwhile/dev/devApi';
import type { Handle } from '@meanwhile/dev/seed/cast';
import { expect } from '@playwright/test';
import { TestPerson } from '../../support/person';
import type { Site } from './site';

export type Someone = Handle | TestPerson;

/** One test's own server and seeded community, reached without a screen. */
export class World {
  private readonly devApi: DevApi;
  private newcomers = 0;

  constructor(readonly site: Site) {
    this.devApi = createDevApi(site.url);
  }

  /** Someone to call the API as. */
  async person(who: Someone): Promise<TestPerson> {
    return typeof who === 'string' ? this.connect(await this.devApi.startSession(who)) : who;
  }

  /** A new adult, with no conversations and a Digital Self that is still a draft. */
  async signUp(account: Partial<Parameters<typeof createAccount>[1]> = {}): Promise<TestPerson> {
    const handle = `robin${this.newcomers++ || ''}`;
    const details = {
      address: `${handle}@example.com`,
      handle,
      displayName: 'Robin Ellis',
      birthDate: '1995-04-23',
      language: 'en',
      timeZone: 'UTC',
      ...account,
    };
    return this.connect(await createAccount(this.site.ctx, details), details.address);
  }

  async send(from: Someone, to: Someone, text: string) {
    const [sender, recipient] = await Promise.all([this.person(from), this.person(to)]);
    return sender.send(await sender.open(recipient), text);
  }

  /** The newest code sent to an address, once there is one. */
  async codeFor(address: string): Promise<string> {
    const newest = async () => (await this.devApi.inbox(address)).items[0]?.code ?? '';
    await expect.poll(newest, `a code for ${address}`).not.toBe('');
    return newest();
  }

  async skip(ms: number): Promise<void> {
    await this.devApi.skip(ms);
  }

  async setModel(mode: ModelMode): Promise<void> {
    await this.devApi.setModel(mode);
  }

  private async connect(session: SignedIn, address?: string): Promise<TestPerson> {
    const person = new TestPerson(this.site.url, session, address);
    await person.connect();
    return person;
  }
}
