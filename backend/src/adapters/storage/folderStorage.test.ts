import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';
import { folderStorage } from './folderStorage';

let folder, storage;

beforeEach(async () => {
  const parent = await mkdtemp(path.join(tmpdir(), 'meanwhile-test-'));
  folder = path.join(parent, 'media');
  storage = folderStorage(folder);
  return () => rm(parent, { recursive: true });
});

test('writes, measures, reads and removes a file', async () => {
  await storage.write('a.txt', Readable.from('0123456789'));
  expect(await storage.size('a.txt')).toBe(10);
  expect(await text(await storage.read('a.txt'))).toBe('0123456789');
  expect(await text(await storage.read('a.txt', { start: 2, end: 4 }))).toBe('234');

  await storage.remove('a.txt');
  await storage.remove('a.txt');
  expect(await storage.size('a.txt')).toBeUndefined();
  await expect(storage.read('a.txt')).rejects.toThrow('ENOENT');
});

test('a write that breaks off leaves what was there', async () => {
  async function* breakOff() {
    yield 'half';
    throw new Error('Connection lost');
  }
  await storage.write('a.txt', Readable.from('whole'));
  await expect(storage.write('a.txt', Readable.from(breakOff()))).rejects.toThrow(
    'Connection lost',
  );

  expect(await text(await storage.read('a.txt'))).toBe('whole');
  expect(await readdir(folder)).toEqual(['a.txt']);
});

test.each(['../a.txt', '..', 'a/b.txt', ''])('%j is not a key', async (key) => {
  await expect(storage.write(key, Readable.from('x'))).rejects.toThrow('Not a storage key');
  await expect(storage.read(key)).rejects.toThrow('Not a storage key');
});
