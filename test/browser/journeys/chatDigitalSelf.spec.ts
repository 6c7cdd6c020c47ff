import { timings } from '@meanwhile/contract';
import { bubble, button, openChat, question, robinAsksMaya, row, write } from '../support/chat';
import { expect, test, type Phone } from '../support/fixtures';
import { openTab } from '../support/phone';

const countdown = (phone: Phone) =>
  phone.getByRole('progressbar', { name: /^Replies in \d:\d\d$/ });

test('acceptance check 6: an unanswered message gets a badged reply, logged in Activity', async ({
  world,
  openPhone,
}) => {
  const [maya, robin] = await Promise.all([openPhone('maya'), openPhone(await world.signUp())]);
  await button(robin, 'New conversation').click();
  await robin.getByRole('searchbox', { name: 'Search people' }).fill('maya');
  await button(robin, 'Message Maya Rao').click();
  await write(robin, question);

  await expect(row(maya, 'Robin Ellis')).toContainText(/Replies in \d:\d\d/);
  await expect(bubble(robin, `sent: ${question}`)).toBeVisible();
  await expect(countdown(robin)).toBeHidden();

  await world.skip(timings.replyWaitMs);
  await expect(bubble(robin, /^Maya Rao’s Digital Self, /)).toContainText(
    /^Digital Self.*Dock Street/s,
  );
  await expect(bubble(robin, `sent: ${question}`)).toBeVisible();
  await expect(row(maya, 'Robin Ellis')).toHaveAccessibleName(/Digital Self.*1 unread/);

  await maya.getByRole('tab', { name: 'Self' }).click();
  await expect(
    maya.getByRole('button', { name: /^Robin Ellis, .*Open the conversation/ }),
  ).toBeVisible();
  await expect(maya.getByText(question, { exact: true })).toBeVisible();
});

test('acceptance check 7: a paused Digital Self does not reply, even once resumed', async ({
  world,
  openPhone,
}) => {
  const { robin, thread } = await robinAsksMaya(world);
  const maya = await openPhone('maya');
  await expect(row(maya, 'Robin Ellis')).toContainText('Replies in');

  await button(maya, 'Pause').click();
  await expect(row(maya, 'Robin Ellis')).toContainText(question);
  await robin.send(thread, 'And when does it start?');
  await expect(row(maya, 'Robin Ellis')).toContainText('And when does it start?');
  await world.skip(timings.replyWaitMs);
  await button(maya, 'Resume').click();
  await expect(button(maya, 'Pause')).toBeVisible();

  // A later question from someone else is answered, so Robin's turn has been and gone.
  await world.send(await world.signUp({ displayName: 'Alex Reed' }), 'maya', question);
  await world.skip(timings.replyWaitMs);
  await expect(row(maya, 'Alex Reed')).toContainText('Digital Self');
  expect((await robin.messages(thread)).map(({ byAgent }) => byAgent)).toEqual([false, false]);
});

test('an owner takes a thread over', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  const maya = await openPhone('maya');
  await openChat(maya, 'Robin Ellis');

  await test.step('offline, Take over says that the Digital Self is still running', async () => {
    await maya.goOffline();
    await button(maya, 'Take over').click();
    await expect(
      maya.getByRole('alert').getByText('your Digital Self is still running'),
    ).toBeVisible();
    await expect(countdown(maya)).toBeVisible();
    await expect(button(maya, 'Hand back')).toBeHidden();
  });

  await test.step('a takeover lasts through messages and a reload, until the thread is handed back', async () => {
    await maya.goOnline();
    await button(maya, 'Take over').click();
    await expect(maya.getByText('You’ve taken over')).toBeVisible();
    await expect(countdown(maya)).toBeHidden();

    await write(maya, 'It’s me now');
    await expect(bubble(maya, 'sent: It’s me now')).toBeVisible();
    await robin.send(thread, 'Oh, hello!');
    await world.skip(timings.replyWaitMs);
    await maya.reload();
    await openTab(maya, 'Messages');
    await expect(row(maya, 'Robin Ellis')).toContainText(/Taken over.*Oh, hello!/);

    await openChat(maya, 'Robin Ellis');
    await button(maya, 'Hand back').click();
    await expect(maya.getByText('You’ve taken over')).toBeHidden();
    await robin.send(thread, question);
    await expect(countdown(maya)).toBeVisible();
    await expect(bubble(maya, /^Your Digital Self, /)).toBeHidden();
  });
});

test('Reply now answers at once, and deleting the reply removes it for both', async ({
  world,
  openPhone,
}) => {
  const asked = await robinAsksMaya(world);
  const [maya, robin] = await Promise.all([openPhone('maya'), openPhone(asked.robin)]);
  await openChat(maya, 'Robin Ellis');
  await button(maya, 'Reply now').click();
  const reply = bubble(maya, /^Your Digital Self, /);
  await expect(reply).toContainText('Dock Street');
  await expect(countdown(maya)).toBeHidden();
  await expect(row(robin, 'Maya Rao')).toContainText('Dock Street');
  const savedOnPhone = () => robin.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(savedOnPhone).toContain('Dock Street');

  await reply.hover();
  await maya.mouse.down();
  await expect(maya.getByRole('heading', { name: 'Message options' })).toBeVisible();
  await maya.mouse.up();
  await maya.getByRole('button', { name: 'Delete message' }).click();
  await expect(reply).toBeHidden();
  await expect(row(robin, 'Maya Rao')).toContainText(`You: ${question}`);
  await expect.poll(savedOnPhone).not.toContain('Dock Street');
});

test('what it cannot answer needs the owner, until she writes', async ({ world, openPhone }) => {
  await world.send(await world.signUp(), 'maya', 'Would you lend me your bicycle?');
  const maya = await openPhone('maya');
  await world.skip(timings.replyWaitMs);
  await expect(row(maya, 'Robin Ellis')).toContainText('Needs you');
  await openChat(maya, 'Robin Ellis');
  const line = maya.getByRole('status').filter({ hasText: 'Needs you' });
  await expect(line).toBeVisible();
  await write(maya, 'Of course');
  await expect(line).toBeHidden();
});
