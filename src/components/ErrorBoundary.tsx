import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../services/platform/CrashReporter';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error, 'render');
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="error"
          title="Something went wrong"
          message="Your tracks and marks are safe."
        >
          <Button
            variant="primary"
            label="Back to Splitwax"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
