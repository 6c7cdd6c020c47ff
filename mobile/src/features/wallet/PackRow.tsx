import { creditPacks, type CreditPack } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { Skeleton } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import { CoinPile } from './CoinPile';

const PRICE_WIDTH = 2 * sizes.touch;

interface Props {
  pack: CreditPack;
  /** Missing while the store is being asked. */
  price?: string;
  isBuying: boolean;
  disabled: boolean;
  onBuy(): void;
}

export function PackRow({ pack, price, isBuying, disabled, onBuy }: Props): ReactElement {
  const { t } = useTranslation();
  const credits = t('wallet.credits', { count: pack.credits });
  return (
    <Card compact>
      <Row gap="md">
        <CoinPile rank={creditPacks.findIndex(({ id }) => id === pack.id)} />
        <RowSummary title={credits} />
        {price ? (
          <Button
            compact
            label={price}
            aria-label={t('wallet.buy', { credits, price })}
            loading={isBuying}
            disabled={disabled}
            onPress={onBuy}
            style={styles.price}
          />
        ) : (
          <Skeleton width={PRICE_WIDTH} height={sizes.touch} radius="pill" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ price: { minWidth: PRICE_WIDTH } });
