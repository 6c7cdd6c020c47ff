import type { CreditPack } from '@meanwhile/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { Notice } from '../../components/Notice';
import { finishPurchases, type PurchaseOutcome } from './purchases';

const looks = {
  credited: { tone: 'info', icon: CircleCheck },
  cancelled: { tone: 'info' },
  pending: { tone: 'warning', icon: Hourglass },
  unconfirmed: { tone: 'warning', icon: Hourglass },
  refused: { tone: 'danger' },
  rejected: { tone: 'danger' },
  storeUnreachable: { tone: 'danger' },
} as const;

interface Props {
  pack: CreditPack;
  outcome: PurchaseOutcome;
}

export function OutcomeNotice({ pack, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [isChecking, startCheck] = useTransition();
  const reason = outcome.state === 'rejected' ? reasonFor(outcome.failure) : '';
  const check = {
    label: t(isChecking ? 'wallet.checking' : 'wallet.check'),
    onPress: (): void => startCheck(() => dispatch(finishPurchases())),
  };
  return (
    <Notice
      {...looks[outcome.state]}
      message={t(`wallet.outcomes.${outcome.state}`, { amount: pack.credits, reason })}
      action={outcome.state === 'unconfirmed' ? check : undefined}
    />
  );
}
