import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import { ERROR_MESSAGES, getErrorMessage } from '../formatting/errorMessages';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

function describeQueryError(error: Error | null): string {
  return hasErrorCode(error, 'server_unreachable')
    ? 'Can’t reach Splitwax. Check your connection.'
    : getErrorMessage(error);
}

interface QueryPlaceholderProps {
  query: UseQueryResult;
  errorTitle: string;
  errorMessage?: string;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({
  query,
  errorTitle,
  errorMessage = describeQueryError(query.error),
}: QueryPlaceholderProps) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        iconColor="warning"
        title={ERROR_MESSAGES.server_unreachable}
        message="This will load when you are back online."
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={errorTitle}
        message={errorMessage}
        onRetry={() => query.refetch()}
      />
    );
  }
  return <LoadingState />;
}
