import type { ReactElement, ReactNode } from 'react';
import type { DevServerView } from '../devServer';
import { ClockControls } from './ClockControls';
import { CodeInbox } from './CodeInbox';
import { ModelControls } from './ModelControls';
import './panel.css';

interface Props {
  server: DevServerView;
  hasOnePhone: boolean;
  children: ReactNode;
}

export function Panel({ server, hasOnePhone, children }: Props): ReactElement {
  return (
    <aside className="panel" aria-label="Dev panel">
      <h1>
        <img src="/mark.svg" alt="" /> Meanwhile <small>Dev panel</small>
      </h1>
      {server.isDown ? (
        <p className="hint warning" role="alert">
          The server is not answering. Is npm run dev running?
        </p>
      ) : (
        <p className="hint">
          {hasOnePhone ? 'Ask Kofi about bread' : 'As Theo, message Maya'}, then skip 2 minutes.
        </p>
      )}
      <ClockControls server={server} />
      <ModelControls server={server} />
      {children}
      <CodeInbox codes={server.codes} />
    </aside>
  );
}
