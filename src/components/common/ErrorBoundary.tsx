import { Component, type ReactElement, type ReactNode } from 'react';
import type { LogError } from '../../domain/LogError';

interface ErrorBoundaryProps {
  /** `resetError` mounts the children again. */
  renderFallback(resetError: () => void): ReactElement;
  logError: LogError;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logError('render', error);
  }

  render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}
