import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import type { Columns } from '../../hooks/useColumns';
import type { GridSizes } from '../../layout';
import { ColumnHeader } from './ColumnHeader';

/** The column headers, and paging buttons for a mouse without horizontal scrolling. */
export function GridHeader({ sizes, columns }: { sizes: GridSizes; columns: Columns }): ReactNode {
  const { t } = useTranslation();
  const { nameWidth, headerHeight: height } = sizes;
  const { rendered, scrollX, canScrollLeft, canScrollRight } = columns;
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);

  if (rendered.length === 0)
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
          {(canScrollLeft || canScrollRight) && (
            <>
              <IconButton
                icon="chevron-left"
                tone="primary"
                label={t('setup.grid.earlier')}
                disabled={!canScrollLeft}
                onPress={() => columns.scrollByPage(-1)}
              />
              <IconButton
                icon="chevron-right"
                tone="primary"
                label={t('setup.grid.later')}
                disabled={!canScrollRight}
                onPress={() => columns.scrollByPage(1)}
              />
            </>
          )}
        </View>
        {/* With overflow-hidden, a browser scrolls a focused header out of line with its column. */}
        <View className="native:overflow-hidden flex-1 web:overflow-clip">
          <Animated.View style={{ height, transform: [{ translateX }] }}>
            {rendered.map((column) => (
              <ColumnHeader
                key={column.commission.id}
                {...column}
                height={height}
                isRotated={sizes.turned}
                onFocus={columns.scrollIntoView}
              />
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
