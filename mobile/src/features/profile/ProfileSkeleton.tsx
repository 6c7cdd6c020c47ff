import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';

export function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
      <Card gap="lg">
        <Skeleton height={sizes.cover} radius="row" />
        <Row gap="lg">
          <Skeleton width={sizes.avatar.xl} height={sizes.avatar.xl} />
          <Stack grow gap="md">
            <Skeleton width="70%" />
            <Skeleton width="40%" />
          </Stack>
        </Row>
        <Skeleton height={sizes.header} radius="row" />
        <Skeleton height={sizes.touch} />
      </Card>
      <Skeleton height={sizes.conversationRow} radius="card" />
    </Stack>
  );
}
