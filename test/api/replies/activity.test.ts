import { expect, test } from 'vitest';
import { promptOf, usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

const hours = { kind: 'note', title: 'Opening hours', text: 'The studio opens at ten.' };

test('an entry appears live with who wrote what, the reply and the notes it drew on', async () => {
  const { owner, visitor, chat, ask, replies } = await newThread(app);
  const note = await owner.call('addKnowledge', { body: hours });
  app.model.answer({ notes: [1] });
  const question = await ask();
  const changesBefore = await owner.events('activity:changed');
  await app.advance(theWait);

  const [reply] = await replies();
  expect(await owner.events('activity:changed')).toHaveLength(changesBefore.length + 1);
  expect(await owner.activity()).toMatchObject([
    {
      trigger: 'dm',
      threadId: chat.id,
      person: { id: visitor.id, handle: visitor.user.handle },
      sourceId: question.id,
      question: question.body,
      outputMessageId: reply.id,
      reply: usualReply,
      sources: [{ id: note.id, title: hours.title }],
      silence: null,
      needsYou: false,
      createdAt: app.clock.in(0),
    },
  ]);
});

test('a note that the model made up is not listed', async () => {
  const { ask, entries } = await newThread(app);
  app.model.answer({ notes: [7] });
  await ask();
  await app.advance(theWait);
  expect(await entries()).toMatchObject([{ sources: [] }]);
});

test('a deleted reply is gone for both people, from previews, Activity and later prompts', async () => {
  const { owner, visitor, chat, ask, replies, entries } = await newThread(app);
  const question = await ask();
  await app.advance(theWait);
  const [reply] = await replies();

  await owner.call('deleteMessage', { params: { id: reply.id } });

  for (const person of [owner, visitor]) {
    expect(await person.events('message:deleted')).toEqual([
      { conversationId: chat.id, messageId: reply.id },
    ]);
    expect(await person.messages(chat)).toEqual([question]);
    expect(await person.view(chat)).toMatchObject({ lastMessage: question });
  }
  expect(await visitor.view(chat)).toMatchObject({ unreadCount: 0 });
  expect(await entries()).toMatchObject([{ question: question.body, reply: null, silence: null }]);

  await ask('Hello?');
  await app.advance(theWait);
  expect(app.model.prompts[1]).not.toContain(usualReply);
});

test('a question that is deleted during the wait gets no reply', async () => {
  const { visitor, ask, entries } = await newThread(app);
  const { id } = await ask();
  await visitor.call('deleteMessage', { params: { id } });
  await app.advance(theWait);

  expect(app.model.requests).toEqual([]);
  expect(await entries()).toMatchObject([{ silence: 'withdrawn', question: '' }]);
});

test('a question that is deleted while its reply is being written gets no reply', async () => {
  const { visitor, ask, replies, silences } = await newThread(app);
  app.model.hang();
  const { id } = await ask();
  await app.advance(theWait);
  await visitor.call('deleteMessage', { params: { id } });
  await app.releaseModel();

  expect(await replies()).toEqual([]);
  expect(await silences()).toEqual(['withdrawn']);
});

test('the rest of a burst is answered when one message of it is deleted', async () => {
  const { visitor, ask, entries } = await newThread(app);
  const { id } = await ask('Meant for someone else');
  const kept = await ask();
  await visitor.call('deleteMessage', { params: { id } });
  await app.advance(theWait);

  expect(await entries()).toMatchObject([{ question: kept.body, reply: usualReply }]);
  expect(app.model.prompts[0]).not.toContain('Meant for someone else');
});

test('a reply is written again if a message that it was written from is deleted', async () => {
  const { owner, ask, replies } = await newThread(app);
  await ask();
  await app.advance(theWait);
  const [wrong] = await replies();
  app.model.answer((request) => ({
    reply: promptOf(request).includes(wrong.body) ? 'As I said, ten.' : 'Let me ask.',
  }));
  app.model.hang();
  await ask('Are you sure?');
  await app.advance(theWait);

  await owner.call('deleteMessage', { params: { id: wrong.id } });
  await app.releaseModel();
  expect(await replies()).toMatchObject([{ body: 'Let me ask.' }]);
});

test('an entry shows whether its thread is taken over', async () => {
  const { ask, takeOver, handBack, entries } = await newThread(app);
  await ask();
  await app.advance(theWait);

  await takeOver();
  expect(await entries()).toMatchObject([{ takenOver: true }]);
  await handBack();
  expect(await entries()).toMatchObject([{ takenOver: false }]);
});

test('an answer that the owner teaches is there for the next reply', async () => {
  const { owner, ask } = await newThread(app);
  await ask();
  await app.advance(theWait);
  await owner.call('addKnowledge', { body: { ...hours, text: 'In June we open at noon.' } });
  await ask();
  await app.advance(theWait);

  expect(app.model.prompts[1]).toContain('In June we open at noon.');
});

test('Activity pages newest first, with nothing lost among entries of one instant', async () => {
  const { owner, chat, ask } = await newThread(app);
  const questions = Array.from({ length: 23 }, (_, index) => `Question ${index}`);
  for (const question of questions) {
    await ask(question);
    await owner.send(chat, 'Yes.');
  }

  const first = await owner.call('listActivity');
  const second = await owner.call('listActivity', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map((entry) => entry.question)).toEqual(
    questions.toReversed(),
  );
  expect(second.nextCursor).toBeNull();
});
