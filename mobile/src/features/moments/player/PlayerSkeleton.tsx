import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { sizes, spacing } from '../../../theme/tokens';

const RAIL_ACTIONS = 6;

export function PlayerSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      role="progressbar"
      aria-label={t('common.loading')}
      grow
      gutter
      gap="md"
      align="flex-end"
      style={{ paddingBottom: spacing.lg }}
    >
      <Stack grow gap="md">
        <Skeleton width="45%" />
        <Skeleton width="85%" />
        <Skeleton width="30%" />
      </Stack>
      <Stack gap="md">
        <Skeleton width={sizes.touch} height={sizes.touch} />
        <Skeleton width={sizes.touch} height={sizes.touch * RAIL_ACTIONS} />
      </Stack>
    </Row>
  );
}
