import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { Icon } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface RowProps extends RowTextProps {
  /** Decoration, which the compact layout omits. */
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ leading, trailing, onPress, disabled, ...textProps }: RowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  // In the compact layout, a wide `trailing` element wraps below the text.
  const layout = clsx(
    'min-h-14 flex-row items-center py-3 pl-4',
    isCompact ? 'flex-wrap gap-y-1 pr-2' : 'gap-3 pr-4'
  );
  const content = (
    <>
      {!isCompact && leading}
      <View className={isCompact ? 'grow basis-3/4 pr-1' : 'flex-1'}>
        <RowText {...textProps} />
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable
      className={clsx(layout, disabled && 'opacity-50')}
      disabled={disabled}
      onPress={onPress}>
      {content}
    </Touchable>
  );
}
