import path from 'node:path';
import { button } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { chooseIn, dragBy, pickClip, writeText } from '../support/momentCreator';

const inProject = (file: string) => path.join(import.meta.dirname, '../../..', file);

test('Moment creator', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Moments');
  await button(phone, 'New Moment').click();
  await pickClip(phone, inProject('test/api/posts/clips/62s.mp4'));
  await expect(button(phone, 'Choose another clip')).toBeVisible();
  await shoot(phone, 'moment-creator-too-long');
  await button(phone, 'Choose another clip').click();
  await pickClip(phone, inProject('dev/seed/clips/sunrise.mp4'));

  await writeText(phone, 'Worth the early start', 'White');
  await shoot(phone, 'moment-creator-text');
  await button(phone, 'Done').click();
  await dragBy(button(phone, 'Worth the early start'), 0, 220);
  await dragBy(phone.getByTestId('overlay-handle'), -20, -20);
  await button(phone, 'Stickers').click();
  await shoot(phone, 'moment-creator-stickers');
  await button(phone, 'Sparkles').click();

  await chooseIn(phone, 'Music', 'Daybreak');
  await shoot(phone, 'moment-creator-music');
  await button(phone, 'Done').click();
  await chooseIn(phone, 'Filters', 'Golden');
  await shoot(phone, 'moment-creator-filters');
  await button(phone, 'Done').click();
  await shoot(phone, 'moment-creator');

  await button(phone, 'Next').click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill('Up at five, for this.');
  await shoot(phone, 'moment-creator-details');
  await phone.goOffline();
  await shoot(phone, 'moment-creator-offline');
});
