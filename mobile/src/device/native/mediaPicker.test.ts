import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { describe, expect, it, vi } from 'vitest';
import { mediaPicker } from './mediaPicker';

vi.mock('react-native-image-picker', () => ({
  launchCamera: vi.fn(),
  launchImageLibrary: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('react-native-create-thumbnail', () => ({ createThumbnail: vi.fn() }));

const uri = 'file:///cache/1';

describe.each([
  ['pickPhoto', launchImageLibrary],
  ['takePhoto', launchCamera],
])('%s', (method, launch) => {
  function answer(response) {
    vi.mocked(launch).mockResolvedValueOnce(response);
    return mediaPicker[method]();
  }

  it('gives the chosen photo', async () => {
    const photo = await answer({ assets: [{ uri, fileName: 'me.png', type: 'image/png' }] });
    expect(photo).toEqual({ kind: 'image', uri, name: 'me.png', mimeType: 'image/png' });
  });

  it('fills in a missing name and type', async () => {
    const photo = await answer({ assets: [{ uri }] });
    expect(photo).toEqual({ kind: 'image', uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
  });

  it('gives null when the person cancels', async () => {
    expect(await answer({ didCancel: true })).toBeNull();
  });

  it.each([
    [{ errorCode: 'permission' }, 'permission'],
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'others', errorMessage: 'Disk full' }, 'Disk full'],
    [{ assets: [] }, 'no file'],
  ])('fails with the cause of %j', async (response, cause) => {
    await expect(answer(response)).rejects.toThrow(cause);
  });
});

it('gives photos and videos with their measures, up to the limit', async () => {
  const photo = { uri, type: 'image/png', width: 4, height: 3 };
  const video = { uri, type: 'video/quicktime', duration: 2.5, fileSize: 900 };
  vi.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [photo, video, photo] });

  expect(await mediaPicker.pickMedia({ limit: 2, kinds: ['image', 'video'] })).toMatchObject([
    { kind: 'image', width: 4, height: 3 },
    { kind: 'video', durationMs: 2500, bytes: 900 },
  ]);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'mixed', selectionLimit: 2 }),
  );
});

it.each(['/cache/1', uri])('gives the poster at %s as a URI', async (path) => {
  vi.mocked(createThumbnail).mockResolvedValueOnce({ path });
  expect(await mediaPicker.posterOf({ uri: 'file:///clip.mp4' })).toMatchObject({ uri });
});

it.each([
  ['ios', '/my clips/1.mp4'],
  ['android', 'file:///my%20clips/1.mp4'],
])('names the video as the thumbnail library reads it on %s', async (system, url) => {
  Platform.OS = system;
  vi.mocked(createThumbnail).mockResolvedValueOnce({ path: uri });
  await mediaPicker.posterOf({ uri: 'file:///my%20clips/1.mp4' });
  expect(createThumbnail).toHaveBeenLastCalledWith(expect.objectContaining({ url }));
});

it.each([
  ['android', { width: 1920, height: 1080, duration: 7 }, [1920, 1080, 7000]],
  ['android', { width: 0, height: 0, duration: 0 }, [undefined, undefined, undefined]],
  ['ios', { width: 1920, height: 1080, duration: 7 }, [undefined, undefined, 7000]],
])('on %s keeps only the true measures of %j', async (system, measures, expected) => {
  Platform.OS = system;
  const assets = [{ uri, type: 'video/mp4', ...measures }];
  vi.mocked(launchImageLibrary).mockResolvedValueOnce({ assets });
  const [video] = await mediaPicker.pickMedia({ limit: 1, kinds: ['video'] });
  expect([video.width, video.height, video.durationMs]).toEqual(expected);
});

it.each([
  [{ width: 640, height: 480 }, 1280, 960],
  [{}, 720, 1280],
])('asks for a poster in the shape of %j', async (measures, maxWidth, maxHeight) => {
  vi.mocked(createThumbnail).mockResolvedValueOnce({ path: uri });
  await mediaPicker.posterOf({ uri, ...measures });
  expect(createThumbnail.mock.lastCall[0]).toMatchObject({ maxWidth, maxHeight });
});
