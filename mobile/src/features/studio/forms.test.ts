import { expect, it } from 'vitest';
import { toneForm, toneValuesOf, topicsForm, withAnotherSample } from './forms';

it('prompts for as many samples as are missing', () => {
  const { toneSamples } = toneValuesOf(['Hiya']);
  expect(toneSamples.map(({ isPrompted }) => isPrompted)).toEqual([false, true, true]);
});

it('never shows one incoming message twice', () => {
  const withoutSecond = toneValuesOf([]).toneSamples.filter(({ slot }) => slot !== 1);
  const slots = withAnotherSample(withAnotherSample(withoutSecond)).map(({ slot }) => slot);
  expect(slots).toEqual([0, 2, 1, 3]);
});

it('does not count blank samples', () => {
  expect(toneForm.parse(toneValuesOf(['a', ' ', 'b', 'c']))).toEqual({
    toneSamples: ['a', 'b', 'c'],
  });
  const { error } = toneForm.safeParse(toneValuesOf(['a', ' ', 'b']));
  expect(error?.issues[0]?.message).toBe('tone_samples_missing');
});

it.each([
  [' Money ', ['Politics', 'Money']],
  ['Politics', ['Politics']],
  ['', ['Politics']],
])('saves the typed topic "%s" with the chips', (typed, avoidTopics) => {
  expect(topicsForm.parse({ avoidTopics: ['Politics'], typed })).toEqual({ avoidTopics });
});
