import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';

/** Stands in for rows of people or conversations. */
export function PeopleSkeleton({ rows = 5 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm" gutter>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} compact>
          <Row gap="md">
            <Skeleton width={sizes.avatar.lg} height={sizes.avatar.lg} />
            <Stack grow gap="sm">
              <Skeleton width="45%" />
              <Skeleton width="75%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
