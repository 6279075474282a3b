import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Palette } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const KINDS = {
  primary: { tone: 'onPrimary', ground: 'primary' },
  danger: { tone: 'onBrand', ground: 'alarm' },
  outline: { tone: 'primary', border: 'primaryLine' },
  text: { tone: 'primary' },
  dangerText: { tone: 'danger' },
} as const;

interface Look {
  tone: Tone;
  ground?: keyof Palette;
  border?: keyof Palette;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
}

/** On Paper's ripple, since Paper's own button cuts a long or enlarged label to one line. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const look: Look = KINDS[kind];
  const { tone, ground, border }: Look = disabled
    ? { tone: 'muted', ground: look.ground && 'line', border: look.border && 'line' }
    : look;

  return (
    <TouchableRipple
      role="button"
      aria-busy={busy}
      borderless
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={{
        borderRadius: 26,
        backgroundColor: ground && palette[ground],
        ...(border && { borderWidth: 1, borderColor: palette[border] }),
      }}>
      <View className="min-h-12 flex-row items-center justify-center gap-2 px-5 py-3.5">
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && <Icon name={icon} size={20} tone={tone} />
        )}
        <Text variant="strong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}
