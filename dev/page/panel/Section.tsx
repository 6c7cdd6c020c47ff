import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: Props): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        {detail && <span title={detail}>{detail}</span>}
      </header>
      {children}
    </section>
  );
}
