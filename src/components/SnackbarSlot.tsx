import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSnackbar } from '@/stores/snackbar';
import { getTextSize } from '@/theme/fontScale';
import { usePalette } from '@/theme/usePalette';

import { usePinnedMaxFontScale } from './PinnedArea';
import { Text } from './Text';

/** The content width of a form, so that the snackbar does not span a wide week view. */
const MAX_WIDTH = 648;

const dismiss = (): void => useSnackbar.setState({ snack: null });

/** Shows what `say` was given. Each screen has one, placed so that it covers no main button. */
export function SnackbarSlot(): ReactNode {
  const focused = useIsFocused();
  const { snack } = useSnackbar();
  const { card } = usePalette();
  const maxFontScale = usePinnedMaxFontScale();
  useAnnouncement(focused && snack ? snack.text : null);
  if (!focused || !snack) return null;

  const action = snack.action && {
    ...snack.action,
    contentStyle: { minHeight: 44 },
    labelStyle: getTextSize('small', maxFontScale),
    maxFontSizeMultiplier: maxFontScale < Infinity ? maxFontScale : undefined,
  };
  return (
    <Snackbar
      key={snack.id}
      visible
      action={action}
      duration={snack.action ? 8000 : 4000}
      onDismiss={dismiss}
      wrapperStyle={{
        position: 'relative',
        maxWidth: MAX_WIDTH,
        paddingBottom: 0,
        paddingHorizontal: 0,
      }}
      style={{ margin: 0, borderRadius: 12 }}>
      <Text variant="small" maxFontSizeMultiplier={maxFontScale} style={{ color: card }}>
        {snack.text}
      </Text>
    </Snackbar>
  );
}
