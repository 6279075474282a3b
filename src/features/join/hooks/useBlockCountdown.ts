import { useSyncExternalStore } from 'react';

import { secondsBlocked, useJoinBlock } from '@/stores/joinBlock';

/** Well under a second, so that no figure of the countdown is skipped. */
const GLANCE_MS = 250;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, GLANCE_MS);
  const unsubscribe = useJoinBlock.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The seconds until this device may try a code again; 0 when it may now. */
export function useBlockCountdown(): number {
  return useSyncExternalStore(subscribe, secondsBlocked);
}
