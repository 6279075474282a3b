import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTints } from '@/theme/usePalette';

import type { Column } from '../../hooks/useColumns';

interface ColumnHeaderProps extends Column {
  height: number;
  isRotated: boolean;
  onFocus: (columnLeft: number) => void;
}

/** A commission's name above its column. Pressing it opens the commission's member checklist. */
export const ColumnHeader = memo(function ColumnHeader({
  commission: { id, name, colour },
  left,
  width,
  height,
  isRotated,
  onFocus,
}: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tint = useTints()[colour];
  const labelStyle = isRotated
    ? { width: height - 20, transform: [{ rotate: '-90deg' }] }
    : { width: width - 8 };
  return (
    <Touchable
      aria-label={t('setup.grid.open', { name })}
      className="absolute items-center justify-center rounded-xl"
      style={{ left, width, height }}
      onFocus={() => onFocus(left)}
      onPress={() => navigation.navigate('CommissionSeats', { commissionId: id })}>
      {isRotated && (
        <View
          className="absolute inset-x-0.5 inset-y-1 rounded-xl opacity-50"
          style={{ backgroundColor: tint.soft }}
        />
      )}
      <View style={labelStyle}>
        <Text
          variant="tag"
          numberOfLines={isRotated ? 2 : 3}
          style={{ color: tint.text, textAlign: isRotated ? 'left' : 'center' }}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
});
