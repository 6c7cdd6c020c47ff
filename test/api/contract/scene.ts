import { randomUUID } from 'node:crypto';
import { sql } from '@meanwhile/backend/src/db/database';
import type { TestApp } from '../../support/testApp';
import { ring } from '../calls/steps';
import { upload } from '../uploads/steps';

export const privateWords = 'The spare key is under the marigolds';

export function setRole(app: TestApp, { id }, role: 'member' | 'moderator') {
  return app.ctx.db.run(sql`UPDATE users SET role = ${role} WHERE id = ${id}`);
}

/** A moderator and a friend, with one of every kind of thing that has an id, all of it private. */
export async function newScene(app: TestApp) {
  const [me, friend] = await Promise.all([app.owner({ greeter: true }), app.owner()]);
  const post = (body) =>
    me.call('createPost', {
      body: { clientId: randomUUID(), text: privateWords, audience: 'close_friends', ...body },
    });
  const [chat, posted, story, note, file, agent, giftTypes] = await Promise.all([
    me.open(friend),
    post({}),
    post({ type: 'story' }),
    me.call('addKnowledge', { body: { kind: 'note', text: privateWords } }),
    upload(me, privateWords, 'notes.txt'),
    friend.call('getMyAgent'),
    me.call('listGiftTypes'),
    me.call('follow', { params: { id: friend.id } }),
    me.call('addCloseFriend', { params: { id: friend.id } }),
    me.buy(),
    setRole(app, me, 'moderator'),
  ]);
  const giftTypeId = giftTypes.items[0].id;
  const [message, comment, gift, call] = await Promise.all([
    me.send(chat, privateWords),
    friend.call('createPost', {
      body: { clientId: randomUUID(), text: privateWords, replyToId: posted.id },
    }),
    me.call('sendGift', {
      body: { clientId: randomUUID(), giftTypeId, targetKind: 'agent', targetId: agent.id },
    }),
    ring(me, friend),
    friend.call('greet', { params: { id: me.id } }),
  ]);
  await friend.emit('call:accept', { callId: call.id });
  const rudeness = await friend.send(chat, privateWords);
  await me.call('report', { body: { targetKind: 'message', targetId: rudeness.id } });
  const [actions, cases] = await Promise.all([me.activity(), me.call('listCases')]);
  const action = actions.find(({ trigger }) => trigger === 'profile_visit');

  const ids = {
    user: friend.id,
    agent: agent.id,
    conversation: chat.id,
    message: message.id,
    post: posted.id,
    comment: comment.id,
    story: story.id,
    note: note.id,
    upload: file.id,
    gift: gift.id,
    call: call.id,
    action: action.id,
    greeting: action.outputMessageId,
    case: cases.items.at(-1).id,
  };
  return { me, friend, ids, giftTypeId };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;
