import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlowingMark } from '../components/GlowingMark';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Stack grow justify="center" role="progressbar" aria-label={t('common.loading')}>
        <GlowingMark />
      </Stack>
    </Screen>
  );
}
