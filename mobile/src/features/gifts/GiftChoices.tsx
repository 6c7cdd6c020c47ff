import type { GiftType } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReason } from '../../api/useReason';
import { ErrorState } from '../../components/ErrorState';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import { giftsApi } from './giftsApi';
import { GiftTile } from './GiftTile';

const SKELETONS = 9;

interface Props {
  chosenId?: string;
  onChoose(giftType: GiftType): void;
}

export function GiftChoices({ chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data, error, isFetching, refetch } = giftsApi.useListGiftTypesQuery();

  if (data) {
    return (
      <Row wrap gap="sm" role="radiogroup" aria-label={t('gifts.shop.choices')}>
        {data.items.map((giftType) => (
          <View key={giftType.id} style={styles.cell}>
            <GiftTile
              giftType={giftType}
              isChosen={giftType.id === chosenId}
              onPress={() => onChoose(giftType)}
            />
          </View>
        ))}
      </Row>
    );
  }
  if (error)
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  return (
    <Row wrap gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETONS }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={sizes.gift.skeleton} radius="row" />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexBasis: '30%', flexGrow: 1 } });
