import type { Band } from '@quorate/core';
import { PixelRatio } from 'react-native';

import { habits } from '@/i18n/habits';
import { BROWSER_FONT_SCALE } from '@/theme/fontScale';

/** Seven days share the width, so the grid's text grows only so far. A day's sheet shows it all. */
export const MAX_FONT_SCALE = 1.3;
export const SCALE = Math.min(
  Math.max(PixelRatio.getFontScale() * BROWSER_FONT_SCALE, 1),
  MAX_FONT_SCALE
);

export const POINTS_PER_MINUTE = (50 * SCALE) / 60;
export const GUTTER = (habits.twelveHour ? 40 : 26) * SCALE;
export const HEAD_HEIGHT = 44 + 14 * SCALE;
/** From this width on, a block has room for times and names. */
export const ROOMY = 84;
/** What the floating button covers of the grid’s foot. */
export const BUTTON_ROOM = 64;

const SMALL = 11;

export function lineHeightOf(size = SMALL): number {
  return (size + 3) * SCALE;
}

/** About how many letters fit on a line of a block. */
export function lettersIn(width: number, size = SMALL): number {
  return (width - 8) / (size * SCALE * 0.55);
}

/** Where a band lies in its column, less a hairline that parts it from the next. */
export function frameOf({ top, bottom }: Band): { top: number; height: number } {
  return { top: top * POINTS_PER_MINUTE, height: (bottom - top) * POINTS_PER_MINUTE - 1 };
}
