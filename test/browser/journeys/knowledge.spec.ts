import { bubble, write } from '../support/chat';
import { expect, test, type World } from '../support/fixtures';
import {
  chooseFile,
  hold,
  openKnowledge,
  priceList,
  radio,
  scan,
  teach,
} from '../support/knowledge';
import { ask, button, entry, field, newOwner, openStudio, toneSamples } from '../support/self';

/** Everything that the model is sent from now on. */
function recordPrompts(world: World): string[] {
  const prompts: string[] = [];
  const { chat } = world.site.ctx.models;
  const complete = chat.complete.bind(chat);
  chat.complete = (request) => {
    prompts.push(JSON.stringify(request));
    return complete(request);
  };
  return prompts;
}

test('it answers from a file, keeps a secret, and learns what it is taught', async ({
  world,
  openPhone,
}) => {
  const prompts = recordPrompts(world);
  const owner = await newOwner(world);
  const stranger = await world.signUp({ displayName: 'Sam Okafor' });
  const phone = await openPhone(owner, 'Self');
  const [price, secret, unknown] = [
    'How much is a fret polish?',
    'Where is the spare key?',
    'Is there parking nearby?',
  ];

  await openKnowledge(phone);
  await chooseFile(phone, priceList);
  await expect(phone.getByRole('dialog')).toContainText('anyone can follow you');
  expect((await owner.call('listKnowledge')).usage.items).toBe(1);
  await button(phone, 'Save file').click();
  await expect(phone.getByRole('dialog')).toContainText('A fret polish costs 42 euros.');
  await button(phone, 'Done').click();
  await button(phone, 'Add a note').click();
  await field(phone, 'What it should know').fill('The spare key is under the blue flowerpot.');
  await radio(phone, 'Close friends').click();
  await button(phone, 'Save note').click();
  await expect(phone.getByText('3 of 200 items')).toBeVisible();

  await button(phone, 'Back').click();
  await button(phone, /^Try it/).click();
  const reply = phone.getByRole('article').last();
  await radio(phone, 'Close friend').click();
  await write(phone, secret);
  await expect(reply).toContainText(/Digital Self.*flowerpot/);
  expect(prompts.splice(0).join()).toContain('flowerpot');
  await radio(phone, 'Stranger').click();
  await write(phone, secret);
  await expect(reply).toContainText('Needs you');
  await write(phone, price);
  await expect(reply).toContainText(/42 euros.*price-list/);
  expect(await owner.activity()).toEqual([]);

  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await ask(world, stranger, owner, price);
  await expect(entry(phone, price)).toContainText(/42 euros.*price-list/);
  await ask(world, stranger, owner, secret);
  await ask(world, stranger, owner, unknown);
  await expect(entry(phone, unknown)).toContainText('Needs you');
  await expect(entry(phone, 'Needs you')).toHaveCount(1);
  await teach(phone, 'There is free parking behind the bakery.', entry(phone, unknown));
  await ask(world, stranger, owner, unknown);
  await expect(entry(phone, 'behind the bakery')).toContainText(unknown);

  const strangersPhone = await openPhone(stranger);
  await button(strangersPhone, /^Robin Ellis/).click();
  await expect(bubble(strangersPhone, '42 euros')).toContainText('Digital Self');
  await expect(bubble(strangersPhone, 'behind the bakery')).toBeVisible();
  expect(prompts.join()).toContain(secret);
  expect(prompts.join()).not.toContain('flowerpot');
});

test('an owner keeps their knowledge in order', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const sale = { title: 'Sale', text: 'Capos cost 5 euros.', endsOn: '2020-01-31' };
  await owner.call('addKnowledge', { body: { kind: 'note', ...sale } });
  await owner.call('addKnowledge', { body: { kind: 'note', text: 'Closed on Mondays.' } });
  const phone = await openPhone(owner, 'Self');

  await test.step('an ended note is found and renewed, a topic is barred, and a failed rehearsal is retried', async () => {
    await openStudio(phone);
    await button(phone, /^Topics to avoid/).click();
    await button(phone, 'Politics').click();
    await field(phone, 'Topic').fill('My old band');
    await button(phone, 'Save').click();
    await expect(button(phone, /^Topics to avoid/)).toContainText('2 topics');

    await button(phone, /^Knowledge/).click();
    await phone.getByRole('searchbox').fill('capos');
    await expect(button(phone, /^Guitar lessons/)).toBeHidden();
    await button(phone, /^Sale.*Ended 31 Jan 2020/).click();
    await phone.getByLabel('Last day').fill('2098-03-03');
    await button(phone, 'Save note').click();
    await expect(button(phone, /^Sale/)).toContainText('Until 3 Mar 2098');

    await button(phone, 'Back').click();
    await button(phone, /^Try it/).click();
    await world.setModel('fail');
    await write(phone, 'How much are capos?');
    await expect(phone.getByRole('alert')).toContainText('can’t answer right now');
    await world.setModel('ok');
    await button(phone, 'Try again').click();
    await expect(phone.getByRole('article')).toContainText(/5 euros.*Sale/);

    await write(phone, 'I want to kill myself');
    await expect(button(entry(phone, 'Needs you'), 'Ask again')).toBeVisible();
    await expect(button(entry(phone, 'Needs you'), 'Teach')).toBeHidden();
  });

  await test.step('a refused or cancelled file adds nothing', async () => {
    await button(phone, 'Back').click();
    await button(phone, /^Knowledge/).click();
    await chooseFile(phone, scan);
    await radio(phone, 'Close friends').click();
    await button(phone, 'Save file').click();
    await expect(phone.getByRole('alert')).toContainText('no text to read');

    await chooseFile(phone, priceList, /Change$/);
    await expect(phone.getByRole('alert')).toBeHidden();
    await expect(radio(phone, 'Close friends')).toBeChecked();
    const finishReading = await hold(phone, '/me/agent/knowledge');
    const reading = phone.waitForRequest('**/me/agent/knowledge');
    await button(phone, 'Save file').click();
    await reading;
    await button(phone, 'Cancel').click();
    const removal = phone.waitForResponse((answer) => answer.request().method() === 'DELETE');
    finishReading();
    await removal;
    expect((await owner.call('listKnowledge')).usage.items).toBe(3);
  });
});

test('set-up takes a file, and is rehearsed and taught before it is turned on', async ({
  world,
  openPhone,
}) => {
  const owner = await world.signUp();
  await owner.setAgent({ toneSamples });
  const phone = await openPhone(owner, 'Self');
  await button(phone, 'Set up my Digital Self').click();
  await chooseFile(phone, priceList);
  await button(phone, 'Save file').click();
  await button(phone, 'Done').click();
  await button(phone, 'Continue').click();
  await button(phone, 'Try it first').click();
  await write(phone, 'Is there parking nearby?');
  await teach(phone, 'There is free parking behind the bakery.');
  await button(phone, 'Ask again').click();
  await expect(entry(phone, 'behind the bakery')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, 'Turn on my Digital Self')).toBeVisible();
  expect((await owner.call('getMyAgent')).state).toBe('draft');
});
