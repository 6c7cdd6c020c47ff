import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { sizes } from '../../theme/tokens';
import { requestCode } from './onboardingThunks';

/** Long enough for the first code to arrive before a second one replaces it. */
const WAIT_MS = 20_000;

interface Props {
  address: string;
  onSent(): void;
  onFailed(error: unknown): void;
}

export function ResendButton({ address, onSent, onFailed }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [isSending, startSending] = useTransition();
  // A clock that is set back must not lengthen the wait.
  const seconds = Math.round((WAIT_MS - Math.abs(now - sentAt)) / 1000);

  async function resend(): Promise<void> {
    await dispatch(requestCode(address));
    setSentAt(now);
    toast.show(t('onboarding.code.resent'));
    onSent();
  }

  return seconds > 0 ? (
    <Stack justify="center" style={{ minHeight: sizes.touch }}>
      <Text variant="small" tone="muted" align="center">
        {t('onboarding.code.resendIn', { seconds })}
      </Text>
    </Stack>
  ) : (
    <Button
      label={t('onboarding.code.resend')}
      variant="ghost"
      compact
      loading={isSending}
      onPress={() => startSending(() => resend().catch(onFailed))}
    />
  );
}
