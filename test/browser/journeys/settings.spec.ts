import { button, row } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { heading, shown } from '../support/profile';
import { goBack, nameOperator, openSettings, toggle } from '../support/settings';

test('acceptance check 12: typing the handle deletes the account, signs out, and hides the profile', async ({
  world,
  openPhone,
}) => {
  const maya = await world.person('maya');
  const [phone, theo] = await Promise.all([openPhone(maya), openPhone('theo')]);
  await openSettings(phone);
  await row(phone, 'Delete account').click();
  await expect(shown(phone, 'A pending payout is settled')).toBeVisible();
  const handle = phone.getByRole('textbox', { name: 'Type maya to confirm' });
  await handle.fill('theo');
  await expect(button(phone, 'Delete my account')).toBeDisabled();
  await handle.fill('@Maya');
  await button(phone, 'Delete my account').click();
  await expect(heading(phone, 'Sign in or join')).toBeVisible();
  await expect(shown(phone, 'Your account has been deleted')).toBeVisible();
  await phone.reload();
  await expect(heading(phone, 'Sign in or join')).toBeVisible();

  await theo.openLink(`meanwhile://people/${maya.id}`);
  await expect(shown(theo, 'This profile doesn’t exist')).toBeVisible();
});

test('someone chooses their alerts, close friends, blocks and language', async ({
  world,
  openPhone,
}) => {
  const [robin, kofi] = await Promise.all([world.signUp(), world.person('kofi')]);
  await robin.call('block', { params: { id: kofi.id } });
  const phone = await openPhone(robin);
  await openSettings(phone);
  await expect(shown(phone, /^Meanwhile \d+\.\d+/)).toBeVisible();
  await expect(row(phone, 'Moderation Queue')).toBeHidden();
  await toggle(phone, /age-restricted/).click();
  await expect.poll(() => robin.call('getMe')).toMatchObject({ isAdultConfirmed: true });
  await expect(phone.getByRole('link')).toHaveCount(0);

  nameOperator(world);
  await row(phone, 'Community rules').click();
  await expect(phone.getByRole('link')).toHaveText([/Privacy policy/, /help@example.com/]);
  await goBack(phone);

  await row(phone, 'Notifications').click();
  await toggle(phone, 'Gifts').click();
  await expect.poll(() => robin.call('getNotificationChoices')).toEqual({ muted: ['gifts'] });
  await expect(toggle(phone, 'Gifts')).not.toBeChecked();
  await phone.goOffline();
  await toggle(phone, 'Replies').click();
  await expect(phone.getByRole('alert').last()).toBeVisible();
  await expect(toggle(phone, 'Replies')).toBeChecked();
  await phone.goOnline();
  await goBack(phone);

  await row(phone, 'Blocked people').click();
  await button(phone, 'Unblock Kofi Mensah').click();
  await button(phone, 'Unblock').click();
  await expect(shown(phone, 'You haven’t blocked anyone')).toBeVisible();
  await button(phone, 'Return to Settings').click();

  await row(phone, 'Close friends').click();
  await expect(shown(phone, 'No close friends yet')).toBeVisible();
  await button(phone, 'Find a friend').click();
  await expect(phone.getByRole('searchbox')).toBeFocused();
  await phone.getByRole('searchbox').fill('kofi');
  await button(phone, 'Add Kofi Mensah').click();
  await expect(button(phone, 'Remove Kofi Mensah')).toBeVisible();
  await goBack(phone);
  await row(phone, 'Close friends').click();
  await button(phone, 'Remove Kofi Mensah').click();
  await expect(button(phone, 'Add Kofi Mensah')).toBeVisible();
  expect((await robin.call('listCloseFriends')).items).toEqual([]);
  await goBack(phone);

  await row(phone, 'Language').click();
  await phone.getByRole('searchbox').fill('portugues');
  await phone.getByRole('radio', { name: 'Português' }).click();
  await goBack(phone);
  await expect(row(phone, 'Language')).toContainText('Português');
  expect(await robin.call('getMe')).toMatchObject({ language: 'pt' });

  const teen = await openPhone(
    await world.signUp({ birthDate: `${new Date().getFullYear() - 15}-01-01` }),
  );
  await openSettings(teen);
  await expect(row(teen, 'Blocked people')).toBeVisible();
  await expect(toggle(teen, /age-restricted/)).toBeHidden();
});
