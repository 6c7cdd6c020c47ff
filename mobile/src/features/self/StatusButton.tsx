import type { Agent } from '@meanwhile/contract';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { Button } from '../../components/Button';
import { useToast } from '../../components/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { useUpdateMyAgentMutation } from './agentApi';
import { useStillRunning } from './useStillRunning';

/** Pause, Resume or Set up. It changes only once the server has confirmed. */
export function StatusButton({ state }: Pick<Agent, 'state'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const reasonFor = useReason();
  const stillRunning = useStillRunning();
  const [update, { isLoading }] = useUpdateMyAgentMutation();
  const isNarrow = useIsNarrow();
  const isActive = state === 'active';
  const icon = isActive ? Pause : Play;

  async function toggle(): Promise<void> {
    const { error } = await update({ state: isActive ? 'paused' : 'active' });
    if (!error) return;
    toast.error(
      isActive ? stillRunning(error)(t) : t('self.status.notResumed', { reason: reasonFor(error) }),
    );
  }

  if (state === 'suspended') return null;
  if (state === 'draft') {
    return (
      <Button
        compact
        label={t('self.status.setUp')}
        onPress={() => navigation.navigate('AgentSetup')}
      />
    );
  }
  return (
    <Button
      compact
      label={t(isActive ? 'self.status.pause' : 'self.status.resume')}
      icon={isNarrow ? undefined : icon}
      variant={isActive ? 'secondary' : 'primary'}
      loading={isLoading}
      onPress={toggle}
    />
  );
}
