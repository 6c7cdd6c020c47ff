import { limits } from '@meanwhile/contract';
import { canvas } from '../../api/uploads/steps';
import {
  bubble,
  button,
  composer,
  openChat,
  question,
  robinAsksMaya,
  row,
  write,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/phone';

test('two people chat, fall out and make up', async ({ world, openPhone }) => {
  const asked = await robinAsksMaya(world);
  const [maya, robin] = await Promise.all([openPhone('maya'), openPhone(asked.robin)]);

  await test.step('typing shows, and a message is read only while its chat is open', async () => {
    await openChat(robin, 'Maya Rao');
    await expect(bubble(robin, `sent: ${question}`)).toBeVisible();
    await openChat(maya, 'Robin Ellis');
    await expect(bubble(robin, `read: ${question}`)).toBeVisible();

    await composer(maya).fill('It is');
    await expect(robin.getByLabel('Maya Rao is typing')).toBeVisible();
    await button(maya, 'Send').click();
    await expect(bubble(robin, /^Maya Rao, .*: It is$/)).toBeVisible();
    await expect(robin.getByLabel('Maya Rao is typing')).toBeHidden();

    await button(maya, 'Back').click();
    await write(robin, 'Anything else?');
    await expect(row(maya, 'Robin Ellis')).toHaveAccessibleName(/1 unread/);
    await expect(bubble(robin, 'sent: Anything else?')).toBeVisible();
  });

  await test.step('a block replaces the composer, and a refused message can be retried or deleted', async () => {
    await openChat(maya, 'Robin Ellis');
    await button(maya, 'About Robin Ellis').click();
    await button(maya, 'Block').click();
    await maya.getByLabel('Block Robin Ellis?').getByRole('button', { name: 'Block' }).click();
    await expect(maya.getByText('You blocked Robin Ellis')).toBeVisible();
    await expect(composer(maya)).toBeHidden();

    await write(robin, 'Hello?');
    await write(robin, 'Are you there?');
    await expect(robin.getByText('Not sent. You can’t reach this person.')).toHaveCount(2);
    await bubble(robin, 'not sent: Hello?')
      .locator('..')
      .getByRole('button', { name: 'Delete' })
      .click();
    await button(maya, 'Unblock').click();
    await expect(composer(maya)).toBeVisible();
    await button(robin, 'Try again').click();
    await expect(bubble(maya, ': Are you there?')).toBeVisible();
    await expect(bubble(maya, ': Hello?')).toBeHidden();
  });
});

test('messages written offline survive a reload, and go once and in order', async ({
  world,
  openPhone,
}) => {
  const { robin, thread } = await robinAsksMaya(world);
  const phone = await openPhone(robin);
  await openChat(phone, 'Maya Rao');
  await phone.goOffline();
  await write(phone, 'One');
  await button(phone, 'Attach').click();
  const choosing = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Photos and videos' }).click();
  const buffer = await canvas().jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'vase.jpg', mimeType: 'image/jpeg', buffer });
  await phone.waitForFunction(() => Object.values(localStorage).join().includes('isKept'));
  await write(phone, 'Three');
  await phone.reload();
  await openTab(phone, 'Messages');
  await openChat(phone, 'Maya Rao');
  await expect(bubble(phone, ', pending: ')).toHaveCount(3);

  await phone.goOnline();
  await expect(bubble(phone, ', sent: ')).toHaveCount(4);
  expect((await robin.messages(thread)).map(({ body, kind }) => body || kind)).toEqual([
    question,
    'One',
    'image',
    'Three',
  ]);
});

test('a chat loses nothing to a dropped connection or a restart', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  const { id } = await robin.send(thread, 'Wrong chat');
  const maya = await openPhone('maya');

  await test.step('reconnecting catches up on messages and deletions', async () => {
    await openChat(maya, 'Robin Ellis');
    await expect(bubble(maya, ': Wrong chat')).toBeVisible();

    await maya.goOffline();
    await robin.call('deleteMessage', { params: { id } });
    await robin.send(thread, 'Sorry about that');
    await maya.goOnline();
    await expect(bubble(maya, ': Sorry about that')).toBeVisible();
    await expect(bubble(maya, ': Wrong chat')).toBeHidden();
  });

  await test.step('a draft is kept, and one over the limit says so and is not cut', async () => {
    await button(maya, 'Back').click();
    const draft = 'a'.repeat(limits.messageLength + 2);
    await openChat(maya, 'Omar Haddad');
    await composer(maya).fill(draft);
    await expect(maya.getByText('2 characters over the limit of 4,000')).toBeVisible();
    await expect(button(maya, 'Send')).toBeDisabled();

    await button(maya, 'Back').click();
    await maya.reload();
    await openTab(maya, 'Messages');
    await expect(row(maya, 'Omar Haddad')).toContainText('Draft');
    await openChat(maya, 'Omar Haddad');
    await expect(composer(maya)).toHaveValue(draft);
  });
});

test('a slow answer undoes no event that overtook it', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  const [phone, maya] = await Promise.all([openPhone('maya'), world.person('maya')]);
  await expect(row(phone, 'Robin Ellis')).toBeVisible();
  const held: (() => Promise<void>)[] = [];
  await phone.route(new RegExp(`/conversations/${thread.id}`), async (route) => {
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await openChat(phone, 'Robin Ellis');
  await expect.poll(() => held.length).toBe(2);

  await robin.send(thread, 'One more thing');
  await maya.call('takeOver', { params: thread });
  await expect(button(phone, 'Hand back')).toBeVisible();
  await Promise.all(held.map((release) => release()));
  await expect(bubble(phone, `: ${question}`)).toBeVisible();
  await expect(bubble(phone, ': One more thing')).toBeVisible();
  await expect(button(phone, 'Hand back')).toBeVisible();
});

test('older history loads above without moving what is on screen', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  for (let line = 1; line <= limits.messagePageSize + 20; line++)
    await robin.send(thread, `Line ${line}.`);
  const maya = await openPhone('maya');
  const olderPage = new Promise<() => Promise<void>>((resolve) => {
    void maya.route(/messages\?cursor=/, (route) => resolve(() => route.continue()));
  });
  await openChat(maya, 'Robin Ellis');
  await expect(bubble(maya, ': Line 70.')).toBeInViewport();

  const oldestShown = bubble(maya, ': Line 21.');
  await bubble(maya, ': Line 70.').hover();
  await expect(async () => {
    await maya.mouse.wheel(0, -10_000);
    await expect(oldestShown).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await oldestShown.hover();
  const top = async () => (await oldestShown.boundingBox())?.y;
  const before = Number(await top());
  await (
    await olderPage
  )();
  await expect(bubble(maya, ': Line 20.')).toBeVisible();
  await expect.poll(top).toBeCloseTo(before, -1);
});
