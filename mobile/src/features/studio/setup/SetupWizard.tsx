import type { Agent } from '@meanwhile/contract';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AutonomyStep } from './AutonomyStep';
import { KnowledgeStep } from './KnowledgeStep';
import { NameStep } from './NameStep';
import { selectSetupStep, setupProgressed } from './setupSlice';
import { steps } from './steps';
import { ToneStep } from './ToneStep';

const views = { name: NameStep, tone: ToneStep, knowledge: KnowledgeStep, autonomy: AutonomyStep };

export function SetupWizard({ agent }: { agent: Agent }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const step = useAppSelector(selectSetupStep) ?? (agent.toneSamples.length ? 'knowledge' : 'name');
  const previous = steps[steps.indexOf(step) - 1];
  const next = steps[steps.indexOf(step) + 1];
  const StepView = views[step];

  // Every way of going back, the phone's own included, goes back one step.
  usePreventRemove(previous !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP')
      dispatch(setupProgressed({ step: previous }));
    else navigation.dispatch(action);
  });

  function goOn(): void {
    if (next) dispatch(setupProgressed({ step: next }));
    else navigation.popTo('Tabs', { screen: 'Flow' });
  }

  return <StepView agent={agent} onDone={goOn} />;
}
