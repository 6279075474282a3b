import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

interface SheetState<Sheet> {
  sheet: Sheet | null;
  open: (sheet: Sheet) => void;
  close: () => void;
}

/** Which sheet a screen shows. It closes when the screen is left, so as not to cover the next. */
export function useSheet<Sheet extends object>(): SheetState<Sheet> {
  const navigation = useNavigation();
  const [sheet, open] = useState<Sheet | null>(null);
  const close = useCallback(() => open(null), []);
  useEffect(() => navigation.addListener('blur', close), [navigation, close]);
  return { sheet, open, close };
}
