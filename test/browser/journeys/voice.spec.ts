import { bubble, button, composer, openChat, robinAsksMaya } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { holdMic, mic, speakFor } from '../support/voice';

test('someone allows the microphone, and sends voice notes', async ({ world, openPhone }) => {
  const { robin, thread } = await robinAsksMaya(world);
  const [phone, maya] = await Promise.all([openPhone(robin), openPhone('maya')]);
  await Promise.all([openChat(phone, 'Maya Rao'), openChat(maya, 'Robin Ellis')]);

  await test.step('a denied microphone is explained, and its button stays off', async () => {
    await phone.deny('microphone');
    await mic(phone).click();
    await expect(phone.getByRole('dialog')).toContainText(/microphone/i);
    await button(phone, 'Not now').click();
    await expect(mic(phone)).toBeDisabled();

    await phone.allow('microphone');
    await button(phone, 'Settings').click();
    await expect(mic(phone)).toBeEnabled();
  });

  await test.step('voice notes recorded on one phone play on the other, one at a time', async () => {
    await holdMic(phone, 1);
    await expect(phone.getByText('Slide to cancel')).toBeVisible();
    await phone.mouse.move(100, 800, { steps: 8 });
    await phone.mouse.up();
    await expect(composer(phone)).toBeVisible();

    await holdMic(phone, 4);
    await phone.mouse.up();
    await mic(phone).click();
    await speakFor(phone, 2);
    await button(phone, 'Back').click();
    await button(phone, 'Keep it').click();
    await button(phone, 'Send voice note').click();

    await expect(bubble(maya, ': Voice note')).toHaveCount(2);
    const [, held, tapped] = await robin.messages(thread);
    expect(held.media?.durationSec).toBeGreaterThan(3);
    expect(Math.max(...(tapped.waveform ?? []))).toBeGreaterThan(0);

    const [first, second] = await maya.getByRole('slider').all();
    await first.click({ position: { x: 10, y: 20 } });
    await expect(first).not.toHaveAttribute('aria-valuenow', '0');
    await button(maya, 'Play voice note').first().click();
    await button(maya, 'Play voice note').last().click();
    await expect(button(maya, 'Pause voice note')).toHaveCount(1);
    await expect(second).not.toHaveAttribute('aria-valuenow', '0');
    await expect(button(maya, 'Play voice note')).toHaveCount(2);
    await expect(maya.getByText('didn’t play')).toBeHidden();

    await mic(phone).click();
    await speakFor(phone, 1);
    await button(phone, 'Back').click();
    await button(phone, 'Discard').click();
    await expect(phone.getByRole('tab', { name: 'Messages' })).toBeVisible();
    expect(await robin.messages(thread)).toHaveLength(3);

    await mic(maya).click();
    await speakFor(maya, 1);
    const { id: calleeId } = await world.person('maya');
    await robin.call('follow', { params: { id: calleeId } });
    await robin.emit('call:invite', { calleeId, mode: 'voice' });
    await expect(maya.getByText('Recording has stopped')).toBeAttached();
  });
});
