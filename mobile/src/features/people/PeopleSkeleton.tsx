import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

const ROWS = 5;

/** Stands in for rows of a person and a button. */
export function PeopleSkeleton(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const avatar = sizes.avatar[isNarrow ? 'sm' : 'md'];
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm" gutter>
      {Array.from({ length: ROWS }, (_, index) => (
        <Card key={index} compact>
          <Row gap={isNarrow ? 'sm' : 'md'}>
            <Skeleton width={avatar} height={avatar} />
            <Stack grow gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="40%" />
            </Stack>
            <Skeleton width={sizes.touch * 2} height={sizes.touch} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
