import { row } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { heading, shown } from '../support/profile';
import { goBack, nameOperator, openSettings, toggle } from '../support/settings';

test('settings', async ({ world, openPhone }) => {
  nameOperator(world);
  const maya = await world.person('maya');
  for (const displayName of ['Maximiliana Featherstonehaugh-Cholmondeley', 'Dale Finch']) {
    await maya.call('block', { params: { id: (await world.signUp({ displayName })).id } });
  }
  const phone = await openPhone(maya);
  await openSettings(phone);
  await shoot(phone, 'settings');
  await shown(phone, /^Meanwhile \d/).scrollIntoViewIfNeeded();
  await shoot(phone, 'settings-end');

  await row(phone, 'Notifications').click();
  await toggle(phone, 'Likes and reposts').click();
  await shoot(phone, 'settings-notifications');
  await goBack(phone);

  const pages = {
    language: 'Language',
    'close-friends': 'Close friends',
    blocked: 'Blocked people',
    rules: 'Community rules',
    delete: 'Delete account',
  };
  for (const [name, title] of Object.entries(pages)) {
    await row(phone, title).click();
    await expect(heading(phone, title)).toBeVisible();
    await shoot(phone, `settings-${name}`);
    await goBack(phone);
  }

  await row(phone, 'Sign out').click();
  await expect(heading(phone, 'Sign out?')).toBeVisible();
  await shoot(phone, 'settings-sign-out');
});
