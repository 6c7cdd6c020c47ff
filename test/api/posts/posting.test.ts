import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { fixture, upload, uploadPhoto } from '../uploads/steps';
import { feed, idsOf, minor, notFound, on, post, react, readAll, reply, unreact } from './steps';

const app = useServer();
let author, fan;
beforeEach(async () => {
  [author, fan] = await Promise.all([app.signUp(), app.signUp()]);
});
const countsOf = async (subject) => (await author.call('getPost', on(subject))).counts;

test('posting twice makes one, and a late retry does not undo a deletion', async () => {
  const fourTimes = (body) => Promise.all([1, 2, 3, 4].map(() => post(author, body)));
  const clientId = randomUUID();
  const [subject, ...repeats] = await fourTimes({ clientId });
  expect(repeats).toEqual([subject, subject, subject]);
  await fourTimes({ clientId: randomUUID(), replyToId: subject.id });
  expect(await feed(author)).toMatchObject([{ id: subject.id, counts: { replies: 1 } }]);

  await author.call('deletePost', on(subject));
  await expect(post(author, { clientId })).rejects.toMatchObject(notFound);
});

test('each refusal names its cause and stores nothing', async () => {
  const sound = await upload(author, fixture('voice.m4a'), 'voice.m4a');
  const refused = {
    text_missing: { text: '  ' },
    post_too_long: { text: 'a'.repeat(2001) },
    media_too_many: { uploadIds: Array.from({ length: 11 }, () => randomUUID()) },
    upload_wrong_kind: { uploadIds: [sound.id] },
    not_found: { uploadIds: [(await uploadPhoto(fan)).id] },
  };
  for (const [code, body] of Object.entries(refused)) {
    await expect(post(author, body)).rejects.toMatchObject({ code });
  }
  expect(await feed(author)).toEqual([]);
  await expect(post(await app.signUp(minor), { ageRestricted: true })).rejects.toMatchObject({
    code: 'adults_only',
    field: 'ageRestricted',
  });
});

test('only its author deletes a post, which releases its media and that of its replies', async () => {
  const [photo, fanPhoto] = await Promise.all([uploadPhoto(author), uploadPhoto(fan)]);
  const subject = await post(author, { uploadIds: [photo.id] });
  await reply(fan, subject, { uploadIds: [fanPhoto.id] });
  await expect(fan.call('deletePost', on(subject))).rejects.toMatchObject({ code: 'not_yours' });
  await author.call('deletePost', on(subject));
  await app.settle();
  for (const { url } of [photo, fanPhoto]) expect((await fetch(url)).status).toBe(404);
});

test('replies are two levels deep, and their counts follow deletions', async () => {
  const subject = await post(author);
  const comment = await reply(fan, subject);
  const answers = [await reply(author, comment)];
  while (answers.length < 22) answers.push(await reply(fan, answers.at(-1)));

  const [listed] = await readAll(fan, 'listReplies', on(subject));
  expect(idsOf(listed.answers)).toEqual(idsOf(answers.slice(0, 3)));
  expect(idsOf(await readAll(fan, 'listReplies', on(comment)))).toEqual(idsOf(answers));

  await Promise.all([1, 2].map(() => author.call('deletePost', on(answers[0]))));
  expect(await countsOf(comment)).toMatchObject({ replies: 21 });
  expect(await countsOf(subject)).toMatchObject({ replies: 22 });
  await fan.call('deletePost', on(comment));
  expect(await countsOf(subject)).toMatchObject({ replies: 0 });
});

test('counters equal the reactions after parallel toggles', async () => {
  const subject = await post(author);
  const people = [author, fan, await app.signUp(), await app.signUp()];
  const toggles = [react, unreact, react, react, unreact, react];
  await Promise.all(
    people.flatMap((person) =>
      ['like', 'repost', 'save'].flatMap((kind) =>
        toggles.map((toggle) => toggle(person, subject, kind)),
      ),
    ),
  );
  const views = await Promise.all(people.map((person) => person.call('getPost', on(subject))));
  const total = (kind) => views.filter((view) => view.yourReactions.includes(kind)).length;
  expect(await countsOf(subject)).toMatchObject({ likes: total('like'), reposts: total('repost') });
  expect(await feed(author)).toMatchObject([{ id: subject.id, repostedBy: null }]);
});

test('only a public post can be reposted', async () => {
  await fan.call('follow', on(author));
  const narrow = await post(author, { audience: 'followers' });
  for (const subject of [narrow, await reply(author, narrow)]) {
    await expect(react(fan, subject, 'repost')).rejects.toMatchObject({
      code: 'repost_not_public',
    });
  }
});

test('a like can be taken back after the post is out of sight', async () => {
  const subject = await post(author);
  await react(fan, subject, 'like');
  await author.call('block', on(fan));
  await unreact(fan, subject, 'like');
  expect(await countsOf(subject)).toMatchObject({ likes: 0 });
});
