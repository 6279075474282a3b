import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Spinner } from '@/components/Spinner';

import type * as LaterScreens from './laterScreens';

type Screens = typeof LaterScreens;

const RETRY_MS = 2000;
const useLoaded = create<{ screens?: Screens }>(() => ({}));
let loading = false;

/** Fetches the later screens, and keeps trying while the connection is down. */
export function loadLaterScreens(): void {
  if (loading) return;
  loading = true;
  import('./laterScreens').then(
    (screens) => useLoaded.setState({ screens }),
    () => {
      loading = false;
      setTimeout(loadLaterScreens, RETRY_MS);
    }
  );
}

/** Unlike `React.lazy`, this survives a failed download and holds no fallback for 300 ms. */
export function onDemand<Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>
): ComponentType<Props> {
  return function OnDemand(props: Props): ReactNode {
    const { screens } = useLoaded();
    useEffect(loadLaterScreens, []);
    const Loaded = screens && pick(screens);
    return Loaded ? <Loaded {...props} /> : <Spinner />;
  };
}

export function whenLaterScreensLoad(listener: () => void): void {
  useLoaded.subscribe(listener);
}
