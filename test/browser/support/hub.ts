import type { TestPerson } from '../../support/person';
import { expect, type Phone, type World } from './fixtures';
import { button, selfTab } from './self';

export const starterQuestion = 'How often should I feed my starter?';

export const choice = (phone: Phone, name: string) =>
  phone.getByRole('radio', { name, exact: true });
export const agentCard = (phone: Phone, name: string) => button(phone, new RegExp(`^${name}`));
export const balance = (phone: Phone, credits: number) =>
  button(phone, `Your balance: ${credits} credits`);
export const replyFrom = (phone: Phone, owner: string, words: string) =>
  phone.getByLabel(new RegExp(`^${owner}’s Digital Self, .*${words}`, 'i'));

export async function openHub(phone: Phone): Promise<void> {
  await selfTab(phone).click();
  await choice(phone, 'Hub').click();
  await expect(agentCard(phone, 'Crumb')).toBeVisible();
}

/** A newcomer who has bought the smallest pack, of 50 credits. */
export async function payingVisitor(world: World): Promise<TestPerson> {
  const visitor = await world.signUp();
  await visitor.buy();
  return visitor;
}
