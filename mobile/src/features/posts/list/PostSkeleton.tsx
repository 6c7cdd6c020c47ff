import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { sizes } from '../../../theme/tokens';

const PICTURE_HEIGHT = 200;

export function PostSkeleton({ count = 2 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Row gap="md">
            <Skeleton width={sizes.avatar.md} height={sizes.avatar.md} />
            <Stack grow gap="sm">
              <Skeleton width="45%" />
              <Skeleton width="30%" />
            </Stack>
          </Row>
          <Skeleton width="85%" />
          <Skeleton height={PICTURE_HEIGHT} radius="row" />
        </Card>
      ))}
    </Stack>
  );
}
