import { Component, type ReactNode } from 'react';
import { CrashScreen } from '@/features/recovery/screens/crash-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Is mounted inside the store's provider, so a retry keeps changes that are not saved yet. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }

    return this.props.children;
  }
}
