import type { HubAgent } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { FilledStar } from './FilledStar';

export function RatingLine({
  agent: { ratingAvg, ratingCount: count },
}: {
  agent: HubAgent;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon icon={count ? FilledStar : Star} size="xs" tone={count ? 'warning' : 'muted'} />
      <Text variant="caption" tone="muted">
        {t('hub.rating', { count, average: ratingAvg })}
      </Text>
    </Row>
  );
}
