import type { Commission } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTints } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CommissionChipProps {
  commission: Pick<Commission, 'name' | 'colour'>;
  /** Hints at what a tap does, for a chip inside a `Touchable`. */
  icon?: IconName;
}

export const CommissionChip = memo(function CommissionChip({
  commission,
  icon,
}: CommissionChipProps): ReactNode {
  const tint = useTints()[commission.colour];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1"
      style={{ backgroundColor: tint.soft }}>
      <View className="size-2 rounded-full" style={{ backgroundColor: tint.solid }} />
      <Text variant="tag" className="shrink" style={{ color: tint.text }}>
        {commission.name}
      </Text>
      {icon && <Icon name={icon} size={16} color={tint.text} />}
    </View>
  );
});
