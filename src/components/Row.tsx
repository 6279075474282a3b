import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface RowProps extends RowTextProps {
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({ leading, trailing, onPress, disabled, ...textProps }: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <RowText {...textProps} />
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Touchable
      className={clsx(LAYOUT, disabled && 'opacity-50')}
      disabled={disabled}
      onPress={onPress}>
      {content}
    </Touchable>
  );
}
