import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/theme/fontScale';

/** In points at the default font scale. Below it, a long word needs the entire line. */
const MIN_REGULAR_WIDTH = 240;

/** True when the text is so large for the window's width that decoration must be omitted. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale();
}
