import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

const USUAL_LINE = 20;

/** Measures how far the reader has enlarged text, which a browser tells in no other way. */
export function TextGauge({ onScale }: { onScale: (scale: number) => void }): ReactNode {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute opacity-0"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) onScale(Math.max(layout.height / USUAL_LINE, 1));
      }}>
      <Text variant="label">{'\u00a0'}</Text>
    </View>
  );
}
