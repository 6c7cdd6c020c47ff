import { button, composer, openChat, row } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';

test('messages', async ({ world, openPhone }) => {
  await world.send('theo', 'maya', 'Perfect. Can my sister come too?');
  const maya = await openPhone('maya');
  await expect(row(maya, 'Theo Marsh')).toContainText('Replies in');
  await shoot(maya, 'messages');

  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley';
  const { conversationId: id } = await world.send(
    await world.signUp({ displayName }),
    'maya',
    'Do you ship to Scotland?',
  );
  await (await world.person('maya')).call('takeOver', { params: { id } });
  await world.send(
    'maya',
    await world.signUp({ displayName: 'ليلى منصور' }),
    'أهلاً ليلى، أكوابك جاهزة',
  );
  await openChat(maya, 'Kofi Mensah');
  await composer(maya).fill('Save me a loaf');
  await button(maya, 'Back').click();
  await maya.goOffline();
  await shoot(maya, 'messages-offline');

  await maya.getByRole('searchbox').fill('Zed');
  await expect(maya.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await shoot(maya, 'messages-error');
  await maya.goOnline();
  await expect(button(maya, 'Find people')).toBeVisible();
  await shoot(maya, 'messages-no-match');
});

test('messages before the first conversation', async ({ world, openPhone }) => {
  const phone = await openPhone(await world.signUp());
  await expect(phone.getByText('No conversations yet')).toBeVisible();
  await shoot(phone, 'messages-empty');

  await phone.route(/conversations\?q=Maya/, () => undefined);
  await phone.getByRole('searchbox').fill('Maya');
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await shoot(phone, 'messages-loading');
});

test('new conversation', async ({ openPhone }) => {
  const theo = await openPhone('theo');
  await button(theo, 'New conversation').click();
  await expect(button(theo, 'Message Maya Rao')).toBeVisible();
  await shoot(theo, 'new-conversation');

  await theo.getByRole('searchbox', { name: 'Search people' }).fill('Zed');
  await expect(theo.getByText('Nobody found')).toBeVisible();
  await shoot(theo, 'new-conversation-no-match');
});

test('writing to a deleted account', async ({ world, openPhone }) => {
  const leaver = await world.signUp({ displayName: 'Robin Vale' });
  await world.send('theo', leaver, 'Are you coming on Saturday?');
  const theo = await openPhone('theo');
  await openChat(theo, 'Robin Vale');
  await composer(theo).fill('I saved you a seat.');
  await leaver.call('deleteMe', { body: { handle: leaver.user.handle } });
  await button(theo, 'Send').click();
  await expect(theo.getByText('Not sent. This conversation no longer exists.')).toBeVisible();
  await expect(button(theo, 'Try again')).toBeHidden();
  await shoot(theo, 'chat-deleted-account');
});
