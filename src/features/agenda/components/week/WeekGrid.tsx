import { MINUTES_IN_GRID, type Span } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useScrollToMeetings } from '../../hooks/useScrollToMeetings';
import { useWeekColumns } from '../../hooks/useWeekColumns';
import { useWeekSwipe } from '../../hooks/useWeekSwipe';
import { openMeeting } from '../../navigation';
import type { Agenda, Entry } from '../../types';
import { DayBlocks } from './DayBlocks';
import { DayHead } from './DayHead';
import { GridTapLayer } from './GridTapLayer';
import { HourLines } from './HourLines';
import { BUTTON_ROOM, GUTTER, HEAD_HEIGHT, POINTS_PER_MINUTE } from './measures';
import { WeekPages } from './WeekPages';

interface WeekGridProps {
  agenda: Agenda;
  /** Counted from the present week. */
  week: number;
  /** The meetings to draw, of this week and of the one on either side. */
  entries: readonly Entry[];
  width: number;
  onTurn: (week: number) => void;
  onDayPress: (day: Span) => void;
  onSlotPress: (start: number) => void;
}

/** Handles presses during a swipe: a mouse drag ends with a click on the block that it began on. */
function ignorePress(): void {}

export function WeekGrid({
  agenda,
  week,
  entries,
  width,
  onTurn,
  onDayPress,
  onSlotPress,
}: WeekGridProps): ReactNode {
  const { t } = useTranslation();
  const { now } = agenda;
  const pageWidth = width - GUTTER;
  const { gesture, slide, swiping } = useWeekSwipe(week, pageWidth, onTurn);
  const layoutInput = { week, now, entries, pageWidth };
  const columns = useWeekColumns(layoutInput);
  const scrollProps = useScrollToMeetings(columns, now);
  const pagesStyle = [StyleSheet.absoluteFill, slide];

  return (
    <GestureHandlerRootView>
      <View className="border-b border-line">
        <View className="overflow-hidden" style={{ height: HEAD_HEIGHT, marginLeft: GUTTER }}>
          <Animated.View pointerEvents="box-none" style={pagesStyle}>
            <WeekPages
              {...layoutInput}
              isSwiping={swiping}
              renderColumn={(column) => (
                <DayHead
                  key={column.day.from}
                  column={column}
                  agenda={agenda}
                  onPress={onDayPress}
                />
              )}
            />
          </Animated.View>
        </View>
      </View>
      <ScrollView
        role="region"
        aria-label={t('agenda.week.grid')}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        {...scrollProps}>
        <View style={{ height: MINUTES_IN_GRID * POINTS_PER_MINUTE, marginBottom: BUTTON_ROOM }}>
          <HourLines />
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={{ flex: 1, marginLeft: GUTTER, overflow: 'hidden' }}>
              <GridTapLayer columns={columns} onPress={onSlotPress} />
              <Animated.View pointerEvents="box-none" style={pagesStyle}>
                <WeekPages
                  {...layoutInput}
                  isSwiping={swiping}
                  renderColumn={(column) => (
                    <DayBlocks
                      key={column.day.from}
                      column={column}
                      agenda={agenda}
                      onMeetingPress={swiping ? ignorePress : openMeeting}
                      onDayPress={swiping ? ignorePress : onDayPress}
                    />
                  )}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
      </ScrollView>
    </GestureHandlerRootView>
  );
}
