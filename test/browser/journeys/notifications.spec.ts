import { follow } from '../../api/notifications/steps';
import { bubble, composer, write } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { awaitPushes, banner, bell, expectBanner } from '../support/notifications';
import { ask, button, newOwner } from '../support/self';

test('notifications arrive live, open their subjects, and stay readable offline', async ({
  world,
  openPhone,
}) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner, 'Flow');
  for (const fan of ['kofi', 'yuna', 'theo'] as const) await follow(await world.person(fan), owner);
  await ask(world, 'greta', owner, 'Where can I park my van?');
  await expect(bell(phone)).toHaveAccessibleName('Notifications, 2 new');

  await bell(phone).click();
  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
  await button(phone, /^New\. Needs you: Greta/).click();
  await write(phone, 'In the yard.');
  await button(phone, 'Back').click();
  await expect(button(phone, /Needs you: Greta/)).toBeHidden();

  await button(phone, /Theo Marsh and 2 others followed you/).click();
  await button(phone.getByRole('dialog'), 'Kofi Mensah').click();
  await expect(phone.getByRole('heading', { name: 'Kofi Mensah' })).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await expect(bell(phone)).toHaveAccessibleName('Notifications');

  await follow(await world.person('omar'), owner);
  await expect(bell(phone)).toHaveAccessibleName('Notifications, 1 new');
  await phone.goOffline();
  await bell(phone).click();
  await expect(button(phone, /others followed you/)).toBeVisible();
});

test('a tapped push opens its conversation, and keeps what was typed in another', async ({
  world,
  openPhone,
}) => {
  const [owner, theo] = await Promise.all([newOwner(world), world.person('theo')]);
  const phone = await openPhone(theo);
  await awaitPushes(world, phone, theo);

  await ask(world, theo, owner, 'How much is a guitar lesson?');
  await expectBanner(world, phone, 'Digital Self · Robin Ellis');
  await button(banner(phone), /30 euros/).click();
  await composer(phone).fill('Sounds good');

  await world.send('greta', theo, 'Lunch tomorrow?');
  await expectBanner(world, phone, 'Lunch tomorrow?');
  await button(banner(phone), /Lunch/).click();
  await expect(bubble(phone, /Lunch tomorrow/).filter({ visible: true })).toBeVisible();
  await expect(composer(phone)).toHaveValue('');
  await button(phone, 'Back').click();
  await expect(composer(phone)).toHaveValue('Sounds good');
});
