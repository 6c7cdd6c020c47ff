import { limits } from '@meanwhile/contract';
import { expect, test } from '../support/fixtures';
import { ask, button, chooseFor, entry, field, newOwner, selfTab } from '../support/self';

test('pause shows as done only once the server has it', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner);
  await world.send('theo', owner, 'Are you there?');
  await expect(button(phone, 'Pause')).toBeVisible();

  await phone.goOffline();
  await button(phone, 'Pause').click();
  await expect(phone.getByText('your Digital Self is still running')).toBeVisible();
  await expect(button(phone, 'Resume')).toBeHidden();

  await phone.goOnline();
  await button(phone, 'Pause').click();
  await expect(button(phone, 'Resume')).toBeVisible();
  expect(await owner.call('getMyAgent')).toMatchObject({ state: 'paused' });

  await selfTab(phone).click();
  await expect(phone.getByText('You paused it before it answered Theo Marsh')).toBeVisible();
  await button(phone, 'Resume').click();
  await expect(button(phone, 'Pause')).toBeVisible();
});

test('a question that needed the owner is taught, and answered next time', async ({
  world,
  openPhone,
}) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner, 'Self');
  await ask(world, 'theo', owner, 'Where can I park my van?');
  await expect(entry(phone, 'Where can I park')).toContainText('Needs you');
  await expect(selfTab(phone)).toHaveAccessibleName('Self, 1 new');

  await button(phone, 'Teach').click();
  await expect(phone.getByRole('dialog')).toContainText(/park my van.*anyone can follow/i);
  await field(phone, 'The right answer').fill('You can park in the yard behind the library.');
  await button(phone, 'Save note').click();
  await expect(entry(phone, 'Where can I park')).toContainText('You taught it the answer');
  await expect(button(phone, 'Teach')).toBeHidden();
  await chooseFor(phone, 'Where can I park', /^Dismiss/);
  await expect(selfTab(phone)).toHaveAccessibleName('Self');

  await ask(world, 'greta', owner, 'Where do I park?');
  await expect(entry(phone, 'Where do I park')).toContainText('behind the library');
});

test('an owner reviews a reply in Activity', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  await ask(world, 'theo', owner, 'How much is a guitar lesson?');
  const phone = await openPhone(owner, 'Self');

  await test.step('While you were away lasts until the owner leaves the tab', async () => {
    await button(phone, /Open the conversation$/).click();
    await button(phone, 'Back').click();
    await expect(phone.getByText('1 answered')).toBeVisible();

    await phone.getByRole('tab', { name: /^Messages/ }).click();
    await selfTab(phone).click();
    await expect(phone.getByRole('heading', { name: 'Activity' })).toBeVisible();
    await expect(phone.getByText('While you were away')).toBeHidden();
    await expect(entry(phone, 'How much')).toHaveCount(1);
  });

  await test.step('a thread is taken over and handed back from its entry', async () => {
    await chooseFor(phone, 'How much', /^Take over/);
    await expect(entry(phone, 'How much')).toContainText('Taken over');
    await chooseFor(phone, 'How much', /^Hand back/);
    await expect(entry(phone, 'How much')).not.toContainText('Taken over');
    expect(await owner.activity()).toMatchObject([{ takenOver: false }]);
  });

  await test.step('a deleted reply leaves Activity, the chat, the preview and the phone', async () => {
    const stored = () => phone.evaluate(() => JSON.stringify(localStorage));
    await chooseFor(phone, 'How much', /^Open conversation/);
    await expect(field(phone, 'Message')).toBeVisible();
    await expect.poll(stored).toContain('30 euros');
    await button(phone, 'Back').click();

    await chooseFor(phone, 'How much', /^Delete reply/);
    await button(phone, 'Delete').click();
    await expect(entry(phone, 'How much')).toContainText('This reply was deleted.');
    await expect(phone.getByText('30 euros')).toHaveCount(0);
    await expect.poll(stored).not.toContain('30 euros');
    const theo = await world.person('theo');
    expect(await theo.messages(await theo.open(owner))).toHaveLength(1);
  });
});

test('Activity pages back to its first entry', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  await ask(world, 'greta', owner, 'How much is a guitar lesson?');
  const theo = await world.person('theo');
  for (let turn = 0; turn < limits.pageSize; turn++) {
    await world.send(theo, owner, 'Ping');
    await world.send(owner, theo, 'Pong');
  }
  const phone = await openPhone(owner, 'Self');
  await phone.getByText('You answered Theo Marsh first').first().hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 600);
    await expect(entry(phone, 'How much')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
