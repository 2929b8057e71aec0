import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { CrashReporter } from '../../../services/device/crashReporter/CrashReporter';
import { RecoveryScreen } from '../screens/RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
  hasRestarted: boolean;
}

/** Reports a render error, and shows RecoveryScreen until the user mounts the children again. */
export class ErrorBoundary extends Component<PropsWithChildren<{ crashReporter: CrashReporter }>, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    // An error during launch precedes the navigator, which normally hides the splash screen.
    hideSplashScreen();
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        isRepeatedError={this.state.hasRestarted}
        onRestart={() => this.setState({ hasError: false, hasRestarted: true })}
      />
    );
  }
}
