import { callTimings } from '@meanwhile/contract';
import {
  callScreen,
  control,
  expectPhase,
  expectSoundAndPicture,
  mayasFollower,
  startVideoCall,
} from '../support/calls';
import { button, openChat, robinAsksMaya } from '../support/chat';
import { expect, test, type Phone } from '../support/fixtures';

const tracksSentBy = (phone: Phone) =>
  phone.evaluateHandle(
    () =>
      window.peers
        .at(-1)
        ?.getSenders()
        .map(({ track }) => track) ?? [],
  );

test('acceptance check 8: the call buttons are hidden unless you follow the other person', async ({
  world,
  openPhone,
}) => {
  const { robin } = await robinAsksMaya(world);
  const { displayName } = (await world.person('maya')).user;
  const phone = await openPhone(robin);
  const callButtons = phone.getByLabel(/^(Voice|Video) call$/);
  await openChat(phone, displayName);
  await button(phone, `About ${displayName}`).click();
  const follow = phone.getByRole('button', { name: /^Follow/ });
  await expect(follow).toBeEnabled();
  await expect(callButtons).toHaveCount(0);

  await follow.click();
  await expect(callButtons).toHaveCount(2);
  await phone.getByRole('button', { name: /^Unfollow/ }).click();
  await expect(callButtons).toHaveCount(0);
});

test('two phones hold a video call, through a dropped connection', async ({ world, openPhone }) => {
  const { caller, callee } = await startVideoCall(world, openPhone);
  await Promise.all([caller, callee].map(expectSoundAndPicture));

  await callee.goOffline();
  await callee.goOnline();
  await expect.poll(() => callee.evaluate(() => window.peers.length), 'a second round').toBe(2);
  await world.skip(callTimings.ringMs * 4);
  await Promise.all([caller, callee].map(expectSoundAndPicture));

  await button(caller, 'Flip').click();
  for (const name of ['Mute', 'Camera', 'Speaker']) await control(caller, name).click();
  await expectPhase(callee, 'Muted');
  await expectPhase(callee, 'Camera off');
  await expect(control(caller, 'Speaker')).not.toBeChecked();
  const sent = await tracksSentBy(caller);
  expect(await sent.evaluate((tracks) => tracks.map((track) => track?.enabled))).toEqual([
    false,
    false,
  ]);

  await button(callee, 'End').click();
  await expect(callScreen(caller)).toBeHidden();
  await expect(
    caller.getByText('Video call', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  expect(await sent.evaluate((tracks) => tracks.map((track) => track?.readyState))).toEqual([
    'ended',
    'ended',
  ]);
});

test('a call that cannot go ahead says why', async ({ world, openPhone }) => {
  const { robin, maya } = await mayasFollower(world);
  const phone = await openPhone(robin);
  await openChat(phone, maya.user.displayName);

  await button(phone, 'Voice call').click();
  await expectPhase(phone, 'Ringing…');
  await maya.emit('call:decline', { callId: (await maya.call('getIncomingCall')).call?.id });
  await expectPhase(phone, 'Declined');

  await button(phone, 'Call again').click();
  await expectPhase(phone, 'Ringing…');
  await world.skip(callTimings.ringMs);
  await expectPhase(phone, 'No answer');

  const { robin: other } = await mayasFollower(world);
  await other.emit('call:invite', { calleeId: maya.id, mode: 'voice' });
  await button(phone, 'Call again').click();
  await expectPhase(phone, 'On another call');
  await button(phone, 'Close').click();

  await phone.deny('camera');
  await button(phone, 'Video call').click();
  await button(phone, 'Not now').click();
  await expect(button(phone, 'Video call')).toBeDisabled();
  await expect(button(phone, 'Voice call')).toBeEnabled();

  await phone.goOffline();
  await expect(button(phone, 'Voice call')).toBeDisabled();
  await expect(phone.getByText('Calls need a connection.').filter({ visible: true })).toBeVisible();
});
