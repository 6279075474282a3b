import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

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

// Both schemes extend Paper's default theme. Its Babel plugin cannot rewrite an import of
// `MD3LightTheme` or `MD3DarkTheme`, which would add every Paper component to the bundle.
function createPaperTheme(scheme: keyof typeof PALETTES): MD3Theme {
  const isDark = scheme === 'dark';
  const palette = PALETTES[scheme];
  const inverse = isDark ? PALETTES.light : PALETTES.dark;
  const { card } = palette;
  return {
    ...PaperTheme,
    dark: isDark,
    fonts,
    colors: {
      ...PaperTheme.colors,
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
      surfaceDisabled: palette.line,
      onSurfaceDisabled: palette.muted,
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

function createNavigationTheme(base: Theme, palette: Palette): Theme {
  const { primary, page: background, card, ink: text, line: border, alarm: notification } = palette;
  return { ...base, colors: { primary, background, card, text, border, notification } };
}

export const PAPER_THEMES = {
  light: createPaperTheme('light'),
  dark: createPaperTheme('dark'),
};

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};
