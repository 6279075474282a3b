import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/theme/fontScale';

/** The window size, in points, that pinned text needs for each 100% of font scale. */
const WIDTH_PER_FONT_SCALE = 260;
const HEIGHT_PER_FONT_SCALE = 520;
const MIN_FONT_SCALE_LIMIT = 1.2;

/** An upper limit on the font scale of every `Text` below it. */
export const MaxFontScaleContext = createContext(Infinity);

/** Returns the font scale limit for text that does not scroll, or Infinity if it is not reached. */
export function usePinnedMaxFontScale(): number {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(width / WIDTH_PER_FONT_SCALE, height / HEIGHT_PER_FONT_SCALE);
  const limit = Math.max(fittingScale, MIN_FONT_SCALE_LIMIT);
  return useFontScale() > limit ? limit : Infinity;
}

/** Wraps content that does not scroll. At a large font scale it would otherwise fill the window. */
export function PinnedArea({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={usePinnedMaxFontScale()}>{children}</MaxFontScaleContext>;
}
