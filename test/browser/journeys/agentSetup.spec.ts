import { expect, test } from '../support/fixtures';
import { openTab } from '../support/phone';
import {
  ask,
  button,
  entry,
  field,
  lessons,
  selfTab,
  toneSamples,
  writeSamples,
} from '../support/self';

test('the wizard turns on a Digital Self that answers from its note', async ({
  world,
  openPhone,
}) => {
  const owner = await world.signUp();
  const phone = await openPhone(owner);
  await button(phone, 'Set up').click();

  await field(phone, 'Name').fill('Riff');
  await button(phone, 'Continue').click();

  await writeSamples(phone, toneSamples.slice(0, 2));
  await button(phone, 'Continue').click();
  await expect(phone.getByRole('alert')).toHaveText('Write at least three sample replies.');
  await expect(field(phone, 'Sample reply 3')).toHaveAttribute('aria-invalid', 'true');
  await writeSamples(phone);
  await button(phone, 'Continue').click();

  await button(phone, 'What I do').click();
  await field(phone, 'What it should know').fill(lessons.text);
  await button(phone, 'Save note').click();
  await expect(button(phone, /30 euros/)).toBeVisible();
  await button(phone, 'Continue').click();

  await phone.getByRole('switch', { name: 'Greet profile visitors' }).click();
  await button(phone, 'Turn on my Digital Self').click();
  await expect(phone.getByRole('tab', { name: 'Flow', selected: true })).toBeVisible();
  expect(await owner.call('getMyAgent')).toMatchObject({
    name: 'Riff',
    toneSamples,
    greeter: true,
    state: 'active',
  });

  await selfTab(phone).click();
  await ask(world, 'theo', owner, 'How much is a guitar lesson?');
  await expect(entry(phone, 'How much')).toContainText(/Digital Self.*30 euros.*What I do/);
  await expect(phone.getByText('1 answered')).toBeVisible();
});

test('skipping leaves a draft, and set-up resumes where it stopped', async ({
  world,
  openPhone,
}) => {
  const owner = await world.signUp();
  const phone = await openPhone(owner);
  await button(phone, 'Set up').click();
  await field(phone, 'Name').fill('Riff');
  await button(phone, 'Continue').click();
  await field(phone, 'Sample reply 2').fill('Half a thought');
  await button(phone, 'Skip').click();
  expect(await owner.call('getMyAgent')).toMatchObject({ name: 'Riff', state: 'draft' });

  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Half a thought');
  await phone.reload();
  await openTab(phone, 'Messages');
  await button(phone, 'Set up').click();
  await expect(field(phone, 'Sample reply 2')).toHaveValue('Half a thought');
  await button(phone, 'Back').click();
  await expect(field(phone, 'Name')).toHaveValue('Riff');
});
