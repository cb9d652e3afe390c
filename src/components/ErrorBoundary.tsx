import { Component, type ReactNode } from 'react';

import { FatalErrorView } from './FatalErrorView';

interface ErrorBoundaryProps {
  /** Resets any state outside `children` that would make them throw again. */
  onReset: () => void;
  children: ReactNode;
}

/** Replaces a tree that threw while rendering, and remounts it on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorView
        title="Something went wrong"
        message="Your music and playlists are safe. Try again to go back to Home."
        onRetry={this.resetError}
      />
    );
  }
}
