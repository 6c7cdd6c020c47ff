import { button } from './chat';
import { expect, type Phone } from './fixtures';

export const rings = (phone: Phone, state: 'new' | 'seen') =>
  phone.getByRole('button', { name: new RegExp(`’s story, ${state}$`) });
export const storyPicture = (phone: Phone) => phone.getByRole('img', { name: /^Story by/ });
export const storyPlace = (phone: Phone, name: string) => phone.getByRole('progressbar', { name });
export const highlights = (phone: Phone) => phone.getByRole('button', { name: /^Highlight from/ });
export const keepSwitch = (phone: Phone) =>
  phone.getByRole('switch', { name: 'Keep as highlight' });

export async function photographStory(phone: Phone, caption: string) {
  await button(phone, 'Add to your story').click();
  await button(phone, 'Take photo').click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill(caption);
}

export async function shareStory(phone: Phone) {
  await button(phone, 'Share story').click();
  await expect(button(phone, 'Your story')).toBeVisible();
}
