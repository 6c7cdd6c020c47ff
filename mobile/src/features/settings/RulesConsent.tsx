import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function RulesConsent({ onRead }: { onRead(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text variant="caption" tone="muted" align="center">
        {t('settings.rules.accept')}
      </Text>
      <Button compact variant="ghost" label={t('settings.rules.read')} onPress={onRead} />
    </Stack>
  );
}
