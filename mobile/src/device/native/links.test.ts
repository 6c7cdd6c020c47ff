import { Linking } from 'react-native';
import { expect, it, vi } from 'vitest';
import { links } from './links';

vi.mock('react-native', () => ({ Linking: { getInitialURL: vi.fn(), addEventListener: vi.fn() } }));

it.each([
  ['meanwhile://first', ['meanwhile://first', 'meanwhile://later']],
  [null, ['meanwhile://later']],
])('after a launch by %s, reports each link until it is told to stop', async (launch, expected) => {
  const heard = [];
  const remove = vi.fn();
  Linking.getInitialURL.mockResolvedValue(launch);
  Linking.addEventListener.mockReturnValue({ remove });

  const unsubscribe = links.subscribe((url) => heard.push(url));
  await Linking.getInitialURL();
  Linking.addEventListener.mock.lastCall[1]({ url: 'meanwhile://later' });
  unsubscribe();

  expect(heard).toEqual(expected);
  expect(remove).toHaveBeenCalledOnce();
});
