import BlobUtil from 'react-native-blob-util';
import { expect, it, vi } from 'vitest';
import { uploader } from './uploader';

vi.mock('react-native-blob-util', () => ({
  default: { fetch: vi.fn(), wrap: (path) => `wrapped:${path}` },
}));

const url = 'https://meanwhile.invalid/uploads';
const file = { uri: 'file:///cache/In%C3%AAs%201.jpg', name: 'Inês 1.jpg', mimeType: 'image/jpeg' };

function startUpload(overrides = {}) {
  const native = {};
  const task = new Promise((resolve, reject) => {
    native.answer = (status, body) => resolve({ info: () => ({ status }), text: () => body });
    native.fail = reject;
  });
  task.cancel = vi.fn(() => native.fail(new Error('canceled')));
  task.uploadProgress = (report) => {
    native.report = report;
    return task;
  };
  const { mock } = vi.mocked(BlobUtil.fetch).mockReset().mockReturnValue(task);

  const onProgress = vi.fn();
  const headers = { Authorization: 'Bearer token' };
  const result = uploader.upload({ url, headers, file, onProgress, ...overrides });
  return { native, task, onProgress, result, part: mock.lastCall?.[3][0] };
}

it('posts the file from its decoded path, with the headers', () => {
  startUpload();
  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    url,
    { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
    [{ name: 'file', filename: file.name, type: 'image/jpeg', data: 'wrapped:/cache/Inês 1.jpg' }],
  );
});

it('leaves a content address encoded', () => {
  const { part } = startUpload({ file: { ...file, uri: 'content://media/image%3A7' } });
  expect(part.data).toBe('wrapped:content://media/image%3A7');
});

it('keeps a file name inside its header', () => {
  const { part } = startUpload({ file: { ...file, name: 'a"b\r\nc\\' } });
  expect(part.filename).toBe('a_b__c_');
});

it.each([201, 401, 413])('resolves with a %i answer', async (status) => {
  const { native, result } = startUpload();
  native.answer(status, '{}');
  expect(await result).toEqual({ status, body: '{}' });
});

it('reports progress as a fraction, once the total is known', () => {
  const { native, onProgress } = startUpload();
  native.report(10, -1);
  native.report(50, 200);
  native.report(210, 200);
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

it('fails when the connection does', async () => {
  const { native, result } = startUpload();
  native.fail(new Error('connection lost'));
  await expect(result).rejects.toThrow('connection lost');
});

it('cancels the request when aborted', async () => {
  const controller = new AbortController();
  const { result } = startUpload({ signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
});

it('sends nothing when already aborted', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() }).result).rejects.toThrow('cancelled');
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

it('ignores an abort that comes after the answer', async () => {
  const controller = new AbortController();
  const { native, task, result } = startUpload({ signal: controller.signal });
  native.answer(201, '{}');
  await result;
  controller.abort();
  expect(task.cancel).not.toHaveBeenCalled();
});
