import type { ReactElement } from 'react';
import { StudioOverview } from '../features/studio/StudioOverview';
import { WithAgent } from '../features/studio/WithAgent';

export function AgentStudioScreen(): ReactElement {
  return <WithAgent>{(agent) => <StudioOverview agent={agent} />}</WithAgent>;
}
