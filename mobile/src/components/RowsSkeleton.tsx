import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

interface Props {
  rows?: number;
  /** Turn it off in a sheet, which has its own. */
  gutter?: boolean;
}

/** Stands in for rows of people or conversations. */
export function RowsSkeleton({ rows = 5, gutter = true }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm" gutter={gutter}>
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
