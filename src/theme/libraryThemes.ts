import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { getTextSize } from './fontScale';
import { type Palette, PALETTES } from './tokens';

// In a browser Paper asks for Roboto; "System" gives the typeface that all other text has there.
const baseFonts = configureFonts({
  config: { letterSpacing: 0, ...Platform.select({ web: { fontFamily: 'System' } }) },
});

// Paper's sizes are in pixels. These are the variants that Snackbar and FAB use.
const fonts = {
  ...baseFonts,
  bodyMedium: { ...baseFonts.bodyMedium, ...getTextSize('small') },
  labelLarge: { ...baseFonts.labelLarge, ...getTextSize('small') },
};

function forPaper(base: MD3Theme, palette: Palette, inverse: Palette): MD3Theme {
  const { card } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primarySoft,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primarySoft,
      onSecondaryContainer: palette.primary,
      tertiaryContainer: palette.primarySoft,
      onTertiaryContainer: palette.primary,
      background: palette.page,
      onBackground: palette.ink,
      surface: card,
      onSurface: palette.ink,
      surfaceVariant: palette.primarySoft,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.line,
      error: palette.danger,
      errorContainer: palette.dangerSoft,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.ink,
      inversePrimary: inverse.primary,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

function forNavigation(base: Theme, palette: Palette): Theme {
  const { primary, page: background, card, ink: text, line: border, alarm: notification } = palette;
  return { ...base, colors: { primary, background, card, text, border, notification } };
}

export const PAPER_THEMES = {
  light: forPaper(MD3LightTheme, PALETTES.light, PALETTES.dark),
  dark: forPaper(MD3DarkTheme, PALETTES.dark, PALETTES.light),
};

export const NAVIGATION_THEMES = {
  light: forNavigation(DefaultTheme, PALETTES.light),
  dark: forNavigation(DarkTheme, PALETTES.dark),
};
