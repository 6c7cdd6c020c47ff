import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { canvas, fixture, pictureAt, upload, uploadPhoto } from './steps';

const app = useServer();
let maya;

beforeAll(async () => void (maya = await app.signUp()));

const setAvatar = (person, avatarUploadId) => person.call('updateMe', { body: { avatarUploadId } });

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'a %s is known by its bytes, whatever its name',
  async (format) => {
    const { url } = await upload(
      maya,
      await canvas(60, 40).toFormat(format).toBuffer(),
      'фото.html',
    );
    expect(await (await pictureAt(url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 60,
      height: 40,
    });
  },
);

test('a photo is turned upright and loses where it was taken', async () => {
  const blueOnTheLeft = await canvas(1500, 1500)
    .extend({ left: 1500, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const picture = await pictureAt((await upload(maya, blueOnTheLeft)).url);

  const { width, height, exif } = await picture.metadata();
  expect({ width, height, exif }).toEqual({ width: 1500, height: 3000, exif: undefined });
  const [red, , blue] = await picture
    .extract({ left: 1000, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red);
});

test('a photo is measured, with a thumbnail and a placeholder of the same shape', async () => {
  const photo = await upload(maya, await canvas(2000, 1000).jpeg().toBuffer());
  const tiny = await (await pictureAt(photo.placeholder)).metadata();
  const thumbnail = await (await pictureAt(photo.thumbnailUrl)).metadata();
  expect([photo, thumbnail, tiny]).toMatchObject([
    { kind: 'image', name: null, width: 2000, height: 1000, durationSec: null },
    { width: 1080, height: 540 },
    { width: 16, height: 8 },
  ]);
});

test('a HEIC photo becomes a JPEG', async () => {
  const { url } = await upload(maya, fixture('portrait.heic'));
  const picture = await (await pictureAt(url)).metadata();
  expect(picture).toMatchObject({ format: 'jpeg', width: 96, height: 128 });
});

test.each([
  ['half a HEIC', fixture('portrait.heic').subarray(0, 600)],
  ['half a JPEG', (await canvas().jpeg().toBuffer()).subarray(0, 800)],
  ['the start of a PNG', (await canvas().png().toBuffer()).subarray(0, 100)],
])('%s is refused, and nothing is stored', async (_, bytes) => {
  const before = await readdir(app.folder);
  await expect(upload(maya, bytes)).rejects.toMatchObject({
    status: 422,
    code: 'photo_unreadable',
    field: 'file',
  });
  expect(await readdir(app.folder)).toEqual(before);
});

test('an avatar is served to others, outlasts other edits, and can be removed', async () => {
  const tom = await app.signUp();
  await setAvatar(maya, (await uploadPhoto(maya)).id);
  await maya.call('updateMe', { body: { displayName: 'Maya' } });

  const { avatarUrl } = await tom.call('getProfile', { params: { id: maya.id } });
  expect(await (await pictureAt(avatarUrl)).metadata()).toMatchObject({ width: 600, height: 400 });
  expect(await setAvatar(maya, null)).toMatchObject({ avatarUrl: null });
});

test('another person’s upload looks like one that does not exist', async () => {
  const tom = await app.signUp();
  for (const id of [(await uploadPhoto(maya)).id, randomUUID()]) {
    await expect(setAvatar(tom, id)).rejects.toMatchObject({
      status: 404,
      field: 'avatarUploadId',
    });
  }
});

test('uploading needs a session', async () => {
  await expect(uploadPhoto(app)).rejects.toMatchObject({ status: 401 });
});
