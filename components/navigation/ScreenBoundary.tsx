import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { CrashNotice } from './CrashNotice';

/** Keeps an error in one screen from blanking the app. */
export class ScreenBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ failed: false })} />;
  }
}
