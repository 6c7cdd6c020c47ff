import { randomUUID } from 'node:crypto';
import { photo, sheetRow } from '../support/attachments';
import { button, composer } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { count, heading, openOwnProfile, openProfile, shown, talkCard } from '../support/profile';

test('a visitor finds someone, is greeted, follows, talks, and blocks', async ({
  world,
  openPhone,
}) => {
  const [robin, maya] = await Promise.all([world.signUp(), world.person('maya')]);
  await maya.setAgent({ greeter: true });
  const text = 'Seconds sale on Friday, followers first.';
  await maya.call('createPost', { body: { clientId: randomUUID(), text, audience: 'followers' } });
  const { counts } = await robin.call('getProfile', { params: { id: maya.id } });
  const phone = await openPhone(robin);
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await openOwnProfile(phone);
  await button(phone, 'Find people').click();
  await expect(button(phone, 'Follow Kofi Mensah')).toBeVisible();
  await phone.getByRole('searchbox').fill('rao');
  await expect(button(phone, 'Follow Kofi Mensah')).toBeHidden();
  await openProfile(phone, 'Maya Rao');
  await expect(talkCard(phone).getByText('Digital Self', { exact: true })).toBeVisible();
  await expect(button(phone, 'Video call')).toBeHidden();
  await expect(shown(phone, text)).toBeHidden();

  await button(phone, 'Follow Maya Rao').first().click();
  await expect(count(phone, /Followers$/)).toContainText(String(counts.followers + 1));
  await expect(button(phone, 'Video call')).toBeVisible();
  await expect(shown(phone, text)).toBeVisible();

  await button(phone, 'Profile options').click();
  await sheetRow(phone, 'Add to close friends').click();
  await sheetRow(phone, 'Copy link').click();
  await expect(shown(phone, /^Close friend$/)).toBeVisible();
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(
    `meanwhile://people/${maya.id}`,
  );

  await talkCard(phone).click();
  await expect(phone.getByText('Maya Rao can read this chat')).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Message').click();
  await expect(composer(phone)).toBeVisible();
  await openProfile(phone, 'Maya Rao');
  await button(phone, 'Profile options').click();
  await sheetRow(phone, 'Block').click();
  await phone
    .getByRole('dialog', { name: 'Block Maya Rao?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(heading(phone, 'Profile blocked')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, 'About Maya Rao')).toBeVisible();
  await button(phone, 'Unblock').click();
  await button(phone, 'Back').click();
  await expect(button(phone, 'Follow Maya Rao').first()).toBeVisible();
});

test('an owner edits their profile, and follows a follower back', async ({ world, openPhone }) => {
  const [robin, theo] = await Promise.all([world.signUp(), world.person('theo')]);
  const robinsId = { params: { id: robin.id } };
  await theo.call('follow', robinsId);
  const phone = await openPhone(robin);
  const field = (name: string) => phone.getByRole('textbox', { name });

  await openOwnProfile(phone);
  await button(phone, 'Edit profile').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose photo').click();
  await (await chooser).setFiles(await photo());
  await expect(button(phone, 'Remove photo')).toBeEnabled();
  await field('Name').fill('Robin Vale');
  await field('Bio').fill('Guitars and long walks.');
  await field('Handle').fill('maya');
  await button(phone, 'Save').click();
  await expect(field('Handle')).toHaveAttribute('aria-invalid', 'true');
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await field('Handle').fill('@Robin_V');
  await button(phone, 'Save').click();

  await expect(heading(phone, 'Robin Vale')).toBeVisible();
  await expect(shown(phone, 'Guitars and long walks.')).toBeVisible();
  expect(await theo.call('getProfile', robinsId)).toMatchObject({
    handle: 'robin_v',
    avatarUrl: expect.any(String),
  });

  await count(phone, /^1 Follower$/).click();
  await button(phone, 'Follow Theo Marsh').click();
  await button(phone, 'Back').click();
  await count(phone, /^1 Following$/).click();
  await openProfile(phone, 'Theo Marsh');
  await expect(shown(phone, 'Follows you')).toBeVisible();
});
