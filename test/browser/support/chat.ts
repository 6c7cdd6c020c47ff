import { expect, type Phone, type World } from './fixtures';

export const question = 'Is the Saturday class still on?';

export const button = (phone: Phone, name: string) =>
  phone.getByRole('button', { name, exact: true });
export const composer = (phone: Phone) => phone.getByRole('textbox', { name: 'Message' });

/** A conversation or a setting, by the words that it starts with. */
export const row = (phone: Phone, name: string) =>
  phone.getByRole('button', { name: new RegExp(`^${name}`) });

/** Finds a bubble by what a screen reader says of it. */
export const bubble = (phone: Phone, label: string | RegExp) => phone.getByLabel(label);

export async function openChat(phone: Phone, name: string): Promise<void> {
  await row(phone, name).click();
  await expect(button(phone, `About ${name}`)).toBeVisible();
}

export async function write(phone: Phone, text: string): Promise<void> {
  await composer(phone).fill(text);
  await button(phone, 'Send').click();
}

/** A newcomer, Robin Ellis, has just asked Maya something that her Digital Self knows. */
export async function robinAsksMaya(world: World) {
  const robin = await world.signUp();
  const { conversationId } = await world.send(robin, 'maya', question);
  return { robin, thread: { id: conversationId } };
}
