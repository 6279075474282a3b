import { Dimensions, Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { create } from 'zustand';

/** `top` is the y coordinate of the keyboard's upper edge, or Infinity while it is hidden. */
const useKeyboard = create(() => ({ top: Infinity }));

function handleKeyboardShow(event: KeyboardEvent): void {
  const { screenY, height } = event.endCoordinates;
  Keyboard.scheduleLayoutAnimation(event);
  // iOS reports a `screenY` of 0 when "Prefer Cross-Fade Transitions" is enabled.
  useKeyboard.setState({ top: screenY > 0 ? screenY : Dimensions.get('window').height - height });
}

function handleKeyboardHide(event: KeyboardEvent): void {
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboard.setState({ top: Infinity });
}

// Android does not emit the "Will" events.
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, handleKeyboardShow);
Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, handleKeyboardHide);

/**
 * The height of the window that the keyboard covers, in points. Unlike `KeyboardAvoidingView`, it
 * is also correct for a view that mounts while the keyboard is already visible.
 */
export function useKeyboardInset(): number {
  const frame = useSafeAreaFrame();
  return useKeyboard(({ top }) => Math.max(frame.y + frame.height - top, 0));
}
