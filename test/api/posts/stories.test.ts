import { day, hour } from '@meanwhile/backend/src/adapters/clock';
import { limits } from '@meanwhile/contract';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { uploadPhoto } from '../uploads/steps';
import { idsOf, notFound, on, post, profileTab, react, readAll, setHighlight } from './steps';

const app = useServer();
let author, viewer;

async function followed() {
  const person = await app.signUp();
  await viewer.call('follow', on(person));
  return person;
}

beforeEach(async () => {
  viewer = await app.signUp();
  author = await followed();
});

const story = (person, body = {}) => post(person, { type: 'story', ...body });
const photoStory = async () => story(author, { uploadIds: [(await uploadPhoto(author)).id] });
const statusOfMedia = async ({ media }) => (await fetch(media[0].url, { method: 'HEAD' })).status;

test('after 25 hours a story is gone with its photo, and a highlight stays until it is removed', async () => {
  const [passing, kept] = [await photoStory(), await photoStory()];
  expect(passing).toMatchObject({ expiresAt: app.clock.in(day), isHighlight: false });
  expect(await setHighlight(author, kept, true)).toMatchObject({ id: kept.id, isHighlight: true });

  await app.advance(25 * hour);
  for (const person of [author, viewer]) {
    expect(await readAll(person, 'listStories')).toEqual([]);
    expect(idsOf(await profileTab(person, author, 'highlights'))).toEqual([kept.id]);
    await expect(person.call('getPost', on(passing))).rejects.toMatchObject(notFound);
  }
  await expect(setHighlight(author, passing, true)).rejects.toMatchObject(notFound);
  expect([await statusOfMedia(passing), await statusOfMedia(kept)]).toEqual([404, 200]);

  expect(await setHighlight(author, kept, false)).toMatchObject({ isHighlight: false });
  expect(await profileTab(viewer, author, 'highlights')).toEqual([]);
  await app.advance(0);
  expect(await statusOfMedia(kept)).toBe(404);
});

test('a highlight that is removed early lasts out its day', async () => {
  const subject = await story(author, { isHighlight: true });
  await setHighlight(author, subject, false);
  await app.advance(day - 1);
  expect(idsOf(await readAll(viewer, 'listStories'))).toEqual([subject.id]);
  await app.advance(1);
  expect(await readAll(viewer, 'listStories')).toEqual([]);
});

test('one’s own come first, then people with something unseen, each oldest first', async () => {
  const other = await followed();
  const own = await story(viewer);
  const [first, second] = [await story(author), await story(author)];
  const latest = await story(other);
  await story(await app.signUp());
  for (const seen of [first, latest, latest]) await viewer.call('markStorySeen', on(seen));
  await other.call('markStorySeen', on(second));

  expect(await readAll(viewer, 'listStories')).toMatchObject([
    { id: own.id, isSeen: false },
    { id: first.id, isSeen: true },
    { id: second.id, isSeen: false },
    { id: latest.id, isSeen: true },
  ]);
});

test('a page never splits a person’s stories, and watching it repeats nobody on the next', async () => {
  const people = await Promise.all(Array.from({ length: limits.pageSize + 1 }, followed));
  const made = await Promise.all(people.flatMap((person) => [story(person), story(person)]));
  const first = await viewer.call('listStories', { query: {} });
  expect(first.items).toHaveLength(2 * limits.pageSize);
  await Promise.all(first.items.map((seen) => viewer.call('markStorySeen', on(seen))));

  const second = await viewer.call('listStories', { query: { cursor: first.nextCursor } });
  expect(second.nextCursor).toBeNull();
  expect(idsOf([...first.items, ...second.items]).sort()).toEqual(idsOf(made).sort());
});

test('what does not suit a story, or suits only one, is refused', async () => {
  const [subject, plain, photo] = await Promise.all([
    story(author),
    post(author),
    uploadPhoto(author),
  ]);
  for (const [attempt, code] of [
    [() => react(viewer, subject, 'save'), 'story_not_kept'],
    [() => react(viewer, subject, 'repost'), 'story_not_kept'],
    [() => setHighlight(viewer, subject, true), 'not_yours'],
    [() => setHighlight(author, plain, true), 'highlight_not_story'],
    [() => post(author, { isHighlight: true }), 'highlight_not_story'],
    [() => viewer.call('markStorySeen', on(plain)), 'not_found'],
    [() => story(author, { uploadIds: [photo.id, photo.id] }), 'story_media_too_many'],
  ] as const) {
    await expect(attempt()).rejects.toMatchObject({ code });
  }
});
