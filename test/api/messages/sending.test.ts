import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread } from '../../support/thread';

const app = useServer();

const numbered = (count: number, label: string) =>
  Array.from({ length: count }, (_, index) => `${label} ${index}`);

test('a message reaches the other person and the sender’s other phone, and nobody else', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const [otherPhone, outsider] = [await app.phone(visitor), await app.signUp()];

  const message = await visitor.send(chat, '  Hello!\n');

  expect(message).toMatchObject({
    seq: 1,
    senderId: visitor.id,
    body: 'Hello!',
    createdAt: app.clock.in(0),
  });
  expect(await owner.messages(chat)).toEqual([message]);
  for (const phone of [owner, otherPhone])
    expect(await phone.events('message:new')).toEqual([message]);
  for (const phone of [visitor, outsider]) expect(await phone.events('message:new')).toEqual([]);
});

test('each socket’s messages keep their order, and the numbers have no gaps', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const texts = numbered(24, 'Message');
  await Promise.all(texts.flatMap((text) => [owner.send(chat, text), visitor.send(chat, text)]));

  const stored = await owner.messages(chat);
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 48 }, (_, index) => index + 1));
  for (const person of [owner, visitor]) {
    expect(stored.filter(({ senderId }) => senderId === person.id).map(({ body }) => body)).toEqual(
      texts,
    );
    expect((await person.events('message:new')).map(({ body }) => body)).toEqual(texts);
  }
});

test('a repeated clientId is stored and delivered once, at the same moment or later', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const otherPhone = await app.phone(visitor);
  const clientId = randomUUID();

  const answers = await Promise.all(
    [visitor, visitor, visitor, otherPhone].map((phone) => phone.send(chat, 'Once', clientId)),
  );
  answers.push(await visitor.send(chat, 'Changed on the way', clientId));

  for (const answer of answers) expect(answer).toEqual(answers[0]);
  expect(await owner.events('message:new')).toEqual([answers[0]]);
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 1 });
  expect(await visitor.send(chat, 'Next')).toMatchObject({ seq: 2 });
});

test('using someone else’s clientId neither reveals nor replaces their message', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const { clientId } = await visitor.send(chat, 'Private');
  const outsider = await app.signUp();

  const message = await outsider.send(await outsider.open(owner), 'Mine', clientId);

  expect(message).toMatchObject({ senderId: outsider.id, body: 'Mine' });
  expect(await owner.messages(chat)).toMatchObject([{ body: 'Private' }]);
});

test('a refused message fails none of those sent with it', async () => {
  const { visitor, chat } = await newThread(app);
  const blocker = await app.signUp();
  const closed = await visitor.open(blocker);
  await blocker.call('block', { params: { id: visitor.id } });

  const results = await Promise.allSettled([
    visitor.send(chat, 'First'),
    visitor.send({ id: randomUUID() }, 'To nowhere'),
    visitor.send(chat, 'Second'),
    visitor.send(closed, 'To a blocker'),
    visitor.send(chat, ' '),
    visitor.send(chat, 'Third'),
  ]);

  expect(results).toMatchObject([
    { value: { seq: 1 } },
    { reason: { code: 'not_found' } },
    { value: { seq: 2 } },
    { reason: { code: 'blocked' } },
    { reason: { code: 'text_missing' } },
    { value: { seq: 3 } },
  ]);
});

test('a phone cannot set the badge, the sender or the number', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const honest = { clientId: randomUUID(), conversationId: chat.id, kind: 'text', body: 'Hi' };
  await visitor.emit('message:send', { ...honest, byAgent: true, senderId: owner.id, seq: 9 });
  expect(await owner.messages(chat)).toMatchObject([
    { byAgent: false, senderId: visitor.id, seq: 1 },
  ]);
});

test.each([
  ['message_too_long', 'body', 'a'.repeat(4001)],
  ['text_missing', 'body', '\0'],
  ['invalid_value', 'body', 42],
  ['invalid_value', 'kind', 'hologram'],
  ['invalid_value', 'clientId', 'one'],
  ['invalid_value', 'conversationId', null],
])('%s is the reason given for a bad %s', async (code, field, value) => {
  const { visitor, chat } = await newThread(app);
  const payload = {
    clientId: randomUUID(),
    conversationId: chat.id,
    kind: 'text',
    body: 'Hi',
    [field]: value,
  };
  await expect(visitor.emit('message:send', payload)).rejects.toMatchObject({ code, field });
  expect(await visitor.messages(chat)).toEqual([]);
});

test('text is stored as it was typed', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const texts = [
    'NULL',
    '{"a", b}\\',
    "it's $1; --",
    '<b>hi</b>',
    'مرحبا 👩‍👩‍👧\nこんにちは',
    '語'.repeat(4000),
  ];
  await Promise.all(texts.map((text) => visitor.send(chat, text)));
  expect((await owner.messages(chat)).map(({ body }) => body)).toEqual(texts);
});
