import type { ReactElement } from 'react';
import type { SentCode } from '../../devApi';
import { Section } from './Section';

const shownCodes = 3;

export function CodeInbox({ codes }: { codes: SentCode[] }): ReactElement {
  return (
    <Section title="Code inbox" detail="Mail and SMS">
      <ol className="codes" aria-live="polite">
        {codes.length === 0 && <li>Sign in with any address. Its code lands here.</li>}
        {codes.slice(0, shownCodes).map(({ to, code }) => (
          <li key={to + code}>
            <span>{to}</span> <code>{code}</code>
          </li>
        ))}
      </ol>
    </Section>
  );
}
