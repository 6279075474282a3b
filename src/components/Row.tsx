import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({
  title,
  detail,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
}: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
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
