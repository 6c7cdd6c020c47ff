import { follow, tellOfMissedCall } from '../../api/notifications/steps';
import { expect, shoot, test } from '../support/fixtures';
import { awaitPushes, bell, expectBanner, openNotifications } from '../support/notifications';
import { button } from '../support/self';

test('notifications', async ({ world, openPhone }) => {
  const [maya, theo] = await Promise.all([world.person('maya'), world.person('theo')]);
  const phone = await openPhone(maya, 'Flow');
  await expect(bell(phone)).toHaveAccessibleName(/new$/);
  await shoot(phone, 'notifications-bell');

  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley';
  await tellOfMissedCall(world.site.ctx, await world.signUp({ displayName }), maya);
  for (const displayName of ['Ana Costa', 'Ben Okafor', 'ليلى منصور']) {
    await follow(await world.signUp({ displayName }), maya);
  }
  await tellOfMissedCall(world.site.ctx, theo, maya);
  await tellOfMissedCall(world.site.ctx, theo, maya);
  await bell(phone).click();
  await expect(button(phone, /call you 2 times/)).toBeVisible();
  await shoot(phone, 'notifications');
  await phone.goOffline();
  await shoot(phone, 'notifications-offline');
  await button(phone, /others followed you/).click();
  await shoot(phone, 'notifications-followers');
});

test('notifications before the first, and a push', async ({ world, openPhone }) => {
  const robin = await world.signUp();
  const phone = await openPhone(robin);
  await awaitPushes(world, phone, robin);
  await phone.route(/\/notifications(\?|$)/, () => undefined);
  await openNotifications(phone);
  await shoot(phone, 'notifications-loading');
  await phone.goOffline();
  await expect(phone.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await shoot(phone, 'notifications-error');
  await phone.unrouteAll();
  await phone.goOnline();
  await expect(phone.getByText('You’re all caught up')).toBeVisible();
  await shoot(phone, 'notifications-empty');

  await world.send(
    'theo',
    robin,
    'Are you coming to the market on Saturday? Kofi is bringing bread.',
  );
  await expectBanner(world, phone, 'Theo Marsh');
  await shoot(phone, 'notifications-push');
});
