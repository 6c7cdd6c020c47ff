import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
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

/** Shows outside the store, which `ErrorState` needs. */
function Crash({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t('failures.crashTitle')}
        message={t('failures.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
