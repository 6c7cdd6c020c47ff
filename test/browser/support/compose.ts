import { button } from './chat';
import type { Phone } from './fixtures';

export const postField = (phone: Phone) => phone.getByRole('textbox', { name: 'Your post' });
export const audienceRow = (phone: Phone) =>
  phone.getByRole('button', { name: /^Who can see this/ });
export const openCompose = (phone: Phone) => button(phone, 'New post').click();

export async function addMedia(
  phone: Phone,
  source: 'Library' | 'Camera',
  files: Parameters<Phone['setInputFiles']>[1],
) {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, source).click();
  await (await chooser).setFiles(files);
}

export async function chooseAudience(phone: Phone, name: string) {
  await audienceRow(phone).click();
  await phone.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Answers the next request to `path` as a failing proxy would, after the server has handled it if asked. */
export function failOnce(phone: Phone, path: string, { isHandled = false } = {}) {
  return phone.route(
    `**${path}`,
    async (route) => {
      if (isHandled) await route.fetch();
      await route.fulfill({ status: 502, body: 'Bad gateway' });
    },
    { times: 1 },
  );
}
