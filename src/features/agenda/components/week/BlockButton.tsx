import type { Block } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';

import { frameOf } from './measures';

interface BlockButtonProps {
  block: Block<unknown>;
  label: string;
  className: string;
  style?: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}

/**
 * Positions `block` in its column. The touch target of a short block extends below its visible box
 * to 44 points, behind any later block.
 */
export function BlockButton({
  block,
  label,
  className,
  style,
  onPress,
  children,
}: BlockButtonProps): ReactNode {
  const { top, height } = frameOf(block);
  return (
    <Touchable
      aria-label={label}
      className="absolute min-h-11 rounded-md"
      style={{ top, left: block.left, width: block.width - 1 }}
      onPress={onPress}>
      <View
        className={clsx('overflow-hidden rounded-md py-0.5', className)}
        style={{ ...style, height }}>
        {children}
      </View>
    </Touchable>
  );
}
