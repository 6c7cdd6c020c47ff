import type { ReactElement } from 'react';
import { SetupWizard } from '../features/studio/setup/SetupWizard';
import { StepSkeleton } from '../features/studio/setup/StepSkeleton';
import { WithAgent } from '../features/studio/WithAgent';

export function AgentSetupScreen(): ReactElement {
  return (
    <WithAgent skeleton={<StepSkeleton />}>{(agent) => <SetupWizard agent={agent} />}</WithAgent>
  );
}
