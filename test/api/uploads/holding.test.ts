import { randomUUID } from 'node:crypto';
import { day } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import {
  attachUploads,
  findOwnUploads,
  releaseUploads,
} from '@meanwhile/backend/src/features/uploads/service';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { fixture, upload, uploadPhoto } from './steps';

const app = useServer();
let maya;

beforeEach(async () => void (maya = await app.signUp()));

const served = (...urls) =>
  Promise.all(urls.map(async (url) => (await fetch(url, { method: 'HEAD' })).ok));
const attach = ({ id }, holderId) =>
  app.ctx.db.transaction((tx) => attachUploads(tx, maya.id, [id], holderId));

async function release(holderId) {
  await app.ctx.db.transaction((tx) => releaseUploads(app.ctx, tx, holderId));
  await app.settle();
}

test('a video outlasts its poster’s upload, and goes with its last holder', async () => {
  const poster = await uploadPhoto(maya);
  const video = await upload(maya, fixture('located.mp4'), 'clip.mp4', { posterId: poster.id });
  expect(video.placeholder).toBe(poster.placeholder);
  const [message, post] = [randomUUID(), randomUUID()];
  await Promise.all([message, message, post].map((holderId) => attach(video, holderId)));

  await release(message);
  await app.advance(day);
  expect(await served(poster.url, poster.thumbnailUrl)).toEqual([false, false]);
  expect(await served(video.url, video.thumbnailUrl)).toEqual([true, true]);

  await release(post);
  expect(await served(video.url, video.thumbnailUrl)).toEqual([false, false]);
});

test('a replaced avatar goes at once, and one that is set twice stays', async () => {
  const [old, current] = [await uploadPhoto(maya), await uploadPhoto(maya)];
  for (const { id } of [old, current, current]) {
    await maya.call('updateMe', { body: { avatarUploadId: id } });
  }
  await app.settle();
  expect(await served(old.url, old.thumbnailUrl)).toEqual([false, false]);
  await app.advance(day);
  expect(await served(current.thumbnailUrl)).toEqual([true]);
});

test('the sweep spares an upload that is being attached just then', async () => {
  const photo = await uploadPhoto(maya);
  const waitingForLocks = () =>
    app.ctx.db.rows(sql`
      SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  await app.ctx.db.transaction(async (tx) => {
    await attachUploads(tx, maya.id, [photo.id], randomUUID());
    app.clock.set(app.clock.in(day));
    await expect.poll(waitingForLocks).toHaveLength(1);
  });
  await app.settle();
  expect(await served(photo.url)).toEqual([true]);
});

test('a batch finds each person’s own uploads, in the order asked', async () => {
  const tom = await app.signUp();
  const [hers, his] = [await upload(maya, 'Mugs', 'a.txt'), await upload(tom, 'Jugs', 'b.txt')];
  const wanted = [
    [tom, his],
    [tom, hers],
    [maya, hers],
  ].map(([owner, { id }]) => ({ ownerId: owner.id, uploadId: id }));
  const found = await findOwnUploads(app.ctx.db, wanted);
  expect(found.map((media) => media?.name)).toEqual(['b.txt', undefined, 'a.txt']);
});
