/** @import { ReactNode } from 'react' */
import { Component } from 'react';
import { reportError } from '../device/report-error.js';
import { CrashScreen } from '../screens/CrashScreen';

/**
 * Keeps a fault in one screen from blanking the whole app, and from stopping the outbox with it.
 * @extends {Component<{ children: ReactNode }, { crashed: boolean }>}
 */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  /** @param {unknown} error */
  componentDidCatch(error) {
    reportError('screen', error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
