import { MINUTE } from '@quorate/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Timers stand still while a laptop sleeps, so one that aimed at the next minute would wake late. */
const GLANCE_MS = 2000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, GLANCE_MS);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The start of the present minute, in milliseconds. Call it in a screen, not in each row. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE) * MINUTE);
}
