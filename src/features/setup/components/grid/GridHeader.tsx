import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTints } from '@/theme/usePalette';

import type { Columns } from '../../hooks/useColumns';
import type { GridSizes } from '../../layout';

/** The commissions' names. Each opens its commission as a checklist. */
export function GridHeader({ sizes, columns }: { sizes: GridSizes; columns: Columns }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tints = useTints();
  const { nameWidth, headerHeight: height, turned } = sizes;
  const { drawn, scrolled, moreBefore, moreAfter } = columns;
  const translateX = useMemo(() => Animated.multiply(scrolled, -1), [scrolled]);

  if (drawn.length === 0)
    return (
      <View className="bg-page">
        <View className="rounded-t-card bg-card p-3">
          <Text variant="small" tone="muted">
            {t('setup.grid.empty')}
          </Text>
        </View>
      </View>
    );

  return (
    <View className="bg-page">
      <View className="flex-row rounded-t-card border-b border-line bg-card" style={{ height }}>
        <View className="flex-row items-end" style={{ width: nameWidth }}>
          {(moreBefore || moreAfter) && (
            <>
              <IconButton
                icon="chevron-left"
                tone="primary"
                label={t('setup.grid.earlier')}
                disabled={!moreBefore}
                onPress={() => columns.turnPage(-1)}
              />
              <IconButton
                icon="chevron-right"
                tone="primary"
                label={t('setup.grid.later')}
                disabled={!moreAfter}
                onPress={() => columns.turnPage(1)}
              />
            </>
          )}
        </View>
        {/* A browser would scroll hidden overflow to a focused name, out of line with its column. */}
        <View className="native:overflow-hidden flex-1 web:overflow-clip">
          <Animated.View style={{ height, transform: [{ translateX }] }}>
            {drawn.map((column) => {
              const { commission, left, width } = column;
              return (
                <Touchable
                  key={commission.id}
                  aria-label={t('setup.grid.open', { name: commission.name })}
                  className="absolute items-center justify-center rounded-xl"
                  style={{ left, width, height }}
                  onFocus={() => columns.reveal(column)}
                  onPress={() =>
                    navigation.navigate('CommissionSeats', { commissionId: commission.id })
                  }>
                  {turned && (
                    <View
                      className="absolute inset-x-0.5 inset-y-1 rounded-xl opacity-50"
                      style={{ backgroundColor: tints[commission.colour].soft }}
                    />
                  )}
                  <View
                    style={
                      turned
                        ? { width: height - 20, transform: [{ rotate: '-90deg' }] }
                        : { width: width - 8 }
                    }>
                    <Text
                      variant="tag"
                      numberOfLines={turned ? 2 : 3}
                      style={{
                        color: tints[commission.colour].text,
                        textAlign: turned ? 'left' : 'center',
                      }}>
                      {commission.name}
                    </Text>
                  </View>
                </Touchable>
              );
            })}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
