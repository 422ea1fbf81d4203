import type { UseQueryResult } from '@tanstack/react-query';
import styled from 'styled-components/native';
import { getErrorMessage } from '../formatting/errorMessages';
import { Fill } from '../theme/layout';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

const Center = styled(Fill)`
  justify-content: center;
`;

interface QueryPlaceholderProps {
  query: UseQueryResult;
  errorTitle: string;
  errorMessage?: string;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({
  query,
  errorTitle,
  errorMessage = getErrorMessage(query.error),
}: QueryPlaceholderProps) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        iconColor="warning"
        title="Needs connection"
        message="This will load when you are back online."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={errorTitle}
        message={errorMessage}
      >
        <Button
          variant="accent"
          label="Try again"
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <Center>
      <Spinner size="large" />
    </Center>
  );
}
