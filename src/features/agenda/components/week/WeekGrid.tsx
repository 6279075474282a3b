import {
  type DayColumn,
  daysOfWeek,
  layOutWeek,
  MINUTES_IN_GRID,
  type Span,
  weekAround,
} from '@quorate/core';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { habits } from '@/i18n/habits';

import { useScrollToMeetings } from '../../hooks/useScrollToMeetings';
import { useWeekSwipe } from '../../hooks/useWeekSwipe';
import { openMeeting } from '../../navigation';
import type { Agenda, Entry } from '../../types';
import { DayBlocks } from './DayBlocks';
import { DayHead } from './DayHead';
import { FreeSlots } from './FreeSlots';
import { HourLines } from './HourLines';
import { BUTTON_ROOM, GUTTER, HEAD_HEIGHT, POINTS_PER_MINUTE } from './measures';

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
  const layOut = useCallback(
    (page: number) =>
      layOutWeek(daysOfWeek(weekAround(now, habits.firstWeekday, page)), entries, pageWidth),
    [now, entries, pageWidth]
  );
  const columns = useMemo(() => layOut(week), [layOut, week]);
  const scrolling = useScrollToMeetings(columns, now);

  // A mouse that drags a block along ends with a click on it.
  const unlessSwiping = <T,>(press: (target: T) => void) => (swiping ? () => undefined : press);

  const strip = (draw: (column: DayColumn<Entry>, position: number) => ReactNode): ReactNode => (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, slide]}>
      {(swiping ? [week - 1, week, week + 1] : [week]).map((page) => (
        <View
          key={page - week}
          aria-hidden={page !== week}
          pointerEvents="box-none"
          className="absolute inset-y-0 flex-row"
          style={{ left: page * pageWidth }}>
          {(page === week ? columns : layOut(page)).map(draw)}
        </View>
      ))}
    </Animated.View>
  );

  return (
    <GestureHandlerRootView>
      <View className="border-b border-line">
        <View className="overflow-hidden" style={{ height: HEAD_HEIGHT, marginLeft: GUTTER }}>
          {strip((column, position) => (
            <DayHead key={position} column={column} agenda={agenda} onPress={onDayPress} />
          ))}
        </View>
      </View>
      <ScrollView
        role="region"
        aria-label={t('agenda.week.grid')}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        {...scrolling}>
        <View style={{ height: MINUTES_IN_GRID * POINTS_PER_MINUTE, marginBottom: BUTTON_ROOM }}>
          <HourLines />
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={{ flex: 1, marginLeft: GUTTER, overflow: 'hidden' }}>
              <FreeSlots columns={columns} onPress={onSlotPress} />
              {strip((column, position) => (
                <DayBlocks
                  key={position}
                  column={column}
                  agenda={agenda}
                  onMeetingPress={unlessSwiping(openMeeting)}
                  onDayPress={unlessSwiping(onDayPress)}
                />
              ))}
            </View>
          </GestureDetector>
        </View>
      </ScrollView>
    </GestureHandlerRootView>
  );
}
