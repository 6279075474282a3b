import { Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useKeyboardInset } from './useKeyboardInset';

const useBrowserKeyboard = create(() => ({ heightAbove: Infinity }));

// A browser emits no keyboard events. It reduces the window's height while an input has the focus.
if (Platform.OS === 'web') {
  let previous = { innerWidth, innerHeight };
  addEventListener('resize', () => {
    const hasShrunk = innerWidth === previous.innerWidth && innerHeight < previous.innerHeight;
    const isTyping = document.querySelector('input:focus, textarea:focus') !== null;
    useBrowserKeyboard.setState({ heightAbove: hasShrunk && isTyping ? innerHeight : Infinity });
    previous = { innerWidth, innerHeight };
  });
}

/** Returns the window height that the keyboard leaves, in points, or Infinity while it is hidden. */
export function useHeightAboveKeyboard(): number {
  const frame = useSafeAreaFrame();
  const keyboardInset = useKeyboardInset();
  const heightInBrowser = useBrowserKeyboard(({ heightAbove }) => heightAbove);
  return keyboardInset > 0 ? frame.height - keyboardInset : heightInBrowser;
}
