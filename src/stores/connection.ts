import { create } from 'zustand';

export const useConnection = create(() => ({ offline: false }));

/** True while the device has no network, or the server is unreachable or too slow. */
export function useOffline(): boolean {
  return useConnection(({ offline }) => offline);
}
