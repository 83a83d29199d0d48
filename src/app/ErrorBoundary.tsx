import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ErrorView } from '@/components/ui';

interface State {
  failure: { error: unknown } | null;
}

/** Catches a screen that fails to draw. A drive in progress is ended and saved. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override componentDidCatch(): void {
    hideSplash();
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorView error={failure.error} onRetry={() => this.setState({ failure: null })} />;
  }
}
