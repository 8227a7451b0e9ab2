import { Component, type ReactNode } from 'react';
import { ErrorState } from '../ui/ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a tree that threw while rendering with a prompt that mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
