import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { storedAs } from './keys';

/** When, by this device's clock, the server began refusing its codes and will stop. */
export const useJoinBlock = create(
  persist(() => ({ from: 0, until: 0 }), {
    name: storedAs.joinBlock,
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function blockJoining(seconds: number): void {
  const from = Date.now();
  useJoinBlock.setState({ from, until: from + seconds * 1000 });
}

/** A clock that was set back must not lengthen the block, which the server enforces anyway. */
export function secondsBlocked(): number {
  const { from, until } = useJoinBlock.getState();
  const now = Date.now();
  return now >= from && now < until ? Math.ceil((until - now) / 1000) : 0;
}
