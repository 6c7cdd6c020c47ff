import { button, openChat, robinAsksMaya } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { holdMic, mic, speakFor } from '../support/voice';

test('voice notes', async ({ world, openPhone }) => {
  const { robin } = await robinAsksMaya(world);
  const [phone, maya] = await Promise.all([openPhone(robin), openPhone('maya')]);
  await Promise.all([openChat(phone, 'Maya Rao'), openChat(maya, 'Robin Ellis')]);

  await mic(phone).click();
  await holdMic(maya, 2);
  await shoot(maya, 'voice-held');
  await maya.mouse.up();
  await speakFor(phone, 3);
  await shoot(phone, 'voice-recording');
  await button(phone, 'Send voice note').click();

  await expect(phone.getByRole('slider')).toHaveCount(2);
  await phone.getByRole('slider').first().click();
  await shoot(phone, 'voice-notes');
});
