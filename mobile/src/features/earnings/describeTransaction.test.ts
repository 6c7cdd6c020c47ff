import type { WalletTransaction } from '@meanwhile/contract';
import { expect, it } from 'vitest';
import { i18n } from '../../i18n/i18n';
import { describeTransaction } from './describeTransaction';

const fee: WalletTransaction = {
  id: 'line',
  kind: 'agent_fee',
  credits: -5,
  state: 'done',
  isReversal: false,
  other: { id: 'kofi', handle: 'kofi', displayName: 'Kofi', avatarUrl: null },
  itemId: null,
  targetKind: null,
  createdAt: '2027-01-08T09:00:00.000Z',
};

it.each<[Partial<WalletTransaction>, string, string | undefined, string]>([
  [{}, 'Message to Kofi’s Digital Self', undefined, '−5'],
  [{ state: 'failed' }, 'Message to Kofi’s Digital Self', 'Refunded', '−5'],
  [{ isReversal: true, credits: 5 }, 'Refund from Kofi’s Digital Self', undefined, '+5'],
  [{ kind: 'gift_sent', targetKind: 'moment' }, 'Gift to Kofi', 'For their Moment', '−5'],
  [
    { kind: 'gift_received', targetKind: 'post', credits: 70, other: null },
    'Gift from someone',
    'For your post',
    '+70',
  ],
  [{ kind: 'payout', state: 'pending', credits: -1400 }, 'Payout', 'Pending', '−1,400'],
  [{ kind: 'payout', state: 'failed', credits: -1400 }, 'Payout', 'Didn’t go through', '−1,400'],
])('puts %j into plain words', (change, title, note, amount) => {
  expect(describeTransaction({ ...fee, ...change }, i18n.t)).toEqual({ title, note, amount });
});
