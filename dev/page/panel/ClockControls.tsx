import { day, hour, minute } from '@meanwhile/backend/src/adapters/clock';
import type { ReactElement } from 'react';
import { devApi, type DevServerView } from '../devServer';
import { Section } from './Section';

function describeLead(leadMs: number): string {
  const counts = { d: leadMs / day, h: (leadMs % day) / hour, min: (leadMs % hour) / minute };
  const parts = Object.entries(counts)
    .filter(([, count]) => count >= 1)
    .map(([unit, count]) => `${Math.floor(count)} ${unit}`);
  return parts.length > 0 ? `${parts.join(' ')} ahead` : 'Real time';
}

export function ClockControls({ server }: { server: DevServerView }): ReactElement {
  const { status, follow } = server;
  return (
    <Section title="Clock" detail={status && describeLead(status.leadMs)}>
      <div className="row">
        <button className="primary" onClick={() => follow(devApi.skip(2 * minute))}>
          Skip 2 minutes
        </button>
        <button onClick={() => follow(devApi.skip(25 * hour))}>Skip 25 hours</button>
      </div>
    </Section>
  );
}
