import type { Commission } from '@quorate/core';
import { type RefObject, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';

import { useWindow } from './useWindow';

export interface Column {
  commission: Commission;
  left: number;
  width: number;
}

export interface Columns {
  drawn: Column[];
  scrolled: Animated.Value;
  scroller: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Whether columns are out of view on each side. */
  moreBefore: boolean;
  moreAfter: boolean;
  turnPage(direction: 1 | -1): void;
  reveal(column: Column): void;
}

/** The grid's sideways scroll, which the header follows. */
export function useColumns(
  commissions: readonly Commission[],
  inView: number,
  width: number
): Columns {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrolled] = useState(() => new Animated.Value(0));
  // The offset at either end and 1 between them, so that scrolling draws nothing anew.
  const [stop, setStop] = useState(0);
  const [{ from, to }, moveWindow] = useWindow({ start: 0, inView, size: width, spare: 3 });
  const furthest = commissions.length * width - inView;

  // The first column is always there, so that the Tab key enters each row at its start.
  const drawn = useMemo(
    () =>
      commissions
        .map((commission, at) => ({ commission, left: at * width, width }))
        .filter((_, at) => at === 0 || (at >= from && at < to)),
    [commissions, width, from, to]
  );

  const onScroll = Animated.event<NativeScrollEvent>(
    [{ nativeEvent: { contentOffset: { x: scrolled } } }],
    {
      useNativeDriver: Platform.OS !== 'web',
      listener({
        nativeEvent: {
          contentOffset: { x },
        },
      }) {
        offset.current = x;
        moveWindow(x);
        setStop(x < 1 || x > furthest - 1 ? x : 1);
      },
    }
  );

  return {
    drawn,
    scrolled,
    scroller,
    onScroll,
    moreBefore: stop >= 1,
    moreAfter: stop <= furthest - 1,
    turnPage(direction) {
      const page = Math.max(Math.floor(inView / width), 1);
      const first = Math.round(offset.current / width) + direction * page;
      scroller.current?.scrollTo({ x: Math.max(0, Math.min(first * width, furthest)) });
    },
    reveal({ left }) {
      const x = Math.min(left, Math.max(offset.current, left + width - inView));
      scroller.current?.scrollTo({ x, animated: false });
    },
  };
}
