import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="error"
      title={title}
      message={message}
    >
      <Button variant="accent" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
