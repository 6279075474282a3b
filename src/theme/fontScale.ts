import { Platform, useWindowDimensions } from 'react-native';

import { ROOT_FONT_SIZE, TEXT_SIZES, type TextSize } from './tokens';

/**
 * The browser's font size setting relative to its default. It applies only to `rem` sizes, and
 * React Native for Web does not report it. On phones it is 1, since the system scales all text.
 */
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE
    : 1;

/** Returns the user's text size factor (2 for 200%), for dimensions that must grow with text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_FONT_SCALE;
}

/** Returns a text size for a `style` prop, scaled by the browser's setting up to `maxFontScale`. */
export function getTextSize(name: keyof typeof TEXT_SIZES, maxFontScale = Infinity): TextSize {
  const { fontSize, lineHeight } = TEXT_SIZES[name];
  const scale = Math.min(BROWSER_FONT_SCALE, maxFontScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
