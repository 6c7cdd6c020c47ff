import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { describe, expect, it, vi } from 'vitest';
import { mediaPicker } from './mediaPicker';

vi.mock('react-native-image-picker', () => ({
  launchCamera: vi.fn(),
  launchImageLibrary: vi.fn(),
}));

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
    expect(photo).toEqual({ uri, name: 'me.png', mimeType: 'image/png' });
  });

  it('fills in a missing name and type', async () => {
    const photo = await answer({ assets: [{ uri }] });
    expect(photo).toEqual({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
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
