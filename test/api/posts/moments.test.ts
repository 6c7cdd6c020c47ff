import { limits } from '@meanwhile/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { fixture, upload, uploadPhoto } from '../uploads/steps';
import { clip, feed, idsOf, moment, on, post, profileTab, react, readAll, unreact } from './steps';

const app = useServer();
let author, viewer;
beforeEach(async () => {
  [author, viewer] = await Promise.all([app.signUp(), app.signUp()]);
  await viewer.call('follow', on(author));
});

const placed = { x: 0.25, y: 0.125, scale: 1.5, rotation: -12.5 };
const words = { ...placed, kind: 'text', text: 'Olá 🏺', color: 'amber', hasBackdrop: true };
const sticker = { ...placed, kind: 'sticker', stickerId: 'mug' };
const dressed = { musicTrackId: 'kiln', edits: { filter: 'golden', overlays: [words, sticker] } };

const postUploads = (uploads, body = {}) =>
  post(author, { type: 'moment', text: '', uploadIds: idsOf(uploads), ...body });
const postClip = async (bytes) => postUploads([await upload(author, bytes)]);

describe.each([
  ['an MP4', 'located.mp4', '.mp4', { width: 64, height: 48 }],
  ['a rotated MOV', 'rotated.mov', '-rotated.mov', { width: 48, height: 64 }],
  ['a WebM that states no length', 'streamed.webm', '-streamed.webm', { width: 64, height: 48 }],
])('%s', (_, twoSeconds, ending, shape) => {
  test.each([3, 60])('of %i seconds is taken', async (seconds) => {
    const { media } = await postClip(clip(`${seconds}s${ending}`));
    expect(media).toMatchObject([{ ...shape, durationSec: expect.closeTo(seconds, 0) }]);
  });

  test('is refused with the reason', async () => {
    const attempts = [
      fixture(twoSeconds),
      clip(`62s${ending}`),
      clip(`3s${ending}`).subarray(0, 200),
    ];
    const refusals = await Promise.all(
      attempts.map((bytes) => postClip(bytes).catch((error) => error)),
    );
    expect(refusals).toMatchObject([
      { status: 422, code: 'clip_too_short' },
      { status: 422, code: 'clip_too_long' },
      { status: 422, code: 'recording_unreadable' },
    ]);
  });
});

test('a recording that was stopped just after 60 seconds is taken', async () => {
  expect((await postClip(clip('60.5s.mp4'))).media).toMatchObject([{ durationSec: 60.5 }]);
});

test('a Moment is exactly one clip', async () => {
  const [video, photo] = await Promise.all([upload(author, clip('3s.mp4')), uploadPhoto(author)]);
  for (const uploads of [[], [photo], [video, photo], [video, video]]) {
    await expect(postUploads(uploads)).rejects.toMatchObject({ code: 'moment_needs_clip' });
  }
});

test('viewers get the edits as they were made, but not through a blur', async () => {
  expect(await viewer.call('getPost', on(await moment(author, dressed)))).toMatchObject(dressed);
  const restricted = await moment(author, { ...dressed, ageRestricted: true });
  expect(await viewer.call('getPost', on(restricted))).toMatchObject({
    isBlurred: true,
    musicTrackId: null,
    edits: null,
  });
});

test.each([
  ['edits.overlays.0.x', [{ ...sticker, x: 1.01 }]],
  ['edits.overlays.0.scale', [{ ...sticker, scale: 0 }]],
  ['edits.overlays.0.stickerId', [{ ...sticker, stickerId: 'teapot' }]],
  ['edits.overlays.0.text', [{ ...words, text: ' \0' }]],
  ['edits.overlays', Array(limits.overlays + 1).fill(sticker)],
])('%s is bounded', async (field, overlays) => {
  await expect(postUploads([], { edits: { filter: null, overlays } })).rejects.toMatchObject({
    status: 422,
    field,
  });
});

test('only a Moment has edits, and a reply is no Moment', async () => {
  await expect(post(author, dressed)).rejects.toMatchObject({ code: 'edits_not_moment' });
  const replyToId = (await post(author)).id;
  await expect(postUploads([], { replyToId })).rejects.toMatchObject({
    status: 422,
    field: 'type',
  });
});

test('a Moment is in Flow only while it is reposted, even by its author', async () => {
  const subject = await moment(author);
  expect(await feed(viewer)).toEqual([]);
  await react(author, subject, 'repost');
  expect(await feed(viewer)).toMatchObject([{ id: subject.id, repostedBy: { id: author.id } }]);
  await unreact(author, subject, 'repost');
  expect(await feed(viewer)).toEqual([]);
});

test('the player and the profile list each Moment once, the player with the liveliest first', async () => {
  const video = await upload(author, clip('3s.mp4'));
  const made = [];
  while (made.length <= limits.pageSize) made.push(await postUploads([video]));
  await react(viewer, made[3], 'like');

  const played = (await readAll(viewer, 'listMoments')).filter(
    ({ authorId }) => authorId === author.id,
  );
  expect(played[0].id).toBe(made[3].id);
  expect(idsOf(played).sort()).toEqual(idsOf(made).sort());
  expect(idsOf(await profileTab(viewer, author, 'moments'))).toEqual(idsOf(made).reverse());
});
