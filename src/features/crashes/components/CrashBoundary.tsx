import { Component, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/services/services';

import { CrashScreen } from './CrashScreen';

interface CatcherProps {
  onCrash: (error: unknown) => void;
  children: ReactNode;
}

class Catcher extends Component<CatcherProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  retry = (): void => {
    // A browser would reopen the very screen that crashed. A join link keeps its code.
    if (Platform.OS === 'web' && location.pathname.startsWith('/app/'))
      history.replaceState(null, '', '/');
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    return this.state.crashed ? <CrashScreen onRetry={this.retry} /> : this.props.children;
  }
}

/** Reports crashes and failed calls, and after a crash offers to start the app again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { api, crashes } = useServices();
  useEffect(
    () => api.observe(({ route, error }) => error && crashes.reportFailedCall(route, error.code)),
    [api, crashes]
  );
  return <Catcher onCrash={crashes.reportCrash}>{children}</Catcher>;
}
