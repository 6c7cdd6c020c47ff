import { randomUUID } from 'node:crypto';
import { Refusal } from '@meanwhile/contract';
import { refusalIn } from '@meanwhile/mobile/src/api/failure';
import { expect, it, vi } from 'vitest';
import { signedInClient } from './client';
import { failing, LineCut } from './doubles/memoryServer';

it('gets a read through on the third try', async () => {
  const { server, http } = await signedInClient();
  server.answers.countUnread = vi
    .fn(() => Promise.resolve({ conversations: 2 }))
    .mockRejectedValueOnce(new LineCut())
    .mockRejectedValueOnce(new Refusal('server_error'));

  expect(await http.call('countUnread', {})).toEqual({ conversations: 2 });
});

it.each([
  { error: new LineCut(), code: 'unreachable', tries: 3 },
  { error: new Refusal('not_found'), code: 'not_found', tries: 1 },
  { error: new Refusal('rate_limited'), code: 'rate_limited', tries: 1 },
])('gives a read up as $code after $tries tries', async ({ error, code, tries }) => {
  const { server, http } = await signedInClient();
  server.answers.countUnread = failing(error);

  await expect(http.call('countUnread', {})).rejects.toMatchObject({ failure: { code } });
  expect(server.timesCalled('countUnread')).toBe(tries);
});

it('never repeats a write', async () => {
  const { server, http } = await signedInClient();
  server.answers.updateMe = failing(new LineCut());

  await expect(http.call('updateMe', { body: {} })).rejects.toThrow('unreachable');
  expect(server.timesCalled('updateMe')).toBe(1);
});

it('passes on the reason and the field of a refusal', async () => {
  const { server, http, user } = await signedInClient();
  server.answers.updateMe = () => user;

  await expect(http.call('updateMe', { body: { handle: '!' } })).rejects.toMatchObject({
    failure: { code: 'handle_invalid', field: 'handle' },
  });
});

it('keeps the words of a refusal that it does not know, and ignores a proxy’s page', () => {
  const newer = refusalIn({ error: { code: 'too_cold', message: 'Too cold.' } });
  expect(newer.failure).toEqual({ code: 'unexpected', message: 'Too cold.' });
  expect(refusalIn('<h1>Bad gateway</h1>').failure).toEqual({ code: 'unreachable' });
});

it('delivers a search exactly as typed', async () => {
  const { server, http } = await signedInClient();
  server.answers.searchPeople = ({ query }) => ({ items: [], nextCursor: query.q });

  const q = 'Inês + co & #1 100%';
  expect((await http.call('searchPeople', { query: { q } })).nextCursor).toBe(q);
});

it('uploads with progress, refreshing a stale token on the way', async () => {
  const { server, http } = await signedInClient();
  const stored = {
    id: randomUUID(),
    url: '/media/photo',
    kind: 'image',
    name: null,
    bytes: 900,
    width: 60,
    height: 40,
    durationSec: null,
    thumbnailUrl: null,
    placeholder: null,
  };
  const upload = { file: { uri: 'a', name: 'a.png', mimeType: 'image/png' }, onProgress: vi.fn() };
  server.answers.upload = () => stored;
  server.expireAccessTokens();

  expect(await http.upload(upload)).toEqual(stored);
  expect(upload.onProgress).toHaveBeenLastCalledWith(1);
  expect(server.timesCalled('refresh')).toBe(1);

  server.answers.upload = failing(new Refusal('upload_too_large'));
  await expect(http.upload(upload)).rejects.toThrow('up to 100 MB');
});
