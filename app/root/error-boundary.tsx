import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from '@/app/root/failure-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The sync engine lives outside the React tree, so the queue keeps draining after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
