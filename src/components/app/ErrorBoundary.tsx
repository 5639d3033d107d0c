import { Component, type ReactNode } from 'react';

import { FailureView } from './FailureView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
