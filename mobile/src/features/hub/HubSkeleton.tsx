import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';

const CARDS = 3;

export function HubSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm" gutter>
      {Array.from({ length: CARDS }, (_, place) => (
        <Card key={place} gap="md">
          <Row gap="md">
            <Skeleton width={sizes.avatar.lg} height={sizes.avatar.lg} />
            <Skeleton width="45%" />
          </Row>
          <Skeleton width="85%" />
          <Skeleton width="30%" />
        </Card>
      ))}
    </Stack>
  );
}
