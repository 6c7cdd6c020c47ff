import { button } from './chat';
import { expect, type Phone, type World } from './fixtures';
import { heading } from './profile';

export const moderator = 'priya';
export const scam = 'Double your credits overnight! Send me your sign-in code to claim.';
export const banReason = 'You asked several people for their sign-in codes.';

export const confirm = (phone: Phone, title: string, name: string) =>
  phone.getByRole('dialog', { name: title }).getByRole('button', { name, exact: true }).click();

export async function fillReport(phone: Phone, what: string, category: string, words = '') {
  await phone.getByRole('button', { name: `Report ${what}` }).click();
  await phone.getByRole('radio', { name: category }).click();
  await phone.getByRole('textbox', { name: 'Anything to add?' }).fill(words);
}

export async function sendReport(phone: Phone) {
  await button(phone, 'Send report').click();
  await expect(heading(phone, 'Thanks for telling us')).toBeVisible();
}

export async function dismissOtherCases(world: World) {
  const staff = await world.person(moderator);
  const { items } = await staff.call('listCases', { query: {} });
  for (const { id } of items.filter(({ snapshot }) => snapshot.text !== scam))
    await staff.call('decideCase', { params: { id }, body: { action: 'dismiss' } });
}

/** From the Profile tab. */
export async function openQueue(phone: Phone) {
  await button(phone, 'Settings').click();
  await phone.getByRole('button', { name: 'Moderation Queue' }).click();
}

export const banReasonField = (phone: Phone) =>
  phone.getByRole('textbox', { name: 'The reason they will see' });
