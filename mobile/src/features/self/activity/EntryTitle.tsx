import type { AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAgo } from '../../../i18n/useAgo';

export function EntryTitle({ entry }: { entry: AgentAction }): ReactElement {
  const { t } = useTranslation();
  const ago = useAgo(entry.createdAt);
  return (
    <Stack grow>
      <Text variant="strong" numberOfLines={1}>
        {entry.person?.displayName ?? t('self.activity.visitor')}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {t(`self.activity.when.${entry.trigger}`, { ago })}
      </Text>
    </Stack>
  );
}
