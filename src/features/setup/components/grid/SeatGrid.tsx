import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';

import { WIDE_COLUMN } from '@/components/column';
import { FormScrollView } from '@/components/FormScrollView';
import { Text } from '@/components/Text';
import { useOffline } from '@/stores/connection';

import { useColumns } from '../../hooks/useColumns';
import { useShownRoster } from '../../hooks/useShownRoster';
import type { Tick } from '../../hooks/useTicks';
import { useWindow } from '../../hooks/useWindow';
import { sizeGrid } from '../../layout';
import { GridHeader } from './GridHeader';
import { GridRow } from './GridRow';
import { TextGauge } from './TextGauge';

interface SeatGridProps {
  /** Scrolls away above the grid, which then has the whole screen. */
  children: ReactNode;
  /** Room to leave under the last row, for what floats there. */
  clearance: number;
  onTick: Tick;
  onOpenMember: (memberId: string) => void;
}

/** Members by commissions. The names of both stay in view, and only what is near the view is drawn. */
export function SeatGrid({ children, clearance, onTick, onOpenMember }: SeatGridProps): ReactNode {
  const { t } = useTranslation();
  const roster = useShownRoster();
  const { members, commissions, seating, unsaved } = roster;
  const offline = useOffline();
  const screen = useWindowDimensions();
  const [above, setAbove] = useState({ width: screen.width - 32, height: 0 });
  const [textScale, setTextScale] = useState(1);

  // By the window's height, since that of the list changes with the keyboard.
  const sizes = sizeGrid(roster, { width: above.width, height: screen.height - 180, textScale });
  const { nameWidth, columnWidth, rowHeight } = sizes;
  const columns = useColumns(commissions, above.width - nameWidth, columnWidth);
  const [rows, scrollRows] = useWindow({
    start: above.height,
    inView: screen.height,
    size: rowHeight,
    spare: 6,
  });

  return (
    <FormScrollView
      stickyHeaderIndices={[1]}
      onScroll={({ nativeEvent }) => scrollRows(nativeEvent.contentOffset.y)}
      style={keepFocusClear('scrollPaddingTop', sizes.headerHeight)}
      contentContainerClassName={WIDE_COLUMN}>
      {/* A screen that is hidden under another measures nothing. */}
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setAbove(layout)}>
        {children}
        <TextGauge onScale={setTextScale} />
      </View>
      <View>
        <GridHeader sizes={sizes} columns={columns} />
      </View>
      <View className="overflow-hidden rounded-b-card bg-card">
        <Animated.ScrollView
          ref={columns.scroller}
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
            style={{
              height: members.length * rowHeight,
              width: Math.max(nameWidth + commissions.length * columnWidth, above.width),
            }}>
            {members.slice(rows.from, rows.to).map((member, at) => (
              <GridRow
                key={member.id}
                memberId={member.id}
                firstName={member.firstName}
                commissionIds={seating.commissionsOf.get(member.id)}
                state={unsaved.get(member.id)}
                columns={columns.drawn}
                scrolled={columns.scrolled}
                top={(rows.from + at) * rowHeight}
                height={rowHeight}
                nameWidth={nameWidth}
                disabled={offline}
                onTick={onTick}
                onOpen={onOpenMember}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      <View className="px-1 pt-3" style={{ paddingBottom: clearance + 24 }}>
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
