import { bestScroll, type DayColumn, minuteOfDay, piecesIn, type Span } from '@quorate/core';
import { type Ref, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { BUTTON_ROOM, POINTS_PER_MINUTE } from '../components/week/measures';

/** Where meetings allow, the grid opens two hours before now, within the working day. */
function restingMinute(now: number): number {
  return Math.min(Math.max(Math.floor(minuteOfDay(now) / 60) - 2, 8), 13) * 60 - 15;
}

/** The props of a scroll view that moves to a week's meetings whenever it shows other ones. */
export function useScrollToMeetings(
  columns: readonly DayColumn<Span>[],
  now: number
): ScrollViewProps & { ref: Ref<ScrollView> } {
  const ref = useRef<ScrollView>(null);
  const visible = useRef({ top: restingMinute(now), height: 0 });
  const pieces = columns.flatMap(piecesIn);

  function reveal(): void {
    if (visible.current.height === 0) return;
    const thisWeek = columns.some(({ day }) => day.from <= now && now < day.to);
    const next = thisWeek ? pieces.find(({ item }) => item.to > now) : undefined;
    visible.current.top = bestScroll(pieces, visible.current, next);
    ref.current?.scrollTo({ y: visible.current.top * POINTS_PER_MINUTE, animated: false });
  }

  const onOtherMeetings = useEffectEvent(reveal);
  const firstDay = columns[0]?.day.from;
  useLayoutEffect(() => onOtherMeetings(), [firstDay, pieces.length]);

  return {
    ref,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      visible.current.top = nativeEvent.contentOffset.y / POINTS_PER_MINUTE;
    },
    onLayout({ nativeEvent: { layout } }) {
      // A browser gives no size to a screen that another covers.
      if (layout.height === 0) return;
      const first = visible.current.height === 0;
      visible.current.height = Math.max(60, (layout.height - BUTTON_ROOM / 2) / POINTS_PER_MINUTE);
      if (first) reveal();
    },
  };
}
