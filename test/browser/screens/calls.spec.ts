import { callTimings } from '@meanwhile/contract';
import {
  control,
  expectPhase,
  expectSoundAndPicture,
  mayasFollower,
  startVideoCall,
} from '../support/calls';
import { button, openChat } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';

test('a video call', async ({ world, openPhone }) => {
  const { caller, callee } = await startVideoCall(world, openPhone);
  await expectSoundAndPicture(caller);
  await control(callee, 'Mute').click();
  await shoot(caller, 'call-video');
  await control(callee, 'Camera').click();
  await control(caller, 'Camera').click();
  await shoot(caller, 'call-camera-off');
  await button(caller, 'End').click();
  await shoot(caller, 'call-ended');
});

test('calling someone', async ({ world, openPhone }) => {
  const { robin, maya } = await mayasFollower(world);
  const phone = await openPhone(robin);
  const ringing = async () => ({ callId: (await maya.call('getIncomingCall')).call?.id });
  const shootAt = (words: string, name: string) =>
    expectPhase(phone, words).then(() => shoot(phone, `call-${name}`));
  const callAgain = () => button(phone, 'Call again').click();

  await openChat(phone, maya.user.displayName);
  await button(phone, 'Voice call').click();
  await shootAt('Ringing…', 'ringing');
  await maya.emit('call:accept', await ringing());
  await shootAt('Connecting…', 'connecting');
  await button(phone, 'End').click();

  await button(phone, 'Voice call').click();
  await expectPhase(phone, 'Ringing…');
  await maya.emit('call:decline', await ringing());
  await shootAt('Declined', 'declined');
  await callAgain();
  await expectPhase(phone, 'Ringing…');
  await world.skip(callTimings.ringMs);
  await shootAt('No answer', 'unanswered');

  const { robin: other } = await mayasFollower(world);
  const { call } = await other.emit('call:invite', { calleeId: maya.id, mode: 'voice' });
  await callAgain();
  await shootAt('On another call', 'busy');
  await other.emit('call:end', { callId: call.id });
  await robin.call('unfollow', { params: { id: maya.id } });
  await callAgain();
  await shootAt('Call failed', 'failed');
  await expect(button(phone, 'Call again')).toBeHidden();

  await maya.call('follow', { params: { id: robin.id } });
  await maya.emit('call:invite', { calleeId: robin.id, mode: 'video' });
  await shootAt('Incoming call', 'incoming');
  await world.skip(callTimings.ringMs);
  await shootAt('Missed call', 'missed');
  await phone.getByRole('dialog').waitFor({ state: 'hidden' });
  await shoot(phone, 'call-lines');
});
