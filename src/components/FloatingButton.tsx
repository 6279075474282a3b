import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { useFontScale } from '@/theme/fontScale';
import { usePalette } from '@/theme/usePalette';

/** What a list must leave free at its foot, so that the button hides no row. */
export const FLOATING_CLEARANCE = 88;

/** Above this font scale the label is hidden, since it would cover most of the window's width. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Shows only the plus sign. */
  compact?: boolean;
}

/** A screen's "New …" action. Hand it to the screen as `floating`. */
export function FloatingButton({
  label,
  onPress,
  disabled,
  compact,
}: FloatingButtonProps): ReactNode {
  const palette = usePalette();
  const fontScale = useFontScale();
  const showsLabel = !compact && fontScale <= MAX_LABEL_FONT_SCALE;
  const colors = { primaryContainer: palette.primary, onPrimaryContainer: palette.onPrimary };
  return (
    <FAB
      icon="plus"
      label={showsLabel ? label : undefined}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      theme={{ colors }}
    />
  );
}
