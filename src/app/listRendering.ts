import { InteractionManager, Platform } from 'react-native';

const FRAME_DURATION_MS = 16;

/**
 * react-native-web renders a FlatList's next batch of rows in `requestIdleCallback`, which Chromium
 * can delay until the next input event. With a deadline set, it uses `setTimeout` instead.
 */
export function configureListRendering(): void {
  if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_DURATION_MS);
}
