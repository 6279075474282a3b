import { COLOURS } from '@quorate/core';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useTints } from '@/theme/usePalette';

interface InitialsProps {
  name: string;
  size?: number;
  greyed?: boolean;
}

/** A round avatar. A name has the same colour on every device. */
export function Initials({ name, size = 40, greyed }: InitialsProps): ReactNode {
  const letters = Array.from(name);
  const sum = letters.reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  const tint = useTints()[greyed ? 'slate' : (COLOURS[sum % (COLOURS.length - 1)] ?? 'violet')];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint.soft }}>
      <Text
        allowFontScaling={false}
        style={{ color: tint.text, fontSize: size * 0.42, fontWeight: '700' }}>
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
