import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { sizes } from '../../../theme/tokens';

export function ActivitySkeleton({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, place) => (
        <Card key={place} gap="md">
          <Row gap="md">
            <Skeleton width={sizes.avatar.sm} height={sizes.avatar.sm} />
            <Skeleton width="40%" />
          </Row>
          <Skeleton width="75%" />
          <Skeleton height={sizes.field} radius="row" />
        </Card>
      ))}
    </Stack>
  );
}
