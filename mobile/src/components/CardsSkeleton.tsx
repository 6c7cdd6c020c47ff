import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { sizes } from '../theme/tokens';

/** Stands in for cards that quote someone. */
export function CardsSkeleton({
  count,
  gutter,
}: {
  count: number;
  gutter?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" gutter={gutter} role="progressbar" aria-label={t('common.loading')}>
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
