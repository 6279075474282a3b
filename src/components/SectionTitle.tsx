import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The heading above a card, with room for a badge or an action at its end. */
export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text role="heading" aria-level={2} variant="strong" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
