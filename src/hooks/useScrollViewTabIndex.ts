import { useOffline } from '@/stores/connection';

/**
 * Returns the `tabIndex` of a scroll view whose controls may all be disabled while offline.
 * Safari cannot scroll a view by keyboard unless it has a tab stop.
 */
export function useScrollViewTabIndex(): 0 | undefined {
  return useOffline() ? 0 : undefined;
}
