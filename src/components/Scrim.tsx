import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Dims what is behind an overlay. It answers a tap, and takes no keyboard focus. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      className="absolute inset-0 bg-scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
