import { expect, it } from 'vitest';
import { i18n } from '../../i18n/i18n';
import { summarize } from './summarize';

const blank = { body: '', media: null, lat: null, lng: null, call: null };

it.each([
  ['Hello', { kind: 'text', body: 'Hello' }],
  ['Photo', { kind: 'image', media: {} }],
  ['Photo · The kiln', { kind: 'image', media: {}, body: 'The kiln' }],
  ['Voice note · 0:42', { kind: 'voice', media: { durationSec: 42 } }],
  ['File · prices.pdf', { kind: 'file', media: { name: 'prices.pdf' } }],
  ['Location · 33.8568° S, 151.2153° E', { kind: 'location', lat: -33.85678, lng: 151.2153 }],
  ['Location · 0.0000° N, 0.0000° E', { kind: 'location', lat: 0, lng: 0 }],
  ['Gift · Cake', { kind: 'gift', gift: { id: 'cake' } }],
  ['Missed video call', { kind: 'call', call: { mode: 'video', state: 'missed', durationSec: 0 } }],
])('says "%s"', (words, message) => {
  expect(summarize({ ...blank, ...message }, i18n.t)).toBe(words);
});
