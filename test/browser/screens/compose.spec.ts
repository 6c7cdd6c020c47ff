import { clip, photo } from '../support/attachments';
import { button } from '../support/chat';
import { addMedia, audienceRow, failOnce, openCompose, postField } from '../support/compose';
import { expect, shoot, test } from '../support/fixtures';

test('compose', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  await openCompose(phone);
  await shoot(phone, 'compose-empty');

  await postField(phone).fill('Went looking for a new glaze. Found about six.');
  await addMedia(phone, 'Library', [await photo(), await clip()]);
  await expect(button(phone, 'Remove Video 2')).toBeVisible();
  await expect(button(phone, 'Post')).toBeEnabled();
  await shoot(phone, 'compose');

  await audienceRow(phone).click();
  await shoot(phone, 'compose-audience');
  await phone.getByRole('radio', { name: /^Hide from/ }).click();
  await phone.getByRole('checkbox').first().click();
  await shoot(phone, 'compose-hide-from');
  await button(phone, 'Hide from 1 person').click();

  await failOnce(phone, '/uploads');
  await addMedia(phone, 'Camera', await photo());
  await expect(button(phone, 'Try Photo 3 again')).toBeVisible();
  await shoot(phone, 'compose-upload-failed');

  await phone.goOffline();
  await button(phone, 'Try Photo 3 again').click();
  await shoot(phone, 'compose-offline');
});
