import { expect, shoot, test } from '../support/fixtures';
import {
  ask,
  button,
  field,
  lessons,
  newOwner,
  openStudio,
  selfTab,
  writeSamples,
} from '../support/self';

test('Agent Setup', async ({ openPhone }) => {
  const phone = await openPhone('theo');
  await selfTab(phone).click();
  await expect(button(phone, 'Set up my Digital Self')).toBeVisible();
  await shoot(phone, 'agent-activity-draft');
  await button(phone, 'Set up my Digital Self').click();
  await shoot(phone, 'agent-setup-name');
  await button(phone, 'Continue').click();
  await writeSamples(phone);
  await shoot(phone, 'agent-setup-tone');
  await button(phone, 'Continue').click();
  await expect(button(phone, 'What I do')).toBeVisible();
  await shoot(phone, 'agent-setup-knowledge-empty');
  await button(phone, 'What I do').click();
  await field(phone, 'What it should know').fill(lessons.text);
  await button(phone, 'Save note').click();
  await expect(button(phone, /30 euros/)).toBeVisible();
  await shoot(phone, 'agent-setup-knowledge');
  await button(phone, 'Continue').click();
  await shoot(phone, 'agent-setup-autonomy');
});

test('Agent Activity', async ({ openPhone }) => {
  const phone = await openPhone('maya');
  await selfTab(phone).click();
  await expect(phone.getByText('While you were away')).toBeVisible();
  await shoot(phone, 'agent-activity');
  await button(phone, /^Options/)
    .first()
    .click();
  await shoot(phone, 'agent-activity-options');
  await button(phone, /^Delete reply/).click();
  await shoot(phone, 'agent-activity-delete');
  await button(phone, 'Cancel').click();
  await button(phone, 'Teach').first().click();
  await shoot(phone, 'agent-activity-teach');
  await phone.keyboard.press('Escape');
  await button(phone, 'Pause').click();
  await expect(button(phone, 'Resume')).toBeVisible();
  await phone.getByRole('article').first().hover();
  await phone.mouse.wheel(0, 800);
  await shoot(phone, 'agent-activity-paused');
});

test('Agent Activity in its other states', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner);
  await expect(button(phone, 'Pause')).toBeVisible();
  await phone.goOffline();
  await selfTab(phone).click();
  await expect(button(phone, 'Try again')).toBeVisible();
  await shoot(phone, 'agent-activity-offline');
  await phone.goOnline();
  await expect(phone.getByText('Nothing to report yet')).toBeVisible();
  await shoot(phone, 'agent-activity-empty');

  const visitor = await world.signUp({ displayName: 'Maximiliana Featherstonehaugh-Okonkwo' });
  await ask(world, visitor, owner, 'هل يمكنك أن تعزف في حفل زفافنا في شهر يونيو؟');
  await owner.setAgent({ name: 'The Remarkably Patient Understudy of Robin Ellis', autoDm: false });
  await expect(button(phone, 'Teach')).toBeVisible();
  await shoot(phone, 'agent-activity-long-names');
});

test('Agent Studio', async ({ openPhone }) => {
  const phone = await openPhone('maya');
  await openStudio(phone);
  await expect(button(phone, /^Knowledge/)).toContainText(/\d items/);
  await shoot(phone, 'agent-studio');
  await button(phone, /^Name and persona/).click();
  await shoot(phone, 'agent-studio-persona');
  await button(phone, 'Back').click();
  await button(phone, /^Tone/).click();
  await button(phone, 'Add another').click();
  await shoot(phone, 'agent-studio-tone');
  await button(phone, 'Back').click();
  await shoot(phone, 'agent-studio-discard');
  await button(phone, 'Discard').click();
  await button(phone, /^Knowledge/).click();
  await shoot(phone, 'agent-studio-knowledge');
  await button(phone, /Everyone$/)
    .first()
    .click();
  await shoot(phone, 'agent-studio-note');
});
