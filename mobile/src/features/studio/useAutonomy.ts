import type { Agent } from '@meanwhile/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { useToast } from '../../components/useToast';
import { useUpdateMyAgentMutation } from '../self/agentApi';
import { useStillRunning } from '../self/useStillRunning';

type Settings = Pick<Agent, 'autoDm' | 'answers' | 'autoComment' | 'greeter' | 'openToChat'>;

export interface Autonomy {
  settings: Settings;
  isSaving: boolean;
  change(changes: Partial<Settings>): void;
}

/** Shows each change at once and saves them in turn, so the last one asked for is what stays. */
export function useAutonomy(agent: Agent): Autonomy {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const stillRunning = useStillRunning();
  const [update] = useUpdateMyAgentMutation();
  const [unsaved, setUnsaved] = useState<Partial<Settings>[]>([]);
  const queue = useRef(Promise.resolve());

  async function save(changes: Partial<Settings>): Promise<void> {
    const { error } = await update(changes);
    setUnsaved((waiting) => waiting.slice(1));
    if (!error) return;
    const wasToStop = agent.state === 'active' && changes.autoDm === false;
    toast.error(
      wasToStop
        ? stillRunning(error)(t)
        : t('studio.autonomy.notSaved', { reason: reasonFor(error) }),
    );
  }

  return {
    settings: Object.assign({}, agent, ...unsaved),
    isSaving: unsaved.length > 0,
    change(changes) {
      setUnsaved((waiting) => [...waiting, changes]);
      queue.current = queue.current.then(() => save(changes));
    },
  };
}
