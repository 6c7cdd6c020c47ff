import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { useToast } from '../../../components/useToast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useUpdateMyAgentMutation } from '../../self/agentApi';
import { AutonomyEditor } from '../AutonomyEditor';
import { TopicsRow } from '../TopicsRow';
import { useAutonomy } from '../useAutonomy';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

export function AutonomyStep({ agent, onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const reasonFor = useReason();
  const autonomy = useAutonomy(agent);
  const [update, { isLoading, error }] = useUpdateMyAgentMutation();

  async function activate(): Promise<void> {
    const outcome = await update({ state: 'active' });
    if (outcome.error) return;
    toast.show(t('studio.setup.activated', { name: agent.name }));
    onDone();
  }

  return (
    <StepScreen
      step="autonomy"
      action={{
        label: t('studio.setup.activate'),
        loading: isLoading || autonomy.isSaving,
        onPress: activate,
      }}
      otherAction={{
        label: t('rehearsal.tryFirst'),
        onPress: () => navigation.navigate('Rehearsal'),
      }}
      failure={error && reasonFor(error)}
    >
      <AutonomyEditor autonomy={autonomy} />
      <TopicsRow topics={agent.avoidTopics} />
    </StepScreen>
  );
}
