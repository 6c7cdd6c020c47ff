import { limits } from '@meanwhile/contract';
import { bubble, button, composer, openChat, robinAsksMaya, write } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';

test('chat, as the owner', async ({ world, openPhone }) => {
  await world.send('theo', 'maya', 'Perfect. Can my sister come too?');
  const maya = await openPhone('maya');
  await openChat(maya, 'Theo Marsh');
  await expect(bubble(maya, ': Perfect. Can my sister')).toBeVisible();
  await shoot(maya, 'chat');

  await world.setModel('slow');
  await button(maya, 'Reply now').click();
  await expect(maya.getByText('Your Digital Self is writing')).toBeVisible();
  await shoot(maya, 'chat-writing');
});

test('chat that needs the owner', async ({ openPhone }) => {
  const maya = await openPhone('maya');
  await openChat(maya, 'Inês Duarte');
  const reply = bubble(maya, /^Your Digital Self, /).last();
  await expect(reply).toBeVisible();
  await shoot(maya, 'chat-needs-you');
  await reply.click();
  await shoot(maya, 'chat-message-options');
  await button(maya, 'Close').click();

  await button(maya, 'About Inês Duarte').click();
  await expect(maya.getByText('close friends')).toBeVisible();
  await shoot(maya, 'chat-person');
  await maya.getByRole('button', { name: 'Take over' }).click();
  await expect(button(maya, 'Hand back')).toBeVisible();
  await shoot(maya, 'chat-taken-over');

  await button(maya, 'About Inês Duarte').click();
  await button(maya, 'Block').click();
  await shoot(maya, 'chat-block');
  await maya.getByLabel('Block Inês Duarte?').getByRole('button', { name: 'Block' }).click();
  await expect(maya.getByText('You blocked Inês Duarte')).toBeVisible();
  await shoot(maya, 'chat-blocked');
});

test('chat, as the visitor', async ({ world, openPhone }) => {
  const [phone, theo, maya] = await Promise.all([
    openPhone('theo'),
    world.person('theo'),
    world.person('maya'),
  ]);
  await openChat(phone, 'Maya Rao');
  await expect(bubble(phone, /^Maya Rao’s Digital Self/).last()).toBeVisible();
  await maya.emit('typing', { conversationId: (await maya.open(theo)).id });
  await shoot(phone, 'chat-visitor');

  await phone.goOffline();
  await write(phone, 'I’m on the train, back soon');
  await shoot(phone, 'chat-offline');
  await maya.call('block', { params: { id: theo.id } });
  await phone.goOnline();
  await expect(bubble(phone, ', not sent: ')).toBeVisible();
  await shoot(phone, 'chat-refused');
});

test('chat with long and right-to-left text', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  const longest = 'I have been thinking about glazes all week. '
    .repeat(100)
    .slice(0, limits.messageLength);
  await robin.send(thread, longest);
  await world.send('maya', robin, 'أهلاً! الدرس يوم السبت في العاشرة صباحاً، ولا تنسَ المريلة.');
  await world.send('maya', robin, `https://example.com/${'glaze'.repeat(12)}`);
  const phone = await openPhone(robin);
  await openChat(phone, 'Maya Rao');
  await expect(bubble(phone, 'example.com')).toBeVisible();
  await composer(phone).fill(`${longest} And more.`);
  await shoot(phone, 'chat-long-text');
});

test('chat before its first message', async ({ world, openPhone }) => {
  const phone = await openPhone(await world.signUp());
  const history = new Promise<() => Promise<void>>((resolve) => {
    void phone.route(/\/messages$/, (route) => resolve(() => route.continue()));
  });
  await button(phone, 'Find people').click();
  await button(phone, 'Message Maya Rao').click();
  await expect(composer(phone)).toBeVisible();
  await shoot(phone, 'chat-loading');
  await (
    await history
  )();
  await expect(phone.getByRole('heading', { name: 'Say hello' })).toBeVisible();
  await shoot(phone, 'chat-empty');
});
