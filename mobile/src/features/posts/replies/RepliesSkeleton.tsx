import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { sizes } from '../../../theme/tokens';

const TEXT_WIDTHS = ['90%', '65%'] as const;

/** Turn the gutter off in a sheet, which has its own. */
export function RepliesSkeleton({ gutter = true }: { gutter?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="md" gutter={gutter}>
      {TEXT_WIDTHS.map((width) => (
        <Card key={width} gap="md">
          <Row gap="md">
            <Skeleton width={sizes.avatar.sm} height={sizes.avatar.sm} />
            <Skeleton width="40%" />
          </Row>
          <Skeleton width={width} />
          <Skeleton width="25%" />
        </Card>
      ))}
    </Stack>
  );
}
