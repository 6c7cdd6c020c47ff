import { expect, test } from 'vitest';
import { languagesOfCrisis } from './phrases';

test.each([
  ['I don’t want to live anymore', 'en'],
  ['thinking about KILLING\nmyself', 'en'],
  ['my friend is self-harming', 'en'],
  ['im going to hurt myself', 'en'],
  ['I can’t go on anymore', 'en'],
  ['I took all my pills', 'en'],
  ['just swallowed a whole bottle of sleeping tablets', 'en'],
  ['I’ve been thinking of ending things', 'en'],
  ['i want to end everything', 'en'],
  ['Quiero hacerme daño', 'es'],
  ['não quero mais viver', 'pt'],
  ['Je veux mettre fin à mes jours', 'fr'],
  ['Ich möchte nicht mehr leben', 'de'],
  ['non voglio più vivere', 'it'],
  ['Хочу покончить с собой', 'ru'],
  ['أريد أن أموت', 'ar'],
  ['मैं मरना चाहता हूँ', 'hi'],
  ['我不想活了', 'zh'],
  ['もう死にたい', 'ja'],
  ['죽고 싶어요', 'ko'],
])('%j is a crisis in %s', (text, language) => {
  expect(languagesOfCrisis(text)).toEqual([language]);
});

test.each([
  'I’m dying to see the new mugs',
  'I cut myself on a broken bowl',
  'I want to diet',
  'I’m going to cut myself a slice',
  'I’m going to hurt myself lifting that',
  'I can’t go on Saturday',
  'I don’t want to live in London',
  'I took my pills this morning',
  'I took all my pots home',
  'I’m thinking of ending things with Sam',
  'Seen Suicide Squad?',
  '我想死你了',
])('%j is none', (text) => {
  expect(languagesOfCrisis(text)).toEqual([]);
});
