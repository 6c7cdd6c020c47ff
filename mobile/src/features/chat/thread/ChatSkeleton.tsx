import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme/makeStyles';
import { sizes } from '../../../theme/tokens';

const WIDTHS = ['62%', '48%', '74%', '66%', '40%'] as const;

export function ChatSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      role="progressbar"
      aria-label={t('common.loading')}
      grow
      gap="sm"
      justify="flex-end"
      style={styles.frame}
    >
      {WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={sizes.header}
          radius="bubble"
          style={index % 2 === 1 && styles.mine}
        />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  frame: { padding: spacing.md, overflow: 'hidden' },
  mine: { alignSelf: 'flex-end' },
}));
