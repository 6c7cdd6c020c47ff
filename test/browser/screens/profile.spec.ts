import { sheetRow } from '../support/attachments';
import { button } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { count, heading, openOwnProfile, openProfile, talkCard } from '../support/profile';

test('profiles', async ({ world, openPhone }) => {
  await (await world.person('kofi')).setAgent({ greeter: true });
  const phone = await openPhone('maya');
  await openOwnProfile(phone);
  await expect(heading(phone, 'Maya Rao')).toBeVisible();
  await shoot(phone, 'profile');
  await button(phone, 'Edit profile').click();
  await shoot(phone, 'profile-edit');
  await button(phone, 'Back').click();
  await count(phone, /Followers$/).click();
  await shoot(phone, 'profile-followers');
  await openProfile(phone, 'Kofi Mensah');
  await expect(talkCard(phone).getByText('Digital Self', { exact: true })).toBeVisible();
  await shoot(phone, 'profile-visitor');
  await button(phone, 'Message').click();
  await shoot(phone, 'profile-chat');
  await button(phone, 'Back').click();
  await button(phone, 'Profile options').click();
  await shoot(phone, 'profile-menu');
  await sheetRow(phone, 'Block').click();
  await button(phone, 'Block').last().click();
  await expect(heading(phone, 'Profile blocked')).toBeVisible();
  await shoot(phone, 'profile-blocked');
});

test('a newcomer’s profile, and finding people', async ({ world, openPhone }) => {
  const newcomer = await world.signUp({
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley',
    handle: 'maximiliana_featherstonehaugh',
  });
  await newcomer.call('follow', { params: { id: (await world.person('theo')).id } });
  const phone = await openPhone(newcomer);
  await phone.route(`**/users/${newcomer.id}`, () => undefined);
  await openOwnProfile(phone);
  await shoot(phone, 'profile-loading');
  await phone.goOffline();
  await expect(heading(phone, 'You’re offline')).toBeVisible();
  await shoot(phone, 'profile-error');
  await phone.unrouteAll();
  await phone.goOnline();
  await expect(heading(phone, 'No posts yet')).toBeVisible();
  await shoot(phone, 'profile-empty');
  await button(phone, 'Find people').click();
  await shoot(phone, 'people-suggested');
  await button(phone, 'Back').click();
  await phone.goOffline();
  await shoot(phone, 'profile-offline');
});
