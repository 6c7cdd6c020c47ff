import { earnedPercent, limits } from '@meanwhile/contract';
import Coins from 'lucide-react-native/icons/coins';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { type ListingControl, typedPrice } from './forms';

export function PriceEditor({ control }: { control: ListingControl }): ReactElement {
  const { t } = useTranslation();
  const { data: price } = typedPrice.safeParse(
    useWatch({ control, name: 'pricePerMessageCredits' }),
  );
  return (
    <>
      <FormField
        control={control}
        name="pricePerMessageCredits"
        icon={Coins}
        inputMode="numeric"
        label={t('studio.listing.price')}
        hint={t('studio.listing.priceHint', { most: limits.agentPrice })}
      />
      {price !== undefined && (
        <Card selected={price > 0} aria-live="polite">
          <Row>
            <RowSummary
              icon={TrendingUp}
              tone="accent"
              title={t('studio.listing.earns', { count: (price * earnedPercent) / 100 })}
              subtitle={t(price ? 'studio.listing.share' : 'studio.listing.shareIfPaid', {
                percent: earnedPercent,
              })}
            />
          </Row>
        </Card>
      )}
    </>
  );
}
