import { type KeyboardEvent, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';

import { WIDE_COLUMN } from '@/components/column';
import { FormScrollView } from '@/components/FormScrollView';
import { MaxFontScaleContext } from '@/components/PinnedArea';
import { Text } from '@/components/Text';
import { useOffline } from '@/stores/connection';
import { useFontScale } from '@/theme/fontScale';

import { useColumns } from '../../hooks/useColumns';
import { useRenderRange } from '../../hooks/useRenderRange';
import { useShownRoster } from '../../hooks/useShownRoster';
import type { Tick } from '../../hooks/useTicks';
import { sizeGrid } from '../../layout';
import { GridHeader } from './GridHeader';
import { focusAdjacentCell } from './gridKeys';
import { GridRow } from './GridRow';
import { SkipGridButton } from './SkipGridButton';

const SCREEN_HEADER_AND_FOOTER_HEIGHT = 180;
/** Used until `children` has been measured. */
const ESTIMATED_CHILDREN_HEIGHT = 280;
/** Names and columns share the width. A commission's checklist shows its seats at any scale. */
const MAX_FONT_SCALE = 1.3;

interface SeatGridProps {
  /** Scrolls away above the grid, which then has the whole screen. */
  children: ReactNode;
  /** Room to leave under the last row, for what floats there. */
  clearance: number;
  onTick: Tick;
  onOpenMember: (memberId: string) => void;
}

/** A virtualized grid of members by commissions, with sticky row and column headers. */
export function SeatGrid({ children, clearance, onTick, onOpenMember }: SeatGridProps): ReactNode {
  const { t } = useTranslation();
  const roster = useShownRoster();
  const { members, commissions, seating, unsaved } = roster;
  const offline = useOffline();
  const screen = useWindowDimensions();
  const [childrenSize, setChildrenSize] = useState({
    width: screen.width - 32,
    height: ESTIMATED_CHILDREN_HEIGHT,
  });
  const textScale = Math.min(Math.max(useFontScale(), 1), MAX_FONT_SCALE);

  // Derived from the window, because the scroll view's own height changes with the keyboard.
  const viewportHeight = screen.height - SCREEN_HEADER_AND_FOOTER_HEIGHT;
  const sizes = sizeGrid(roster, { width: childrenSize.width, height: viewportHeight, textScale });
  const { nameWidth, columnWidth, rowHeight } = sizes;
  const columns = useColumns(commissions, childrenSize.width - nameWidth, columnWidth);
  const [{ startIndex, endIndex }, updateRowRange] = useRenderRange({
    firstItemOffset: childrenSize.height,
    viewportSize: viewportHeight - sizes.headerHeight,
    itemSize: rowHeight,
    overscanCount: 6,
  });

  const hintRef = useRef<View>(null);
  const skipGrid = (): void => hintRef.current?.focus();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') skipGrid();
    else focusAdjacentCell(event);
  }

  return (
    <FormScrollView
      stickyHeaderIndices={[1]}
      bottomClearance={clearance}
      onScroll={({ nativeEvent }) => updateRowRange(nativeEvent.contentOffset.y)}
      style={keepFocusClear('scrollPaddingTop', sizes.headerHeight)}
      contentContainerClassName={WIDE_COLUMN}>
      {/* A screen covered by another one reports a width of 0. */}
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setChildrenSize(layout)}>
        {children}
        {Platform.OS === 'web' && commissions.length > 0 && <SkipGridButton onPress={skipGrid} />}
      </View>
      <View>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <GridHeader sizes={sizes} columns={columns} />
        </MaxFontScaleContext>
      </View>
      <View className="overflow-hidden rounded-b-card bg-card">
        <Animated.ScrollView
          ref={columns.scrollViewRef}
          horizontal
          bounces={false}
          overScrollMode="never"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={1}
          onScroll={columns.onScroll}
          style={keepFocusClear('scrollPaddingLeft', nameWidth)}>
          <View
            role="group"
            aria-label={t('setup.grid.label')}
            {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
            style={{
              height: members.length * rowHeight,
              width: Math.max(nameWidth + commissions.length * columnWidth, childrenSize.width),
            }}>
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              {members.slice(startIndex, endIndex).map((member, index) => (
                <GridRow
                  key={member.id}
                  memberId={member.id}
                  firstName={member.firstName}
                  joinedCommissionIds={seating.commissionsOf.get(member.id)?.join() ?? ''}
                  state={unsaved.get(member.id)}
                  columns={columns.rendered}
                  scrollX={columns.scrollX}
                  top={(startIndex + index) * rowHeight}
                  height={rowHeight}
                  nameWidth={nameWidth}
                  disabled={offline}
                  onTick={onTick}
                  onOpen={onOpenMember}
                />
              ))}
            </MaxFontScaleContext>
          </View>
        </Animated.ScrollView>
      </View>
      <View
        ref={hintRef}
        tabIndex={-1}
        className="px-1 pt-3"
        style={{ marginBottom: clearance + 24 }}>
        <Text variant="small" tone="muted">
          {t(commissions.length > 0 ? 'setup.grid.hint' : 'setup.grid.nameHint')}
        </Text>
      </View>
    </FormScrollView>
  );
}

/** Stops a browser from leaving the focused checkbox under the pinned names. */
function keepFocusClear(side: 'scrollPaddingTop' | 'scrollPaddingLeft', room: number): object {
  return Platform.OS === 'web' ? { [side]: room } : {};
}
