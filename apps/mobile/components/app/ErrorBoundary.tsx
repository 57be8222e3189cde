import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retry` mounts `children` again from their initial state. */
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** The router's own boundary is inside the navigator, so it misses errors of the navigator and of sheets. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
