import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, and mounts them again on Retry. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen reason="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
