import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { useTakeover } from '../useTakeover';

export function TakeoverBar({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handBack, isPending } = useTakeover(threadId);
  return (
    <Card selected style={styles.bar}>
      <Stack grow role="status">
        <Text variant="label">{t('chat.takeover.title')}</Text>
        <Text variant="caption" tone="muted">
          {t('chat.takeover.explanation')}
        </Text>
      </Stack>
      <Button compact label={t('chat.takeover.handBack')} loading={isPending} onPress={handBack} />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));
