import type { Agent } from '@meanwhile/contract';

export const steps = ['name', 'tone', 'knowledge', 'autonomy'] as const;
export type Step = (typeof steps)[number];

export interface StepProps {
  agent: Agent;
  onDone(): void;
}
