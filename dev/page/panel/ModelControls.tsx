import type { ReactElement } from 'react';
import { modelModes, type ModelMode } from '../../devApi';
import { devApi, type DevServerView } from '../devServer';
import { Section } from './Section';

const labels: Record<ModelMode, string> = { ok: 'Working', slow: 'Slow', fail: 'Failing' };

export function ModelControls({ server }: { server: DevServerView }): ReactElement {
  const { status, follow } = server;
  return (
    <Section
      title="Model"
      detail={status && (status.modelName ?? 'A stand-in that answers from notes')}
    >
      <div className="row segments">
        {modelModes.map((mode) => (
          <button
            key={mode}
            aria-pressed={status?.modelMode === mode}
            onClick={() => follow(devApi.setModel(mode))}
          >
            {labels[mode]}
          </button>
        ))}
      </div>
    </Section>
  );
}
