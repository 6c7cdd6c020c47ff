import { estimateTokens } from '@meanwhile/backend/src/adapters/model/tokens';
import { expect, test } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { theWait } from '../../support/thread';
import { upload, uploadPhoto } from '../uploads/steps';
import { ask as askAs, newChat } from './steps';

const app = useServer();

test('both people have the chat, and the owner sees it in Activity', async () => {
  const { owner, visitor, agent, ask } = await newChat(app, {
    autoDm: false,
    answers: 'followers',
  });
  const { message, reply } = await ask();
  for (const person of [owner, visitor]) {
    expect(await person.events('message:new')).toEqual([message, reply]);
    expect((await person.call('listConversations')).items).toMatchObject([
      { kind: 'agent', agentId: agent.id, agentName: agent.name, lastMessage: reply },
    ]);
  }
  expect(await owner.activity()).toMatchObject([
    { trigger: 'hub_chat', sourceId: message.id, question: message.body, reply: usualReply },
  ]);
});

test('two owners have three separate threads, and no agent answers in the other’s', async () => {
  const [one, other] = await Promise.all([app.owner(), app.owner()]);
  const direct = await one.open(other);
  const first = await askAs(one, await other.call('getMyAgent'), { body: 'About zebras?' });
  const second = await askAs(other, await one.call('getMyAgent'));
  const ids = [direct.id, first.message.conversationId, second.message.conversationId];
  expect(new Set(ids).size).toBe(3);
  await other.send({ id: ids[1] }, 'And how are you?');
  await app.advance(theWait);
  expect(app.model.prompts).toEqual([expect.any(String), expect.not.stringContaining('zebras')]);
  await expect(askAs(one, await one.call('getMyAgent'))).rejects.toMatchObject({
    code: 'not_yourself',
  });
});

test('paying opens no note that is meant for others', async () => {
  const { owner, ask } = await newChat(app);
  for (const audience of ['public', 'followers']) {
    await owner.call('addKnowledge', {
      body: { kind: 'note', text: `Meant for ${audience}`, audience },
    });
  }
  await ask();
  expect(app.model.prompts[0]).toContain('Meant for public');
  expect(app.model.prompts[0]).not.toContain('Meant for followers');
});

test('the socket reaches only an owner who has taken over, and then all is free', async () => {
  const { owner, visitor, ask, money, details, conversation } = await newChat(app);
  await ask();
  const params = await conversation();
  await expect(visitor.send(params, 'For free?')).rejects.toMatchObject({
    code: 'agent_chat_only',
  });

  await owner.call('takeOver', { params });
  expect(await details()).toMatchObject({ ownerAnswers: true, isAvailable: true });
  expect(await ask({ price: 0 })).toMatchObject({ reply: null });
  await visitor.send(params, 'Is that really you?');
  await owner.call('handBack', { params });
  await app.advance(theWait);
  expect(app.model.requests).toHaveLength(1);
  expect(await money()).toEqual([45, 3]);
});

test('a greeting opens the chat once the visitor writes, and goes when it is deleted', async () => {
  const { owner, visitor, ask, conversation } = await newChat(app, { greeter: true });
  const note = await owner.call('addKnowledge', { body: { kind: 'note', text: 'Sale today.' } });
  app.model.answer({ reply: 'Welcome to the sale!' });
  await visitor.call('greet', { params: { id: owner.id } });
  const [{ outputMessageId }] = await owner.activity();
  expect((await owner.call('listConversations')).items).toEqual([]);

  app.model.answer();
  await ask({ body: 'One?' });
  await owner.call('deleteKnowledge', { params: { id: note.id } });
  await ask({ body: 'Two?' });
  const bodies = async () => (await visitor.messages(await conversation())).map(({ body }) => body);
  expect(await bodies()).toEqual(['Welcome to the sale!', 'One?', usualReply, 'Two?', usualReply]);
  expect(app.model.prompts.map((prompt) => prompt.includes('Welcome to'))).toEqual([
    false,
    true,
    false,
  ]);

  await owner.call('deleteGreeting', { params: { id: outputMessageId } });
  expect(await bodies()).toHaveLength(4);
});

test('a file is fitted to the prompt, serves later questions, and is forgotten when deleted', async () => {
  const { owner, visitor, ask } = await newChat(app);
  const text = `Fire to cone six.\n${'Stir the glaze well.\n'.repeat(20_000)}`;
  const file = await upload(visitor, text, 'glaze.txt');
  const { message } = await ask({ body: '', uploadId: file.id });
  await ask();
  await visitor.call('deleteMessage', { params: { id: message.id } });
  await ask();

  expect(message).toMatchObject({ kind: 'file', media: { name: 'glaze.txt' } });
  expect(app.model.prompts.map((prompt) => prompt.includes('cone six'))).toEqual([
    true,
    true,
    false,
  ]);
  const tokens = estimateTokens(app.model.prompts[0]) + app.model.requests[0].maxTokens;
  expect(tokens).toBeLessThanOrEqual(app.model.contextTokens);
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 3, needsYou: [] });
});

test('an empty message, or a file that cannot be read, is refused and costs nothing', async () => {
  const { owner, visitor, ask, money } = await newChat(app);
  const [photo, notTheirs] = await Promise.all([
    uploadPhoto(visitor),
    upload(owner, 'Hi', 'a.txt'),
  ]);
  await expect(ask({ body: ' ' })).rejects.toMatchObject({ code: 'text_missing' });
  await expect(ask({ uploadId: photo.id })).rejects.toMatchObject({ code: 'file_no_text' });
  await expect(ask({ uploadId: notTheirs.id })).rejects.toMatchObject({ status: 404 });
  expect(await money()).toEqual([50, 0]);
});
