import { expect, it } from 'vitest';
import { serverEvent } from '../../../api/serverEvents';
import { translate, translations } from './translations';

const asked = translate.pending('request', 'm1');
const answered = translate.fulfilled('Good morning', 'request', 'm1');
const deleted = serverEvent('message:deleted')({ conversationId: 'c1', messageId: 'm1' });
const after = (...actions) => actions.reduce(translations.reducer, {}).m1;

it('keeps a translation while the original is shown', () => {
  const held = after(asked, answered, translations.actions.toggled('m1'));
  expect(held).toEqual({ status: 'hidden', text: 'Good morning' });
});

it('drops a translation with its message, even one that arrives later', () => {
  expect(after(asked, answered, deleted)).toBeUndefined();
  expect(after(asked, deleted, answered)).toBeUndefined();
});
