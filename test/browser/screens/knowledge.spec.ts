import dayjs from 'dayjs';
import { write } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { chooseFile, hold, openKnowledge, priceList, scan } from '../support/knowledge';
import { button, field, newOwner, openStudio } from '../support/self';

const inDays = (days: number) => dayjs().add(days, 'day').format('YYYY-MM-DD');

test('Knowledge from a file', async ({ world, openPhone }) => {
  const owner = await newOwner(world);
  const sale = {
    title: 'Winter sale',
    text: 'Capos and straps are half price.',
    endsOn: inDays(-3),
  };
  await owner.call('addKnowledge', { body: { kind: 'note', ...sale } });
  const phone = await openPhone(owner);
  await openKnowledge(phone);
  await chooseFile(phone, scan);
  await button(phone, 'Save file').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await shoot(phone, 'knowledge-file-refused');
  await chooseFile(phone, priceList, /Change$/);
  await button(phone, 'Add an end date').click();
  await phone.getByLabel('Last day').fill(inDays(60));
  await shoot(phone, 'knowledge-file-new');
  const finishUploading = await hold(phone, '/uploads');
  const finishReading = await hold(phone, '/me/agent/knowledge');
  await button(phone, 'Save file').click();
  await shoot(phone, 'knowledge-file-uploading');
  finishUploading();
  await expect(phone.getByText('Reading it')).toBeVisible();
  await shoot(phone, 'knowledge-file-reading');
  finishReading();
  await expect(phone.getByText('What it read')).toBeVisible();
  await shoot(phone, 'knowledge-file-added');
  await button(phone, 'Done').click();
  await shoot(phone, 'knowledge-list');
  await button(phone, /^price-list/).click();
  await shoot(phone, 'knowledge-file-edit');
  await phone.keyboard.press('Escape');
  await phone.getByRole('searchbox').fill('banjo');
  await expect(phone.getByText('Nothing matches')).toBeVisible();
  await shoot(phone, 'knowledge-no-match');
});

test('Topics to avoid and Try it', async ({ world, openPhone }) => {
  const phone = await openPhone('maya');
  await openStudio(phone);
  await button(phone, /^Topics to avoid/).click();
  await field(phone, 'Topic').fill('Other potters’ prices');
  await button(phone, 'Add topic').click();
  await shoot(phone, 'agent-studio-topics');
  await button(phone, 'Save').click();
  await button(phone, /^Try it/).click();
  await expect(phone.getByText('Saved', { exact: true })).toBeHidden();
  await shoot(phone, 'rehearsal-empty');
  await write(phone, 'Is the Saturday class still on?');
  await expect(phone.getByRole('article')).toHaveCount(1);
  await write(phone, 'Could you make 12 mugs by March?');
  await expect(phone.getByRole('article')).toHaveCount(2);
  await shoot(phone, 'rehearsal');
  await world.setModel('fail');
  await write(phone, 'Do you ship abroad?');
  await expect(button(phone, 'Try again')).toBeVisible();
  await shoot(phone, 'rehearsal-failed');
});
