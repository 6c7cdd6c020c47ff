import { api, byCursor, fromRoute } from '@meanwhile/mobile/src/api/api';
import { cacheBounds } from '@meanwhile/mobile/src/api/offlineCache';
import { appearanceChosen } from '@meanwhile/mobile/src/app/preferencesSlice';
import { drafts } from '@meanwhile/mobile/src/features/chat/state/drafts';
import { greetingApi } from '@meanwhile/mobile/src/features/profile/greetingApi';
import { signOut } from '@meanwhile/mobile/src/features/session/sessionThunks';
import { expect, it, onTestFinished, vi } from 'vitest';
import { aUser, eventually, launch, signedInClient } from './client';

const { sample } = api.injectEndpoints({
  endpoints: (build) => ({
    sample: build.infiniteQuery({
      infiniteQueryOptions: byCursor,
      ...fromRoute('searchPeople', (page: { queryArg: string; pageParam: string | null }) => ({
        query: { q: page.queryArg, cursor: page.pageParam ?? undefined },
      })),
    }),
  }),
}).endpoints;

function letTimePass() {
  vi.setSystemTime(Date.now() + 60_000);
  onTestFinished(() => void vi.useRealTimers());
}

async function clientThatFinds(displayName = 'Yuna Park') {
  const client = await signedInClient();
  const relation = { isFollowing: false, followsYou: false, isCloseFriend: false };
  const items = [{ ...aUser('yuna'), ...relation, displayName }];
  const asked: string[] = [];
  client.server.answers.searchPeople = ({ query }) => {
    asked.push(query.q);
    return { items, nextCursor: `${query.cursor ?? ''}+` };
  };

  return {
    ...client,
    asked,
    search: (q: string, options = {}) =>
      client.dispatch(sample.initiate(q, { subscribe: false, ...options })),
    async relaunch(whileClosed: () => unknown = () => client.device.setOnline(false)) {
      await client.flush();
      client.quit();
      await whileClosed();
      const next = await launch(client.server, client.device);
      return { ...next, cached: (q: string) => sample.select(q)(next.state()).data?.pages };
    },
  };
}

it('opens offline with what it last read, even if the latest refetch failed', async () => {
  const { device, search, relaunch, user } = await clientThatFinds();
  await search('y');
  device.setOnline(false);
  expect((await search('y', { forceRefetch: true })).error).toEqual({ code: 'unreachable' });

  const { state, cached } = await relaunch();

  expect(state().session.user).toEqual(user);
  expect(cached('y')).toMatchObject([{ items: [{ displayName: 'Yuna Park' }] }]);
});

it('saves no token, and keeps only the phone’s preferences after sign-out', async () => {
  const { device, dispatch, flush, search } = await clientThatFinds();
  dispatch(appearanceChosen('light'));
  await search('y');
  await flush();
  expect(device.diskText()).toContain('Yuna');
  expect(device.diskText()).not.toMatch(/access-|refresh-/);

  await dispatch(signOut());

  expect(device.diskText()).not.toMatch(/yuna|maya/i);
  expect(device.diskText()).toContain('light');
});

it('shows nothing of an account whose token is gone', async () => {
  const { device, search, relaunch } = await clientThatFinds();
  await search('y');

  const { state, cached } = await relaunch(device.keystore.clear);

  expect(state().session.user).toBeNull();
  expect(cached('y')).toBeUndefined();
});

it('drops the cache when the token turns out to be someone else’s', async () => {
  const { server, search, relaunch } = await clientThatFinds();
  await search('y');

  const { state, cached } = await relaunch(() => (server.answers.getMe = () => aUser('theo')));

  await eventually(() => state().session.user?.handle).toBe('theo');
  expect(cached('y')).toBeUndefined();
});

it.each([
  ['of another version', (saved: string) => saved.replace(/(version\\":)\d+/, '$1999')],
  ['that is damaged', (saved: string) => saved.slice(0, 40)],
])('drops a cache %s and stays signed in', async (_, spoil) => {
  const { device, search, relaunch, user } = await clientThatFinds();
  const { getItem, setItem } = device.storage;
  await search('y');

  const { state, cached } = await relaunch(async () =>
    setItem('persist:cache', spoil(String(await getItem('persist:cache')))),
  );

  expect(cached('y')).toBeUndefined();
  expect(state().session.user).toEqual(user);
});

it('keeps only the latest answers', async () => {
  const { search, relaunch } = await clientThatFinds();
  await search('oldest');
  letTimePass();
  await Promise.all(Array.from({ length: cacheBounds.queries }, (_, index) => search(`${index}`)));

  const { state, cached } = await relaunch();

  expect(Object.keys(state().api.queries)).toHaveLength(cacheBounds.queries);
  expect(cached('oldest')).toBeUndefined();
});

it('keeps only as many answers as fit', async () => {
  const { search, relaunch } = await clientThatFinds('x'.repeat(cacheBounds.characters * 0.4));
  await Promise.all(['a', 'b', 'c', 'd'].map((q) => search(q)));

  expect(Object.keys((await relaunch()).state().api.queries)).toHaveLength(2);
});

it('keeps only the first pages of a list', async () => {
  const { search, relaunch } = await clientThatFinds();
  await search('y');
  for (let page = 0; page < cacheBounds.pages; page++) await search('y', { direction: 'forward' });

  expect((await relaunch()).cached('y')).toHaveLength(cacheBounds.pages);
});

it('on reconnecting, refetches what is on screen and keeps the rest', async () => {
  const { device, state, search, asked } = await clientThatFinds();
  const left = search('left', { subscribe: true });
  await left;
  left.unsubscribe();
  await search('catches up', {
    subscribe: true,
    subscriptionOptions: { refetchOnReconnect: false },
  });
  await search('shown', { subscribe: true });
  await eventually(() => state().api.subscriptions['sample("shown")']).toBeDefined();
  letTimePass();
  asked.length = 0;

  device.setOnline(false);
  device.setOnline(true);

  await eventually(() => asked).toContain('shown');
  await search('last');
  expect(asked).toEqual(['shown', 'last']);
  expect(sample.select('left')(state()).data).toBeDefined();
});

it('never trims what the person typed, and wipes it at sign-out', async () => {
  const { device, dispatch, relaunch } = await clientThatFinds();
  const text = 'unsent '.repeat(cacheBounds.characters / 4);
  dispatch(drafts.actions.changed({ conversationId: 'one', text }));

  const next = await relaunch();
  expect(next.state().drafts.one).toHaveLength(text.length);

  await next.dispatch(signOut());
  expect(device.diskText().includes('unsent')).toBe(false);
});

it('keeps a greeting only while it is shown, since its owner may withdraw it', async () => {
  const { device, dispatch, flush, search, server, state, user } = await clientThatFinds();
  const { greet } = greetingApi.endpoints;
  server.answers.greet = () => ({ text: 'Welcome to the bakery' });
  const visit = dispatch(greet.initiate(user.id));
  expect((await visit).data?.text).toBe('Welcome to the bakery');
  await search('y');
  await flush();
  expect(device.diskText()).toContain('Yuna');
  expect(device.diskText()).not.toContain('bakery');

  visit.unsubscribe();
  await expect.poll(() => greet.select(user.id)(state()).data).toBeUndefined();
});
