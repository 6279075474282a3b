import { Platform } from 'react-native';

import { useOffline } from '@/stores/connection';

/**
 * Safari cannot scroll a view by keyboard unless it has a tab stop. On Android a `tabIndex` would
 * make TalkBack announce the view as clickable.
 */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

/** Returns the `tabIndex` of a scroll view whose controls may all be disabled while offline. */
export function useScrollViewTabIndex(): 0 | undefined {
  return useOffline() ? SCROLL_TAB_INDEX : undefined;
}
