import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { usePalette } from '@/theme/usePalette';

/** What a list must leave free at its foot, so that the button hides no row. */
export const FLOATING_CLEARANCE = 88;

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
  const colors = {
    primaryContainer: palette.primary,
    onPrimaryContainer: palette.onPrimary,
    surfaceDisabled: palette.line,
    onSurfaceDisabled: palette.muted,
  };
  return (
    <FAB
      icon="plus"
      label={compact ? undefined : label}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      theme={{ colors }}
    />
  );
}
