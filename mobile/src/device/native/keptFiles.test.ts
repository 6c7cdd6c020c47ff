import { expect, test, vi } from 'vitest';
import { keptFiles } from './keptFiles';

const fs = vi.hoisted(() => ({
  dirs: { DocumentDir: '/My Files' },
  cp: vi.fn(),
  unlink: () => Promise.reject(new Error('Failed to delete')),
  exists: vi.fn(async () => false),
  ls: async () => ['database', 'kept-one.jpg'],
}));
vi.mock('react-native-blob-util', () => ({ default: { fs } }));

test('it copies by plain paths, and lists nothing but its own copies', async () => {
  const uri = await keptFiles.keep('file:///tmp/a%20vase.jpg', 'one.jpg');

  expect(fs.cp).toHaveBeenCalledWith('/tmp/a vase.jpg', '/My Files/kept-one.jpg');
  expect(await keptFiles.list()).toEqual({ 'one.jpg': uri });
});

test('removing fails only if the file is still there', async () => {
  await expect(keptFiles.remove('one.jpg')).resolves.toBeUndefined();

  fs.exists.mockResolvedValueOnce(true);
  await expect(keptFiles.remove('one.jpg')).rejects.toThrow('Failed to delete');
});
