import { randomUUID } from 'node:crypto';
import type { TestPerson } from '../../support/person';
import { promptOf } from '../../support/scriptedModel';
import type { TestApp } from '../../support/testApp';
import { theWait } from '../../support/thread';
import { ring } from '../calls/steps';
import { ask } from '../hub/steps';
import { sendContent, uploadRecording } from '../messages/steps';
import { newModerator, report } from '../moderation/steps';
import { moment, on, post, react, reply } from '../posts/steps';
import { upload, uploadPhoto } from '../uploads/steps';

/** In every word of the person who leaves. */
export const mark = 'zqxj';
export const busyAgent = { autoComment: true, greeter: true, pricePerMessageCredits: 5 };

interface Scene {
  app: TestApp;
  leaver: TestPerson;
  friend: TestPerson;
  friendsPost: { id: string };
}

const text = `Words of ${mark}`;
const agentOf = (person: TestPerson) => person.call('getMyAgent');
const bothWays = ({ leaver, friend }: Scene) => [
  [leaver, friend],
  [friend, leaver],
];

/** The models repeat the mark whenever they are shown it, as real ones might. */
export async function markedPerson(app: TestApp) {
  app.ctx.models.speech = { transcribe: async () => text };
  app.ctx.models.embedding = { name: 'flat', embed: async (texts) => texts.map(() => [1, 0]) };
  app.model.answer((request) => {
    if (request.format?.name === 'translation') return JSON.stringify({ translation: mark });
    return promptOf(request).includes(mark) ? { reply: `Ah yes, ${mark}!` } : {};
  });
  const toneSamples = ['hi', 'sure', 'bye'].map((word) => `${word} ${mark}`);
  const leaver = await app.owner(
    { ...busyAgent, name: mark, persona: text, tagline: text, toneSamples },
    { address: `${mark}@example.com`, handle: mark, displayName: mark, birthDate: '1987-11-05' },
  );
  const avatar = await uploadPhoto(leaver);
  await leaver.call('updateMe', { body: { bio: text, avatarUploadId: avatar.id } });
  await leaver.call('setNotificationChoice', { body: { topic: 'gifts', isOn: false } });
  await leaver.call('registerPushToken', { body: { token: mark } });
  const file = await upload(leaver, text, `${mark}.txt`);
  await leaver.call('addKnowledge', { body: { kind: 'file', uploadId: file.id } });
  await leaver.call('addKnowledge', { body: { kind: 'note', text } });
  await upload(leaver, text, `never sent by ${mark}.txt`);
  return leaver;
}

async function posting({ app, leaver, friend, friendsPost }: Scene) {
  const own = await post(leaver, { text, uploadIds: [(await uploadPhoto(leaver)).id] });
  await moment(leaver, { text });
  const uploadIds = [(await uploadPhoto(leaver)).id];
  const story = await post(leaver, { type: 'story', text, uploadIds, isHighlight: true });
  await friend.call('markStorySeen', on(story));
  for (const kind of ['like', 'save', 'repost']) {
    await react(leaver, friendsPost, kind);
    await react(friend, own, kind);
  }
  const [othersReply] = (await leaver.call('listReplies', on(friendsPost))).items;
  await reply(leaver, othersReply, { text });
  await reply(leaver, friendsPost, { text });
  await reply(friend, own);
  await app.advance(theWait);
  await leaver.call('hidePost', on(friendsPost));
  return own;
}

async function chatting({ app, leaver, friend }: Scene) {
  const chat = await leaver.open(friend);
  const message = await leaver.send(chat, text);
  const [voice, photo] = await Promise.all([uploadRecording(leaver), uploadPhoto(leaver)]);
  await sendContent(leaver, chat, { kind: 'voice', uploadId: voice.id });
  await sendContent(leaver, chat, { kind: 'image', uploadId: photo.id, body: text });
  await friend.call('translateMessage', on(message));
  await app.advance(theWait);
  await leaver.emit('call:end', { callId: (await ring(leaver, friend)).id });
  return message;
}

async function spending(scene: Scene) {
  for (const [visitor, owner] of bothWays(scene)) {
    const agent = await agentOf(owner);
    await visitor.buy();
    await visitor.call('greet', on(owner));
    await ask(visitor, agent);
    await visitor.call('rateAgent', { ...on(agent), body: { stars: 1 } });
    const gift = { giftTypeId: 'coffee', targetKind: 'agent', targetId: agent.id };
    await visitor.call('sendGift', { body: { clientId: randomUUID(), ...gift } });
  }
  const file = await upload(scene.leaver, text, `${mark}.txt`);
  await ask(scene.leaver, await agentOf(scene.friend), { body: text, uploadId: file.id });
}

export async function useEveryFeature(scene: Scene) {
  const { app, leaver, friend, friendsPost } = scene;
  for (const [one, other] of bothWays(scene)) {
    await one.call('follow', on(other));
    await one.call('addCloseFriend', on(other));
  }
  const targets = {
    post: await posting(scene),
    message: await chatting(scene),
    agent: await agentOf(leaver),
    user: leaver,
  };
  await spending(scene);
  // Taught last: what the friend's Digital Self goes on to say from its own note is the friend's.
  const [{ id: actionId }] = await friend.activity();
  await friend.call('addKnowledge', {
    body: { kind: 'note', title: text, text: 'At nine.', actionId },
  });
  await leaver.call('report', {
    body: { targetKind: 'post', targetId: friendsPost.id, reason: text },
  });
  for (const [targetKind, { id: targetId }] of Object.entries(targets)) {
    await friend.call('report', { body: { targetKind, targetId, reason: `They said ${mark}` } });
  }
  const removed = await post(leaver, { text });
  const { moderator, decide } = await newModerator(app);
  await report(moderator, 'post', removed);
  await decide(removed, 'remove');
}
