import type { ReactElement } from 'react';
import { SetupWizard } from '../features/studio/setup/SetupWizard';
import { WithAgent } from '../features/studio/WithAgent';

export function AgentSetupScreen(): ReactElement {
  return <WithAgent>{(agent) => <SetupWizard agent={agent} />}</WithAgent>;
}
