import { storeReply } from '@meanwhile/backend/src/features/posts/service';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { moment, on, post, react, readAll, reply, unreact } from './steps';

const app = useServer();
let author, fan, subject, opens;
beforeEach(async () => {
  [author, fan] = await Promise.all([app.signUp(), app.signUp()]);
  subject = await post(author);
  opens = { kind: 'post', id: subject.id };
});
const toldTo = (person) => readAll(person, 'listNotifications');

test('likes are grouped, saves stay private, and each leaves with its cause', async () => {
  for (const person of [author, fan, await app.signUp()]) await react(person, subject, 'like');
  for (const kind of ['save', 'repost']) await react(fan, subject, kind);
  expect(await toldTo(author)).toMatchObject([
    { kind: 'repost', opens },
    { kind: 'like', otherCount: 1, opens },
  ]);
  for (const kind of ['like', 'repost']) await unreact(fan, subject, kind);
  expect(await toldTo(author)).toMatchObject([{ kind: 'like', otherCount: 0 }]);
  await author.call('deletePost', on(subject));
  expect(await author.call('countUnreadNotifications')).toEqual({ count: 0 });
});

test('what happens under a Moment says so, and opens the player', async () => {
  const clip = await moment(author);
  await react(fan, clip, 'like');
  await reply(fan, clip);
  const about = { postType: 'moment', opens: { kind: 'moment', id: clip.id } };
  expect(await toldTo(author)).toMatchObject([about, about]);
});

test('a person’s replies are told of while one of them can be seen', async () => {
  const [first, second] = [await reply(fan, subject), await reply(fan, subject)];
  await reply(fan, subject, { ageRestricted: true });
  await fan.call('deletePost', on(first));
  expect(await toldTo(author)).toMatchObject([{ kind: 'reply', opens }]);
  await fan.call('deletePost', on(second));
  expect(await toldTo(author)).toEqual([]);
});

test('a Digital Self’s reply is told as one, and a liked reply opens its post', async () => {
  const comment = await reply(fan, subject);
  const answer = { authorId: author.id, replyToId: comment.id, text: 'Thanks!', byAgent: true };
  await app.ctx.db.transaction((tx) => storeReply(app.ctx, tx, answer));
  await react(author, comment, 'like');
  expect(await toldTo(fan)).toMatchObject([
    { kind: 'reply_like', opens },
    { kind: 'agent_reply', opens },
  ]);
});

test('a like quotes what was liked, and replies quote the latest one that can be seen', async () => {
  await react(fan, subject, 'like');
  await reply(fan, subject, { text: 'Lovely' });
  const question = await reply(fan, subject, { text: 'Which glaze?' });
  await reply(fan, subject, { text: 'Not for the author', hiddenFrom: [author.id] });
  await react(author, question, 'like');
  await fan.call('follow', on(author));
  expect(await toldTo(author)).toMatchObject([
    { kind: 'follow', quote: null },
    { kind: 'reply', quote: 'Which glaze?' },
    { kind: 'like', quote: subject.text },
  ]);
  expect(await toldTo(fan)).toMatchObject([{ kind: 'reply_like', quote: 'Which glaze?' }]);
});
