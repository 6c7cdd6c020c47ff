import { creditPacks } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { useIsOnline } from '../../api/useIsOnline';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { OutcomeNotice } from './OutcomeNotice';
import { PackRow } from './PackRow';
import { usePurchase } from './usePurchase';
import { useGetStorePricesQuery } from './walletApi';

interface Props {
  /** Called once the credits are in the wallet. */
  onPurchased?(): void;
}

/** The packs on sale, and what became of the last purchase. It leaves scrolling to its parent. */
export function CreditPacks({ onPurchased }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: prices, isError, refetch } = useGetStorePricesQuery();
  const { attempt, buy } = usePurchase(onPurchased);
  const buyingId = attempt?.outcome ? undefined : attempt?.pack.id;
  const packs = creditPacks.filter(({ id }) => (prices ? prices[id] : !isError));

  if (prices && !packs.length) return <Notice message={t('wallet.notAvailable')} />;

  return (
    <Stack gap="sm">
      <OfflineNotice message={t('wallet.offline')} />
      {isError && isOnline && (
        <Notice
          tone="danger"
          message={t('wallet.noPrices')}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
        />
      )}
      {attempt?.outcome && <OutcomeNotice pack={attempt.pack} outcome={attempt.outcome} />}
      {packs.map((pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          price={prices?.[pack.id]}
          isBuying={pack.id === buyingId}
          disabled={!isOnline || buyingId !== undefined}
          onBuy={() => void buy(pack)}
        />
      ))}
    </Stack>
  );
}
