import { expect, shoot, test } from '../support/fixtures';
import { birthDateAtAge, newAddress, onboarding, portrait } from '../support/onboarding';
import { phoneStorage } from '../support/phone';

test('launch, while the account is fetched', async ({ openPage, world }) => {
  const page = await openPage({ storageState: await phoneStorage(world, 'maya') });
  await page.route('**/auth/refresh', () => {});
  await page.goto('/phone.html?phone=test');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await shoot(page, 'launch');
});

test('onboarding: address, code and birth date', async ({ openPhone, world }) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);
  await expect(app.heading('Sign in or join')).toBeVisible();
  await shoot(phone, 'onboarding-address');

  await phone.goOffline();
  await shoot(phone, 'onboarding-offline');
  await phone.goOnline();

  await app.giveAddress('noor@');
  await expect(app.alert).toBeVisible();
  await shoot(phone, 'onboarding-address-refused');

  await app.giveAddress(newAddress);
  await expect(app.heading('Enter your code')).toBeVisible();
  await shoot(phone, 'onboarding-code');

  await app.giveWrongCode();
  await expect(app.alert).toBeVisible();
  await shoot(phone, 'onboarding-code-wrong');

  await app.giveCode();
  await expect(app.heading('When were you born?')).toBeVisible();
  await shoot(phone, 'onboarding-birth-date');

  await app.giveBirthDate(birthDateAtAge(12));
  await expect(app.heading('Not just yet')).toBeVisible();
  await shoot(phone, 'onboarding-too-young');
});

test('onboarding: handle and avatar', async ({ openPhone, world }) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);
  await app.startAtAge(30);
  await expect(app.field('Handle')).toBeVisible();
  await shoot(phone, 'onboarding-handle');

  await app.giveName('maya');
  await expect(app.alert).toBeVisible();
  await shoot(phone, 'onboarding-handle-taken');

  await app.giveName();
  await expect(app.heading('Add a photo')).toBeVisible();
  await shoot(phone, 'onboarding-avatar');

  await app.choosePhoto(Buffer.from('not a picture'));
  await expect(app.alert).toBeVisible();
  await shoot(phone, 'onboarding-avatar-refused');

  await app.choosePhoto(await portrait());
  await app.adultToggle.click();
  await expect(app.button('Continue')).toBeEnabled();
  await shoot(phone, 'onboarding-avatar-chosen');

  await phone.deny('camera');
  await app.button('Take photo').click();
  await expect(app.heading('Allow the camera')).toBeVisible();
  await shoot(phone, 'onboarding-camera-denied');
});
