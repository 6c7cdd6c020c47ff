import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

interface State {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crash onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function Crash({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('failures.crashTitle')}
        reason={t('failures.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
