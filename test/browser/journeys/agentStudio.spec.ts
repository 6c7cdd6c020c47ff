import { limits } from '@meanwhile/contract';
import { expect, test } from '../support/fixtures';
import { button, field, newOwner, openStudio, toneSamples } from '../support/self';

test('an owner edits the persona, the tone and a note', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner);
  await openStudio(phone);

  await test.step('typed text survives a refusal, being offline and a stray Back', async () => {
    await button(phone, /^Name and persona/).click();
    await field(phone, 'Name').fill(' ');
    await field(phone, 'Persona (optional)').fill('A patient teacher.');
    await button(phone, 'Save').click();
    await expect(phone.getByRole('alert')).toHaveText('Enter a name.');

    await field(phone, 'Name').fill('Riff');
    await button(phone, 'Back').click();
    await button(phone, 'Keep editing').click();
    await phone.goOffline();
    await expect(phone.getByText('Connect to save')).toBeVisible();
    await expect(button(phone, 'Save')).toBeDisabled();

    await phone.goOnline();
    await button(phone, 'Save').click();
    await expect(button(phone, /^Name and persona/)).toContainText('Riff');
    expect(await owner.call('getMyAgent')).toMatchObject({ persona: 'A patient teacher.' });
  });

  await test.step('tone samples are added, removed, and discarded on request', async () => {
    await button(phone, /^Tone/).click();
    await field(phone, 'Sample reply 2').fill('Never mind');
    await button(phone, 'Back').click();
    await button(phone, 'Discard').click();

    await button(phone, /^Tone/).click();
    await button(phone, 'Add another').click();
    await field(phone, 'Sample reply 4').fill('a'.repeat(limits.toneSampleLength + 1));
    await button(phone, 'Save').click();
    await expect(field(phone, 'Sample reply 4')).toHaveAttribute('aria-invalid', 'true');
    await field(phone, 'Sample reply 4').fill('No rush!');
    await button(phone, 'Remove sample reply 1').click();
    await button(phone, 'Save').click();
    await expect(button(phone, /^Tone/)).toBeVisible();
    expect((await owner.call('getMyAgent')).toneSamples).toEqual([
      ...toneSamples.slice(1),
      'No rush!',
    ]);
  });

  await test.step('a note is edited, narrowed and deleted', async () => {
    await button(phone, /^Knowledge/).click();
    await button(phone, /^Guitar lessons/).click();
    await field(phone, 'What it should know').fill('Free for friends.');
    await phone.getByRole('radio', { name: 'Close friends' }).click();
    await phone.keyboard.press('Escape');
    await button(phone, 'Keep editing').click();
    await button(phone, 'Save note').click();
    await expect(button(phone, /^Guitar lessons/)).toContainText(/Free for friends.*Close friends/);

    await button(phone, /^Guitar lessons/).click();
    await button(phone, 'Delete note').click();
    await button(phone, 'Delete').click();
    await expect(phone.getByText('it leaves every question to you')).toBeVisible();
    expect((await owner.call('listKnowledge')).items).toEqual([]);
  });
});

test('the switches show what the server has', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const phone = await openPhone(owner);
  await openStudio(phone);

  await test.step('fast toggles end in the last state asked for', async () => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    await phone.route('**/me/agent', (route) => held.then(() => route.continue()));

    const comments = phone.getByRole('switch', { name: 'Reply to comments' });
    for (let tap = 0; tap < 5; tap++) await comments.click();
    await phone.getByRole('radio', { name: 'Followers' }).click();
    release();

    await expect
      .poll(() => owner.call('getMyAgent'))
      .toMatchObject({ autoComment: true, answers: 'followers' });
    await expect(comments).toBeChecked();
  });

  await test.step('a switch that could not be saved goes back, and says so', async () => {
    await phone.goOffline();
    const messages = phone.getByRole('switch', { name: 'Answer my messages' });
    await messages.click();
    await expect(phone.getByText('your Digital Self is still running')).toBeVisible();
    await expect(messages).toBeChecked();
  });
});
