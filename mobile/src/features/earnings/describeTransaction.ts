import type { WalletTransaction } from '@meanwhile/contract';
import type { TFunction } from 'i18next';

function noteOn(line: WalletTransaction, t: TFunction): string | undefined {
  const { kind, state, targetKind } = line;
  if (state === 'pending') return t('earnings.notes.pending');
  if (state === 'failed') return t(`earnings.notes.${kind === 'payout' ? 'failed' : 'refunded'}`);
  if (!targetKind) return undefined;
  return t(`earnings.notes.${kind === 'gift_sent' ? 'their' : 'your'}`, {
    target: t(`earnings.targets.${targetKind}`),
  });
}

export function describeTransaction(
  line: WalletTransaction,
  t: TFunction,
): { title: string; note?: string; amount: string } {
  const name = line.other?.displayName ?? t('earnings.someone');
  return {
    title: t(`earnings.${line.isReversal ? 'reversals' : 'kinds'}.${line.kind}`, { name }),
    note: noteOn(line, t),
    amount: t(line.credits < 0 ? 'earnings.out' : 'earnings.in', {
      amount: Math.abs(line.credits),
    }),
  };
}
