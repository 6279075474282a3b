import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Spinner } from '@/components/Spinner';

const RETRY_DELAY_MS = 2000;

export interface LazyBundle<Exports> {
  /** Starts the download, unless it has started. A failed download is retried until it succeeds. */
  load: () => void;
  addLoadListener: (listener: () => void) => void;
  /** Returns a component that loads the bundle, and renders `fallback` or a spinner meanwhile. */
  createComponent: <Props extends object>(
    selectExport: (exports: Exports) => ComponentType<Props>,
    fallback?: ReactNode
  ) => ComponentType<Props>;
}

/** Unlike `React.lazy`, this recovers from a failed download and holds no fallback for 300 ms. */
export function createLazyBundle<Exports>(
  importBundle: () => Promise<Exports>
): LazyBundle<Exports> {
  const useBundle = create<{ exports?: Exports }>(() => ({}));
  let isRequested = false;

  function load(): void {
    if (isRequested) return;
    isRequested = true;
    importBundle().then(
      (exports) => useBundle.setState({ exports }),
      () => {
        isRequested = false;
        setTimeout(load, RETRY_DELAY_MS);
      }
    );
  }

  return {
    load,
    addLoadListener: useBundle.subscribe,
    createComponent: (selectExport, fallback = <Spinner />) =>
      function LazyComponent(props): ReactNode {
        const { exports } = useBundle();
        useEffect(load, []);
        const Component = exports && selectExport(exports);
        return Component ? <Component {...props} /> : fallback;
      },
  };
}
