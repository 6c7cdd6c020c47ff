import type { CreditPack } from '@meanwhile/contract';
import { useState } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { buyPack, type PurchaseOutcome } from './purchases';
import { useOnPurchaseRecovered } from './useOnPurchaseRecovered';

interface Attempt {
  pack: CreditPack;
  /** Missing while the purchase is under way. */
  outcome?: PurchaseOutcome;
}

export function usePurchase(onPurchased?: () => void): {
  attempt?: Attempt;
  buy(pack: CreditPack): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<Attempt>();
  useOnPurchaseRecovered(() => setAttempt((last) => (last?.outcome ? undefined : last)));

  return {
    attempt,
    async buy(pack) {
      setAttempt({ pack });
      const outcome = await dispatch(buyPack(pack));
      setAttempt({ pack, outcome });
      if (outcome.state === 'credited') onPurchased?.();
    },
  };
}
