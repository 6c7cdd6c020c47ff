import { sql } from '@meanwhile/backend/src/db/database';
import { addressOf } from '@meanwhile/dev/seed/cast';
import dayjs from 'dayjs';
import { expect, test, type World } from '../support/fixtures';
import { openTab } from '../support/phone';
import { birthDateAtAge, newAddress, onboarding, portrait } from '../support/onboarding';

const newUserRows = (world: World) =>
  world.site.ctx.db.rows(sql`SELECT * FROM users WHERE address = ${newAddress}`);

test('acceptance check 1: age 12 is refused, and no user row exists', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);
  const refusal = phone.getByRole('status').getByText('You must be 13 or older to use Meanwhile.');

  await app.startAtAge(12);
  await expect(refusal).toBeVisible();

  await test.step('by the server too, when the phone’s clock is years ahead', async () => {
    await app.button('Back to the start').click();
    await phone.clock.setSystemTime(dayjs().add(3, 'year').toDate());
    await app.startAtAge(12);
    await app.giveName();
    await expect(refusal).toBeVisible();
  });

  expect(await newUserRows(world)).toEqual([]);
});

test.describe('far from UTC', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('an adult signs up with a photo and arrives in Agent Setup', async ({
    openPhone,
    world,
  }) => {
    const phone = await openPhone();
    const app = onboarding(phone, world);

    await app.giveAddress('  Noor@Example.com ');
    await app.giveCode();
    await app.giveBirthDate('1996-02-29');
    await app.giveName(' @Noor_M');
    await app.choosePhoto(Buffer.from('not a picture'));
    await expect(app.alert).toHaveText('We couldn’t read that file as a photo.');
    await app.choosePhoto(await portrait());
    await expect(phone.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await app.adultToggle.click();
    await app.button('Continue').click();
    await app.button('Skip').click();

    await expect(phone.getByRole('tab', { name: 'Messages' })).toBeVisible();
    await expect
      .poll(() => newUserRows(world))
      .toMatchObject([
        {
          handle: 'noor_m',
          displayName: 'Noor Malik',
          birthDate: '1996-02-29',
          avatarKey: expect.any(String),
          isAdultConfirmed: true,
          language: 'en-GB',
          timeZone: 'Pacific/Auckland',
        },
      ]);
  });
});

test('a teenager gets each step wrong at first', async ({ world, openPhone }) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);

  await test.step('each refusal stands beside its field, and what was typed stays', async () => {
    async function expectRefusal(label: string, typed: string, reason: string) {
      await expect(app.alert).toContainText(reason);
      await expect(app.field(label)).toHaveValue(typed);
    }

    await app.giveAddress('noor@');
    await expectRefusal('Email or phone', 'noor@', 'Enter an email address');
    await app.giveAddress(newAddress);

    await expectRefusal('Sign-in code', await app.giveWrongCode(), 'That code isn’t right');
    await app.giveCode();

    await app.giveBirthDate('1796-05-04');
    await app.giveName('Maya');
    await expectRefusal('Date of birth', '1796-05-04', 'Enter your real date of birth');
    await app.giveBirthDate(birthDateAtAge(15));

    await app.button('Create account').click();
    await expectRefusal('Handle', 'Maya', 'Someone already has that handle');
    await expect(app.field('Handle')).toHaveAttribute('aria-invalid', 'true');
    await app.giveName();
    await expect(app.heading('Add a photo')).toBeVisible();
  });

  await test.step('a 15-year-old gets no adult toggle, and a denied camera is explained', async () => {
    await expect(app.adultToggle).toBeHidden();

    await phone.deny('camera');
    await app.button('Take photo').click();
    await expect(app.button('Open settings')).toBeVisible();
    await app.button('Not now').click();
    await expect(app.button('Take photo')).toBeDisabled();
    await expect(app.button('Choose photo')).toBeEnabled();

    await phone.allow('camera');
    await app.button('Settings').click();
    await expect(app.button('Take photo')).toBeEnabled();
  });
});

test('a code or a sign-up token that runs out costs only a new code', async ({
  openPhone,
  world,
}) => {
  const anHour = 3_600_000;
  const phone = await openPhone();
  const app = onboarding(phone, world);
  await app.giveAddress(newAddress);
  await world.codeFor(newAddress);
  await world.skip(anHour);
  await app.giveCode();
  await expect(app.alert).toContainText('That code no longer works');

  await phone.clock.setSystemTime(Date.now() + anHour);
  await app.button('Send a new code').click();
  await expect(app.field('Sign-in code')).toBeEmpty();
  await phone.clock.setSystemTime(Date.now() - anHour);
  await expect(app.button('Send a new code'), 'after the clock is set back').toBeVisible();
  await app.giveCode();
  await app.giveBirthDate('1996-02-29');

  await world.skip(anHour);
  await app.giveName();
  await expect(app.heading('One more code')).toBeVisible();
  await app.giveCode();
  await app.button('Create account').click();

  await expect(app.heading('Add a photo')).toBeVisible();
  expect(await newUserRows(world)).toMatchObject([{ handle: 'noor', birthDate: '1996-02-29' }]);
});

test('a member signs in, stays signed in offline, and signs out', async ({ openPhone, world }) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);
  const saved = () => phone.evaluate(() => JSON.stringify(localStorage));
  await app.giveAddress(addressOf('maya'));
  await app.giveCode(addressOf('maya'));
  await openTab(phone, 'Messages');
  await expect.poll(saved).toContain('unreadCount');

  await phone.goOffline();
  await phone.reload();
  await openTab(phone, 'Messages');
  await expect(phone.getByRole('button', { name: /^Theo Marsh/ })).toBeVisible();
  await expect(phone.getByRole('status').getByText('You’re offline')).toBeVisible();
  await phone.goOnline();
  await expect(phone.getByRole('status').getByText('You’re offline')).toBeHidden();

  await openTab(phone, 'Profile');
  await app.button('Settings').click();
  await app.button('Sign out').click();
  await expect(app.heading('Sign out?')).toBeVisible();
  await app.button('Sign out').click();
  await expect(app.heading('Sign in or join')).toBeVisible();
  // The push token belongs to the phone, not to the account.
  expect(await saved()).not.toMatch(/maya|theo|(?<!push)token/i);
});
