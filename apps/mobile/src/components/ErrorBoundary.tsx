import { Component, Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ApiError } from '../api/ApiError';
import { useIsOnline } from '../api/useIsOnline';
import { useDeviceServices } from '../device/useDeviceServices';
import { ErrorState } from '../ui/ErrorState';

interface ErrorBoundaryProps {
  /** Wraps the prompt. */
  Layout?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

/**
 * In a browser the usual cause is a lazy screen that failed to download, offline or after a
 * deployment. The failed import is cached, so only a reload can repeat it.
 */
function RetryPrompt({ error, onReset }: { error: Error; onReset: () => void }): ReactElement {
  const { reloadApp } = useDeviceServices();
  const isOnline = useIsOnline();
  if (reloadApp && !isOnline)
    return <ErrorState error={new ApiError('offline', error.message)} onRetry={onReset} />;
  return <ErrorState error={error} onRetry={reloadApp ?? onReset} />;
}

/** Replaces a tree that threw while rendering with a retry prompt. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { Layout = Fragment, children } = this.props;
    const { error } = this.state;
    if (!error) return children;
    return (
      <Layout>
        <RetryPrompt error={error} onReset={() => this.setState({ error: null })} />
      </Layout>
    );
  }
}
