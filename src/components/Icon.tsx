import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ICON_NAMES } from '@/theme/iconNames';
import { usePalette } from '@/theme/usePalette';

import type { Tone } from './Text';

export type IconName = (typeof ICON_NAMES)[number];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of `tone`: a commission's tint, or what Paper asks for. */
  color?: string;
}

/** Decoration, hidden from screen readers. It keeps its room while the font is on its way. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'muted',
  color,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? palette[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
});
