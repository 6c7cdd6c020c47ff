import { timings } from '@meanwhile/contract';
import type { Locator, Page } from '@playwright/test';
import type { TestPerson } from '../../support/person';
import { expect, type World } from './fixtures';
import type { Someone } from './world';

export const toneSamples = [
  'Hello, stranger! All good here. You?',
  'Could be! What are you plotting?',
  'No way! Cake is on me.',
];
export const lessons = { title: 'Guitar lessons', text: 'A guitar lesson costs 30 euros.' };

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (phone: Page, name: string) =>
  phone.getByRole('textbox', { name, exact: true });
export const entry = (phone: Page, hasText: string) =>
  phone.getByRole('article').filter({ hasText });
export const selfTab = (phone: Page) => phone.getByRole('tab', { name: /^Self/ });

export async function chooseFor(phone: Page, question: string, option: RegExp): Promise<void> {
  await button(entry(phone, question), /^Options/).click();
  await button(phone.getByRole('dialog'), option).click();
}

export async function openStudio(phone: Page): Promise<void> {
  await selfTab(phone).click();
  await button(phone, 'Agent Studio').click();
}

export async function writeSamples(phone: Page, samples = toneSamples): Promise<void> {
  for (const [index, text] of samples.entries())
    await field(phone, `Sample reply ${index + 1}`).fill(text);
}

/** Someone new whose Digital Self is on, with one note and no activity. */
export async function newOwner(world: World): Promise<TestPerson> {
  const owner = await world.signUp();
  await owner.call('addKnowledge', { body: { kind: 'note', ...lessons } });
  await owner.setAgent({ toneSamples, state: 'active' });
  return owner;
}

/** Writes to the owner, and lets the wait run out. */
export async function ask(
  world: World,
  from: Someone,
  owner: TestPerson,
  text: string,
): Promise<void> {
  const { id } = await world.send(from, owner, text);
  await world.skip(timings.replyWaitMs);
  await expect.poll(async () => (await owner.activity())[0]?.sourceId).toBe(id);
}
