import { drawAvatar } from '@meanwhile/dev/seed/art/avatars';
import dayjs from 'dayjs';
import sharp from 'sharp';
import type { Phone, World } from './fixtures';

export const newAddress = 'noor@example.com';

/** Half a year past the birthday, so that no time zone changes the age. */
export const birthDateAtAge = (years: number) =>
  dayjs()
    .subtract(years * 12 + 6, 'month')
    .format('YYYY-MM-DD');

export const portrait = () =>
  sharp(Buffer.from(drawAvatar('ines')))
    .png()
    .toBuffer();

/** The steps of signing in and up, as a person takes them. */
export function onboarding(phone: Phone, world: World) {
  const button = (name: string) => phone.getByRole('button', { name, exact: true }).last();
  const field = (name: string) => phone.getByLabel(name, { exact: true }).filter({ visible: true });

  const steps = {
    button,
    field,
    heading: (name: string) => phone.getByRole('heading', { name, exact: true }),
    alert: phone.getByRole('alert'),
    adultToggle: phone.getByRole('switch', { name: 'Show age-restricted content' }),

    async giveAddress(address: string) {
      await field('Email or phone').fill(address);
      await button('Send code').click();
    },
    async giveCode(address = newAddress) {
      await field('Sign-in code').waitFor();
      await field('Sign-in code').fill(await world.codeFor(address));
    },
    async giveWrongCode(address = newAddress) {
      const wrong = (await world.codeFor(address)) === '204816' ? '204817' : '204816';
      await field('Sign-in code').fill(wrong);
      return wrong;
    },
    async giveBirthDate(date: string) {
      await field('Date of birth').fill(date);
      await button('Continue').click();
    },
    async startAtAge(years: number) {
      await steps.giveAddress(newAddress);
      await steps.giveCode();
      await steps.giveBirthDate(birthDateAtAge(years));
    },
    async giveName(handle = 'noor', name = 'Noor Malik') {
      await field('Name').fill(name);
      await field('Handle').fill(handle);
      await button('Create account').click();
    },
    async choosePhoto(buffer: Buffer) {
      const chooser = phone.waitForEvent('filechooser');
      await button('Choose photo').click();
      await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
    },
  };
  return steps;
}
