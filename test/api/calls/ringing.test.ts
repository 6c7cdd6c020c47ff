import { randomUUID } from 'node:crypto';
import { callTimings } from '@meanwhile/contract';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../support/server';
import { theWait } from '../../support/thread';
import { answeredCall, endings, followerOf, ring, ringingCall, secondPhone } from './steps';

const app = useServer();

describe('who may call', () => {
  it('needs the caller to follow, and being followed is not enough', async () => {
    const star = await app.signUp();
    const fan = await followerOf(app, star);
    await expect(ring(star, fan)).rejects.toMatchObject({ status: 403, code: 'follow_to_call' });
    expect(await fan.events('call:invite')).toEqual([]);
  });

  it('refuses across a block, in both directions', async () => {
    const blocker = await app.signUp();
    const blocked = await followerOf(app, blocker);
    await blocker.call('block', { params: { id: blocked.id } });
    await expect(ring(blocked, blocker)).rejects.toMatchObject({ code: 'blocked' });
    await expect(ring(blocker, blocked)).rejects.toMatchObject({ code: 'blocked' });
  });

  it('refuses oneself, nobody, and an unknown mode', async () => {
    const callee = await app.signUp();
    const caller = await followerOf(app, callee);
    await expect(ring(caller, caller)).rejects.toMatchObject({ code: 'not_yourself' });
    await expect(ring(caller, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
    await expect(ring(caller, callee, 'fax')).rejects.toMatchObject({ status: 422 });
  });
});

describe('a ringing call', () => {
  it('is answered, and leaves one line however often it is hung up', async () => {
    const { caller, callee, call, about, lines } = await ringingCall(app, 'video');
    expect(call).toMatchObject({ state: 'ringing', caller: { handle: caller.user.handle } });
    expect(await callee.events('call:invite')).toEqual([call]);

    await callee.emit('call:accept', about);
    expect(await caller.events('call:accept')).toMatchObject([{ state: 'active' }]);
    await app.advance(95_000);
    await Promise.all([caller.emit('call:end', about), callee.emit('call:end', about)]);

    expect([await endings(caller), await endings(callee)]).toEqual([['ended'], ['ended']]);
    expect(await lines()).toEqual([{ mode: 'video', state: 'ended', durationSec: 95 }]);
  });

  it('is missed after 30 seconds, with a notification', async () => {
    const { caller, callee, about, lines } = await ringingCall(app);
    await app.advance(callTimings.ringMs - 1);
    expect(await endings(caller)).toEqual([]);
    await app.advance(1);

    expect([await endings(caller), await endings(callee)]).toEqual([['missed'], ['missed']]);
    expect(await lines()).toEqual([{ mode: 'voice', state: 'missed', durationSec: 0 }]);
    expect((await callee.call('listNotifications')).items).toContainEqual(
      expect.objectContaining({ kind: 'missed_call' }),
    );
    await expect(callee.emit('call:accept', about)).rejects.toMatchObject({ code: 'not_ringing' });
  });

  it.each([
    ['callee', 'call:decline', 'declined'],
    ['callee', 'call:end', 'declined'],
    ['caller', 'call:end', 'missed'],
  ] as const)('after the %s’s %s is %s', async (who, event, state) => {
    const scene = await ringingCall(app);
    await scene[who].emit(event, scene.about);
    expect([await endings(scene.caller), await endings(scene.callee)]).toEqual([[state], [state]]);
    expect(await scene.lines()).toMatchObject([{ state }]);
  });

  it('is the callee’s alone to answer, and hidden from others', async () => {
    const { caller, about } = await ringingCall(app);
    const stranger = await app.signUp();
    for (const event of ['call:accept', 'call:decline'] as const)
      await expect(caller.emit(event, about)).rejects.toMatchObject({ code: 'callee_only' });
    for (const event of ['call:accept', 'call:decline', 'call:end', 'call:rejoin'] as const)
      await expect(stranger.emit(event, about)).rejects.toMatchObject({ status: 404 });
  });

  it('is found by a phone that connects late, and stops there once another answers', async () => {
    const { caller, callee, call, about } = await ringingCall(app);
    const tablet = await secondPhone(app, callee);
    expect(await tablet.call('getIncomingCall')).toEqual({ call });
    expect(await caller.call('getIncomingCall')).toEqual({ call: null });

    await callee.emit('call:accept', about);
    expect(await tablet.events('call:accept')).toHaveLength(1);
    expect(await callee.events('call:accept')).toEqual([]);
    await expect(tablet.emit('call:accept', about)).rejects.toMatchObject({ code: 'not_ringing' });
    expect((await tablet.emit('call:decline', about)).call.state).toBe('active');
  });

  it('is not answered by a Digital Self', async () => {
    const owner = await app.owner();
    const call = await ring(await followerOf(app, owner), owner);
    await app.advance(callTimings.ringMs);
    await app.advance(theWait);
    expect(await owner.messages({ id: call.conversationId })).toMatchObject([{ kind: 'call' }]);
  });
});

describe('one call at a time', () => {
  it('tells a third person that the line is busy, and leaves a missed call', async () => {
    const { callee } = await answeredCall(app);
    const third = await followerOf(app, callee);
    await expect(ring(third, callee)).rejects.toMatchObject({ status: 409, code: 'busy' });
    expect(await callee.events('call:invite')).toHaveLength(1);
    expect(await endings(callee)).toEqual([]);
    expect(await callee.messages(await callee.open(third))).toMatchObject([
      { call: { state: 'missed' } },
    ]);
  });

  it('makes one call of two people ringing each other at once', async () => {
    const one = await app.signUp();
    const other = await followerOf(app, one);
    await one.call('follow', { params: { id: other.id } });
    const outcomes = await Promise.allSettled([ring(one, other), ring(other, one)]);
    const results = outcomes.map((each) =>
      each.status === 'fulfilled' ? each.value.state : each.reason.code,
    );
    expect(results.sort()).toEqual(['already_in_call', 'ringing']);
  });
});
