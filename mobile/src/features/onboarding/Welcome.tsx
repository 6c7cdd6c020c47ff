import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlowingMark } from '../../components/GlowingMark';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <GlowingMark />
      <Stack gap="xs" gutter>
        <Text role="heading" variant="title" align="center">
          {t('common.appName')}
        </Text>
        <Text tone="muted" align="center">
          {t('onboarding.tagline')}
        </Text>
      </Stack>
    </Stack>
  );
}
