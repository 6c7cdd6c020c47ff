import { limits } from '@meanwhile/contract';
import { bubble, button, openChat, row } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('a first message appears live, and the tab counts it until it is read', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const phone = await openPhone(robin);
  const tab = phone.getByRole('tab', { name: 'Messages' });
  await expect(phone.getByText('No conversations yet')).toBeVisible();

  await world.send('theo', robin, 'Welcome!');
  await world.send('theo', robin, 'Glad you made it');
  await expect(row(phone, 'Theo Marsh')).toHaveAccessibleName(/Glad you made it 2 unread/);
  await expect(tab).toHaveAccessibleName('Messages, 1 new');

  await openChat(phone, 'Theo Marsh');
  await expect(bubble(phone, ': Glad you made it')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(tab).toHaveAccessibleName('Messages');
  await expect(row(phone, 'Theo Marsh')).not.toHaveAccessibleName(/unread/);
});

test('the list pages on, and search finds a conversation beyond the first page', async ({
  world,
  openPhone,
}) => {
  for (let count = 0; count < limits.pageSize; count++)
    await world.send(await world.signUp(), 'theo', 'Hello');
  const theo = await openPhone('theo');
  await theo.getByRole('searchbox').fill('omar');
  await expect(row(theo, 'Omar Haddad')).toBeVisible();
  await expect(row(theo, 'Robin Ellis')).toHaveCount(0);

  await button(theo, 'Clear search').click();
  await row(theo, 'Robin Ellis').first().hover();
  await expect(async () => {
    await theo.mouse.wheel(0, 2000);
    await expect(row(theo, 'Omar Haddad')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('following from search and adding a close friend from the chat reach the server', async ({
  world,
  openPhone,
}) => {
  const [robin, yuna] = await Promise.all([world.signUp(), world.person('yuna')]);
  const phone = await openPhone(robin);
  await button(phone, 'Find people').click();
  await phone.getByRole('searchbox', { name: 'Search people' }).fill('@yuna');
  await expect(phone.getByRole('button', { name: /^Message / })).toHaveCount(1);
  await button(phone, 'Follow Yuna Park').click();
  await expect(button(phone, 'Following Yuna Park')).toBeVisible();

  await button(phone, 'Message Yuna Park').click();
  await button(phone, 'About Yuna Park').click();
  await phone.getByRole('button', { name: 'Add to close friends' }).click();
  await expect(phone.getByRole('button', { name: 'Remove from close friends' })).toBeVisible();
  expect(await robin.call('getProfile', { params: { id: yuna.id } })).toMatchObject({
    isFollowing: true,
    isCloseFriend: true,
  });
});
