import type { ReactElement } from 'react';
import { useReason } from '../../../api/useReason';
import { ErrorState } from '../../../components/ErrorState';
import { ChatSkeleton } from './ChatSkeleton';

interface Props {
  /** What a query's hook returns. */
  request: { error?: unknown; isFetching: boolean; refetch(): unknown };
}

/** Stands in for messages that are loading, or that could not be loaded. */
export function ChatPlaceholder({ request: { error, isFetching, refetch } }: Props): ReactElement {
  const reasonFor = useReason();
  if (!error) return <ChatSkeleton />;
  return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
}
