import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();

test('suggestions put followers, then shared follows, then popular people first', async () => {
  const people = {};
  for (const handle of ['viewer', 'friend', 'fan', 'shared', 'star', 'quiet', 'blocker'])
    people[handle] = await app.signUp({ handle });
  const birthDate = `${app.clock.now().getFullYear() - 15}-01-01`;
  people['teen'] = await app.signUp({ handle: 'teen', birthDate });
  const act = (from, route, to) => people[from].call(route, { params: { id: people[to].id } });
  const suggestedTo = async (handle) =>
    (await people[handle].call('suggestPeople')).items.map((item) => [
      item.handle,
      item.sharedFollows,
    ]);

  expect(await suggestedTo('viewer')).toHaveLength(6);

  const follows = {
    viewer: ['friend'],
    friend: ['shared', 'teen'],
    fan: ['viewer', 'star'],
    teen: ['star'],
  };
  for (const [from, others] of Object.entries(follows))
    for (const to of others) await act(from, 'follow', to);
  await act('blocker', 'block', 'viewer');

  expect(await suggestedTo('viewer')).toEqual([
    ['fan', 0],
    ['shared', 1],
    ['star', 0],
    ['quiet', 0],
  ]);
  expect(await suggestedTo('star')).toContainEqual(['teen', 0]);
});
