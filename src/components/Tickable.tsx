import { clsx } from 'clsx';
import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Touchable } from './Touchable';

export interface TickableProps {
  /** What a screen reader calls the checkbox. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The ticked box's colour, such as a commission's. */
  color?: string;
  disabled?: boolean;
  className?: string;
  /** What is shown beside the box, which can be tapped as well. */
  children?: ReactNode;
}

const BOX = { width: 22, height: 22, borderRadius: 4 };

/** A checkbox with a name, and a target as large as `className` makes it. */
export function Tickable({
  label,
  checked,
  onChange,
  color,
  disabled,
  className,
  children,
}: TickableProps): ReactNode {
  const { brandLight, outline } = usePalette();
  const box = {
    value: checked,
    disabled,
    color: checked ? (color ?? brandLight) : outline,
    style: BOX,
  };

  // In a browser the box is a real input, which only a label element around it can name.
  if (Platform.OS === 'web') {
    return (
      <label
        className={clsx(
          'relative flex cursor-pointer select-none flex-row items-center active:opacity-60',
          className
        )}>
        {/* Unticked, the library's box is solid white even in the dark, so an outline stands in. */}
        <View>
          <View className="absolute inset-0 rounded border-2 border-outline" />
          <Checkbox {...box} style={[BOX, !checked && { opacity: 0 }]} onValueChange={onChange} />
        </View>
        <span className="sr-only">{label}</span>
        {children ? (
          <View aria-hidden className="flex-1">
            {children}
          </View>
        ) : null}
      </label>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      className={clsx('flex-row items-center', className)}
      onPress={() => onChange(!checked)}>
      <View aria-hidden pointerEvents="none">
        <Checkbox {...box} />
      </View>
      {children ? <View className="flex-1">{children}</View> : null}
    </Touchable>
  );
}
