// ─── Page: waits for lazily loaded code, and offers a way on if it fails ─────

import { Component, Suspense, type ReactNode } from 'react';

import { Blank } from '../ui/Blank';

interface GuardedProps {
  fallback?: ReactNode;
  children: ReactNode;
}

export class Guarded extends Component<GuardedProps, { broken: boolean }> {
  override state = { broken: false };

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    if (!this.state.broken) return <Suspense fallback={fallback}>{children}</Suspense>;
    return (
      <Blank
        icon="alert-circle-outline"
        title="This couldn’t be shown"
        hint="Check your connection. Anything waiting to be sent is safe."
        action={{ label: 'Try again', run: () => this.setState({ broken: false }) }}
      />
    );
  }
}
